/** Exports the iOS and Android release bundles, and fails on any bundle violation. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import accounts from "@/dev/accounts.json";
import {
  findBundleViolations,
  type PhoneBundle,
} from "@/dev/checks/findBundleViolations";

const OUTPUT_DIRECTORY = "dist/phone";
const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportBundles(): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const canCompile = process.platform !== "linux" || process.arch === "x64";
  execFileSync(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
      ...(canCompile ? [] : ["--no-bytecode"]),
    ],
    {
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.invalid" },
    },
  );
}

function readOutputFile(name: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, name));
}

function readBundle(platform: Platform): PhoneBundle {
  const metadata: ExportMetadata = JSON.parse(
    readOutputFile("metadata.json").toString(),
  );
  const bundleName = metadata.fileMetadata[platform].bundle;
  const { sources, sourcesContent }: SourceMap = JSON.parse(
    readOutputFile(`${bundleName}.map`).toString(),
  );
  return {
    bytes: readOutputFile(bundleName),
    modules: sources.map((modulePath, index) => ({
      path: modulePath,
      source: sourcesContent[index] ?? "",
    })),
  };
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const violations = findBundleViolations(
    bundle,
    accounts.map((account) => account.password),
  );
  console.log(
    `${platform}: ${bundle.bytes.length} bytes, ${bundle.modules.length} modules, ${violations.length} violations`,
  );
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
