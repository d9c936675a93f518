import fc from "fast-check";
import { BlockList } from "node:net";
import { URL as ExpoUrl } from "whatwg-url-minimum";
import { parseServerAddress } from "./server-address";

const NodeUrl = URL;

describe.each([
  ["Node", NodeUrl],
  ["Expo", ExpoUrl],
])("parseServerAddress with the URL class of %s", (_runtime, urlClass) => {
  beforeAll(() => void Object.assign(globalThis, { URL: urlClass }));
  afterAll(() => void Object.assign(globalThis, { URL: NodeUrl }));

  it.each([
    ["club.example.org", "https://club.example.org"],
    ["  Club. Example.ORG/ \n", "https://club.example.org"],
    ["\u200eHTTPS://club.example.org:443//", "https://club.example.org"],
    ["https:/club.example.org", "https://club.example.org"],
    ["club.example.org:8443/Logbook/?from=mail#top", "https://club.example.org:8443/Logbook"],
    ["club.example.org:80", "https://club.example.org:80"],
    ["10.0.0.1.example.org", "https://10.0.0.1.example.org"],
    ["localhost.example.org", "https://localhost.example.org"],
    ["203.0.113.9:4000", "https://203.0.113.9:4000"],
    ["[2001:db8::1]", "https://[2001:db8::1]"],
    ["[fd::1]", "https://[fd::1]"],
    ["localhost:4000", "http://localhost:4000"],
    ["192.168.1.20:4000/", "http://192.168.1.20:4000"],
    ["[::1]:4000", "http://[::1]:4000"],
    ["[FD12:3456::1]", "http://[fd12:3456::1]"],
    ["raspberrypi:4000", "http://raspberrypi:4000"],
    ["nas.local", "http://nas.local"],
    ["https://nas.local", "https://nas.local"],
  ])("reads %j as %s", (address, serverUrl) => {
    expect(parseServerAddress(address)).toEqual({ kind: "ok", serverUrl });
  });

  it.each([
    [" ", "empty"],
    ["ann@example.org", "malformed"],
    ["http://localhost@example.org", "malformed"],
    ["ftp://club.example.org", "malformed"],
    ["https://", "malformed"],
    ["https//club.example.org", "malformed"],
    ["192,168,1,20", "malformed"],
    ["club.example.org:99999", "malformed"],
    ["http://club.example.org", "public-http"],
    ["http://example。org", "public-http"],
    ["http://3405803785", "public-http"],
  ])("refuses %j as %s", (address, kind) => {
    expect(parseServerAddress(address)).toEqual({ kind });
  });

  it("allows HTTP for exactly the private IPv4 subnets", () => {
    const privateSubnets = new BlockList();
    for (const subnet of ["127.0/8", "10.0/8", "172.16/12", "192.168/16", "169.254/16", "100.64/10"]) {
      const [network, prefixLength] = subnet.split("/");
      privateSubnets.addSubnet(`${network}.0.0`, Number(prefixLength));
    }
    for (const firstOctet of [9, 10, 100, 101, 127, 169, 172, 192]) {
      for (let secondOctet = 0; secondOctet < 256; secondOctet++) {
        const host = `${firstOctet}.${secondOctet}.0.1`;
        expect([host, parseServerAddress(`http://${host}`).kind === "ok"]).toEqual([host, privateSubnets.check(host)]);
      }
    }
  });

  it("never throws, and parses its own output to the same URL", () => {
    const property = fc.property(fc.oneof(fc.webUrl(), fc.domain(), fc.ipV4(), fc.string()), (address) => {
      const parsedAddress = parseServerAddress(address);
      if (parsedAddress.kind === "ok") expect(parseServerAddress(parsedAddress.serverUrl)).toEqual(parsedAddress);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
