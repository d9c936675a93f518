import config from "./app.config";

test("the Android activity disables its app switcher screenshot once, also after a second prebuild", async () => {
  let modResults = { language: "kt", contents: "fun onCreate() {\n    super.onCreate(null)\n}" };
  for (let prebuildCount = 0; prebuildCount < 2; prebuildCount++) {
    ({ modResults } = await config.mods.android.mainActivity({ ...config, modRequest: {}, modResults }));
  }
  expect(modResults.contents.match(/super\.onCreate|setRecentsScreenshotEnabled\(false\)/g)).toEqual([
    "super.onCreate",
    "setRecentsScreenshotEnabled(false)",
  ]);
});
