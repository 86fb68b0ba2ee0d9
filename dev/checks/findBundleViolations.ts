import path from "node:path";

export interface PhoneBundle {
  bytes: Buffer;
  /** Each `path` starts with a slash, which stands for the project root. */
  modules: { path: string; source: string }[];
}

const NON_PRODUCT_PATH = /^\/(dev|test|benchmarks)\//;
const ICON_FONT_NAME = "Ionicons";
/** On Android, every expo-router layout imports this font for its native tabs. */
const ROUTER_FONT_NAME = "MaterialSymbols_400Regular";

function findFontViolations({ modules }: PhoneBundle): string[] {
  const fontNames = modules
    .filter((module) => /\.[ot]tf$/.test(module.path))
    .map((module) => path.parse(module.path).name);
  // Guards against a source map format in which this check would see no font at all.
  if (!fontNames.includes(ICON_FONT_NAME)) {
    return [`lacks the icon font ${ICON_FONT_NAME}`];
  }
  const themeSource = modules
    .filter((module) => module.path.startsWith("/constants/"))
    .map((module) => module.source)
    .join("\n");
  return fontNames
    .filter((name) => name !== ICON_FONT_NAME && name !== ROUTER_FONT_NAME)
    .filter((name) => !themeSource.includes(name))
    .map((name) => `contains the font ${name}, which constants/ does not name`);
}

export function findBundleViolations(
  bundle: PhoneBundle,
  testPasswords: string[],
): string[] {
  const violations = bundle.modules
    .filter((module) => NON_PRODUCT_PATH.test(module.path))
    .map((module) => `contains the module ${module.path}`);
  if (testPasswords.some((password) => bundle.bytes.includes(password))) {
    violations.push("contains a password from dev/accounts.json");
  }
  return [...violations, ...findFontViolations(bundle)];
}
