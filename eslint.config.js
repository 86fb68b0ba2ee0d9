const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer may import only from the layers after it. */
const LAYERS = ["app", "components", "hooks", "context", "lib", "constants"];
const NON_PRODUCT_DIRECTORIES = ["dev", "test", "benchmarks"];

/** The browser globals that Hermes, React Native or Expo also installs on a phone. */
const PHONE_GLOBALS = [
  "AbortController",
  "AbortSignal",
  "Blob",
  "FormData",
  "Intl",
  "TextDecoder",
  "TextEncoder",
  "URL",
  "URLSearchParams",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "console",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "setInterval",
  "setTimeout",
  "structuredClone",
];
const MISSING_ON_PHONE = "Node and browsers have this, but a phone does not.";

/** Tests and the preview run on V8, so only these rules detect what Hermes lacks. */
const HERMES_RULES = {
  "no-restricted-globals": [
    "error",
    ...[
      ...Object.keys(globals.browser),
      "Buffer",
      "FinalizationRegistry",
      "Iterator",
    ]
      .filter((name) => !PHONE_GLOBALS.includes(name))
      .map((name) => ({ name, message: "It is not in PHONE_GLOBALS." })),
  ],
  "no-restricted-properties": [
    "error",
    ...["fromAsync", "groupBy", "throwIfAborted", "toSorted"].map(
      (property) => ({
        property,
        message: MISSING_ON_PHONE,
      }),
    ),
    {
      object: "Intl",
      allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
      message: MISSING_ON_PHONE,
    },
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!='next']",
      message: "Hermes has no iterator helpers. Spread the iterator first.",
    },
  ],
};

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join("|")})/`,
      message: `Imports point one way: ${LAYERS.join(" -> ")}.`,
    },
    { regex: "^\\.\\.?/", message: "Import through the @/ alias." },
    {
      regex: "^(date-fns|date-fns-tz|lodash)$",
      message: "Import <package>/<function>: Metro bundles the whole index.",
    },
    {
      regex: "^(react-native|react-native-gesture-handler|expo-router)$",
      importNamePattern: "^(Pressable|Touchable.*|.*Button|Link)$",
      message: "Use components/ui/Touchable, which filters double taps.",
    },
    {
      regex: "^@shopify/flash-list$",
      importNames: ["FlashList"],
      message: "Use components/ui/FlashList, which filters late layout events.",
    },
  ];
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "server",
    "screenshots",
    "test-results",
    "lib/api/schema.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // The type checker reports these, without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ["test/e2e/**", "test/screenshots/**"],
    rules: {
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["index.ts", ...LAYERS.map((layer) => `${layer}/**`)],
    rules: HERMES_RULES,
  },
  restrictImports(["index.ts"], NON_PRODUCT_DIRECTORIES),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [...LAYERS.slice(0, index), ...NON_PRODUCT_DIRECTORIES],
    ),
  ),
]);
