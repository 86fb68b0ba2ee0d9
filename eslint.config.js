const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import only from the layers after it. */
const LAYERS = ["app", "components", "hooks", "context", "lib", "constants"];
const NON_PRODUCT_DIRECTORIES = ["dev", "test", "benchmarks"];

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join("|")})/`,
      message: `Imports point one way: ${LAYERS.join(" -> ")}.`,
    },
    { regex: "^\\.\\.?/", message: "Import through the @/ alias." },
    {
      regex: "^date-fns$",
      message: "Import date-fns/<function>: Metro bundles the whole index.",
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
  restrictImports(["index.ts"], NON_PRODUCT_DIRECTORIES),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [...LAYERS.slice(0, index), ...NON_PRODUCT_DIRECTORIES],
    ),
  ),
]);
