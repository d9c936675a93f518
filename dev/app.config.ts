import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Cloverleaf",
  slug: "cloverleaf-preview",
  userInterfaceStyle: "automatic",
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../app/assets/icon.png" },
};

export default config;
