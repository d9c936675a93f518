import { parseEnvironment } from "./environment";

const DATABASE_URL = "postgresql://localhost/cloverleaf";

test("blank variables take their defaults", () => {
  expect(parseEnvironment({ DATABASE_URL, PORT: "", DEMO_MODE: " " })).toMatchObject({
    PORT: 4_000,
    DEMO_MODE: false,
    TRUST_PROXY: "loopback",
  });
});

test.each([
  ["DEMO_MODE", "1", true],
  ["DEMO_MODE", "TRUE", true],
  ["DEMO_MODE", "false", false],
  ["DEMO_MODE", "0", false],
  ["TRUST_PROXY", "2", 2],
  ["TRUST_PROXY", "10.0.0.0/8, loopback", "10.0.0.0/8, loopback"],
])("%s=%s is %s", (name, text, expected) => {
  expect(parseEnvironment({ DATABASE_URL, [name]: text })[name]).toBe(expected);
});

test.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "cloverleaf"],
  ["PORT", "http"],
  ["DEMO_MODE", "maybe"],
  ["PHOTO_QUOTA_MB", "10 GB"],
])("%s=%s is refused by name", (name, text) => {
  expect(() => parseEnvironment({ DATABASE_URL, [name]: text })).toThrow(`${name}: `);
});

test.each([
  [{ DATABASE_URL: "postgresql://club:12/secret@localhost/cloverleaf" }, /^DATABASE_URL: In a password, write/],
  [{ DATABASE_URL: "postgresql://club:sec#ret@localhost/cloverleaf" }, /^DATABASE_URL: In a password, write/],
  [{ DATABASE_URL: "postgresql://localhost:5432/db?user=a@b", TRUST_PROXY: "true" }, /^TRUST_PROXY: Expected/],
])("%j is refused with its cause", (variables, expectedMessage) => {
  expect(() => parseEnvironment(variables)).toThrow(expectedMessage);
});
