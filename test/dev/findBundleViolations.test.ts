import { findBundleViolations } from "@/dev/checks/findBundleViolations";

const RELEASE_BUNDLE = {
  bytes: Buffer.from("bytecode"),
  modules: [
    { path: "/constants/theme.ts", source: 'bold: "Outfit_700Bold"' },
    { path: "/node_modules/fonts/Outfit_700Bold.ttf", source: "" },
    { path: "/node_modules/icons/Ionicons.ttf", source: "" },
    { path: "/node_modules/library/dev/index.js", source: "" },
  ],
};

test("a bundle of product code and its fonts passes", () => {
  expect(findBundleViolations(RELEASE_BUNDLE, ["secret-1"])).toEqual([]);
});

test.each([
  ["/dev/preview/index.ts", "/dev/preview/index.ts"],
  ["/test/support/renderApp.tsx", "/test/support/renderApp.tsx"],
  ["/node_modules/fonts/Outfit_100Thin.ttf", "font Outfit_100Thin"],
  ["/node_modules/icons/Feather.ttf", "font Feather"],
])("%s is reported", (path, expectedText) => {
  const modules = [...RELEASE_BUNDLE.modules, { path, source: "" }];

  expect(findBundleViolations({ ...RELEASE_BUNDLE, modules }, [])).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test("a test password is reported", () => {
  const bundle = { ...RELEASE_BUNDLE, bytes: Buffer.from("a secret-1 b") };

  expect(findBundleViolations(bundle, ["secret-1"])).toEqual([
    expect.stringContaining("password"),
  ]);
});
