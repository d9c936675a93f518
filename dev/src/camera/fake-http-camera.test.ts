import { startFakeHttpCamera } from "./fake-http-camera";
import { getShotPosition } from "./fake-target";

test("is controlled over HTTP from any origin", async () => {
  const camera = await startFakeHttpCamera({ port: 0 });
  const postCommand = (path, body) =>
    fetch(`${camera.url}${path}`, {
      method: "POST",
      ...(body && { headers: { "content-type": "application/json" }, body: JSON.stringify(body) }),
    });
  try {
    expect(await (await postCommand("/shot", { x: 0.3, y: 0.4 })).json()).toEqual({ x: 0.3, y: 0.4 });
    expect((await postCommand("/shot", { x: 3 })).status).toBe(400);
    expect(await (await postCommand("/shot")).json()).toEqual(getShotPosition(1));
    await postCommand("/reset");
    expect(camera.fireShot()).toEqual(getShotPosition(0));

    await postCommand("/link", { isUp: false });
    await expect(fetch(camera.snapshotUrl)).rejects.toThrow();
    await postCommand("/link", { isUp: true });
    const { headers } = await fetch(camera.snapshotUrl);
    expect([headers.get("content-type"), headers.get("access-control-allow-origin")]).toEqual(["image/jpeg", "*"]);
  } finally {
    await camera.close();
  }
});
