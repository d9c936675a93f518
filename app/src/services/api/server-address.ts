export type AddressProblem = "empty" | "malformed" | "public-http";

/** `serverUrl` has a scheme, no default port and no trailing slash, so equal servers have equal URLs. */
type ParsedAddress = { kind: "ok"; serverUrl: string } | { kind: AddressProblem };

const MAX_ADDRESS_LENGTH = 2_000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;
/** Keyboards insert a space after a full stop, and messengers add zero-width and direction marks to links. */
const IGNORED_CHARACTER_PATTERN = /[\s\u200b-\u200f\u202a-\u202e]/g;

const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;
/** Loopback, RFC 1918, link-local, and the shared range 100.64/10 that mesh VPNs use. */
const PRIVATE_IPV4_PATTERN =
  /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01])|169\.254|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
/** Loopback, unique local (fc00::/7) and link-local (fe80::/10). */
const PRIVATE_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
/**
 * A single label, or a suffix that public DNS does not delegate. The label must be ASCII: Expo's `URL` applies no IDNA
 * mapping, so it keeps "example。com" as one label although the network stack resolves it as example.com.
 */
const PRIVATE_NAME_PATTERN = /^[\w-]+$|\.(localhost|localdomain|local|lan|internal|home|home\.arpa)\.?$/;

/** `hostname` is in the canonical form of `URL.hostname`. */
const isPrivateHost = (hostname: string): boolean =>
  IPV4_PATTERN.test(hostname)
    ? PRIVATE_IPV4_PATTERN.test(hostname)
    : PRIVATE_IPV6_PATTERN.test(hostname) || PRIVATE_NAME_PATTERN.test(hostname);

const parseUrl = (text: string): URL | null => (URL.canParse(text) ? new URL(text) : null);

const addDefaultScheme = (address: string): string => {
  const hostname = parseUrl(`http://${address}`)?.hostname;
  return `${hostname && isPrivateHost(hostname) ? "http" : "https"}://${address}`;
};

/** Converts a typed address to the server's base URL. Without a scheme, private hosts get HTTP and others HTTPS. */
export const parseServerAddress = (typedAddress: string): ParsedAddress => {
  if (typedAddress.length > MAX_ADDRESS_LENGTH) return { kind: "malformed" };
  const address = typedAddress.replace(IGNORED_CHARACTER_PATTERN, "");
  if (address === "") return { kind: "empty" };

  const url = parseUrl(SCHEME_PATTERN.test(address) ? address : addDefaultScheme(address));
  // A user name usually means an email in the address field; the password must not go to the mail provider.
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return { kind: "malformed" };
  // "https//example.org" parses as the host "https".
  if (/^https?$|[,;]/.test(url.hostname)) return { kind: "malformed" };
  if (url.protocol === "http:" && !isPrivateHost(url.hostname)) return { kind: "public-http" };

  return { kind: "ok", serverUrl: `${url.protocol}//${url.host}${url.pathname.replace(/\/+$/, "")}` };
};
