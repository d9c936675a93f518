import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withMainActivity, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const APPLICATION_ID = process.env.CLOVERLEAF_APPLICATION_ID || "org.cloverleaf.logbook";
const BACKGROUND_COLOR = "#0a0a0a";
const FONT_PATH = "../node_modules/@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf";

const PERMISSION_TEXTS = {
  bluetooth: "Cloverleaf uses Bluetooth to read your chronograph and weather meter.",
  camera: "Cloverleaf uses the camera to photograph your targets and guns.",
  faceId: "Cloverleaf uses Face ID to unlock your logbook.",
  localNetwork: "Cloverleaf connects to your target camera and logbook server on this network.",
  location:
    "Cloverleaf uses your location to fill in the weather and to mark a range. It leaves this phone only if you save it on a range.",
  motion: "Cloverleaf reads the barometer to fill in the air pressure.",
  photos: "Cloverleaf opens the photos of targets and guns that you choose.",
};

/** The project template and library manifests declare these, but the system pickers and the barometer need none. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACTIVITY_RECOGNITION",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

/**
 * React Native mounts no view while the activity is paused, so the lock's cover is too late for Android's app switcher.
 * Unlike `FLAG_SECURE`, this leaves the user's own screenshots working.
 */
const withoutRecentsScreenshot: ConfigPlugin = (baseConfig) =>
  withMainActivity(baseConfig, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "recents-screenshot",
      src: activityConfig.modResults.contents,
      newSrc: "    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)",
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: "    //",
    }).contents;
    return activityConfig;
  });

const config: ExpoConfig = {
  name: "Cloverleaf",
  slug: "cloverleaf",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  extra: { demoServerUrl: process.env.CLOVERLEAF_DEMO_SERVER_URL },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: PERMISSION_TEXTS.localNetwork,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The encryption key cannot leave the phone, so a backup would hold readable photos and an unreadable logbook.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Cameras and servers on a local network use HTTP, and Android cannot limit that to an address range.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-camera",
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // Android names an embedded font after its file, as the theme does. iOS uses the PostScript name, so there the
    // app registers the font at launch.
    ["expo-font", { android: { fonts: [FONT_PATH] } }],
    ["expo-image-picker", { photosPermission: PERMISSION_TEXTS.photos, microphonePermission: false }],
    ["expo-local-authentication", { faceIDPermission: PERMISSION_TEXTS.faceId }],
    "expo-localization",
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    "expo-secure-store",
    ["expo-sensors", { motionPermission: PERMISSION_TEXTS.motion }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
    // RxAndroidBle's manifest already marks scans `neverForLocation`. The option of that name would also declare the
    // location permissions a second time, limited to API 30.
    ["react-native-ble-plx", { bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth }],
  ],
};

export default withoutRecentsScreenshot(config);
