/** Runs the config plugins and checks the Info.plist and AndroidManifest.xml that they would write. */
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { dependencies } from "../../app/package.json";
import { APP_DIRECTORY, runExpoCli } from "./support/expo-cli";

const EXPECTED_IOS_PERMISSIONS = [
  "BluetoothAlways",
  "Camera",
  "FaceID",
  "LocalNetwork",
  "LocationWhenInUse",
  "Motion",
  "PhotoLibrary",
].map((name) => `NS${name}UsageDescription`);

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "CAMERA",
  "INTERNET",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

type XmlElement = { $: Record<string, string> };
type Manifest = { "uses-permission": XmlElement[]; "uses-permission-sdk-23": XmlElement[]; application: [XmlElement] };
type InfoPlist = Record<string, unknown>;

const checkInfoPlist = (infoPlist: InfoPlist): void => {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(new Set(permissionKeys), new Set(EXPECTED_IOS_PERMISSIONS));
  for (const key of permissionKeys) {
    assert.match(String(infoPlist[key]), /^Cloverleaf /, `${key} has a library's default text: ${infoPlist[key]}`);
  }
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
};

/** Gradle merges these into the app's manifest, but introspection does not. */
const readLibraryPermissions = (packageName: string): (string | undefined)[] =>
  ["node_modules", "../node_modules"]
    .map((directory) => path.join(APP_DIRECTORY, directory, packageName, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);

const checkManifest = (manifest: Manifest): void => {
  const elements = [...manifest["uses-permission"], ...manifest["uses-permission-sdk-23"]].map(({ $ }) => $);
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const attributes of elements) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  assert.deepEqual(permissions, new Set(EXPECTED_ANDROID_PERMISSIONS));
  const application = manifest.application[0].$;
  assert.equal(application["android:allowBackup"], "false", "android:allowBackup must be false");
  assert.equal(application["android:usesCleartextTraffic"], "true", "android:usesCleartextTraffic must be true");
};

const { ios, android } = JSON.parse(runExpoCli(["config", "--type", "introspect", "--json"]))._internal.modResults;
checkInfoPlist(ios.infoPlist);
checkManifest(android.manifest.manifest);
console.log("The config plugins give the expected permissions on iOS and Android.");
