const { readdirSync } = require("node:fs");

/** From top to bottom. A directory of lib/ imports only from itself and from lower layers. */
const LIB_LAYERS = [
  ["dispatch", "imports", "nearby", "routing", "syncQueue", "team"],
  ["runLists", "shifts", "statistics", "timeline"],
  ["releases"],
  ["lots", "zones"],
  ["clientUpdates", "evidence", "holdLinks", "towing"],
  ["addresses"],
  ["assignments", "map"],
  ["accounts"],
  ["session"],
  ["sync"],
  ["store"],
  ["forms", "location", "rules"],
  ["api"],
  ["format"],
  ["device"],
];

for (const name of readdirSync("lib")) {
  if (!name.startsWith(".") && !LIB_LAYERS.flat().includes(name)) {
    throw new Error(`lib/${name} is missing from LIB_LAYERS`);
  }
}

const layerRules = LIB_LAYERS.flatMap((directories, layerIndex) => {
  const lowerDirectories = LIB_LAYERS.slice(layerIndex + 1).flat();
  return directories.map((directory) => ({
    name: "lib-layers",
    comment: `lib/${directory} may import only from lower layers in LIB_LAYERS.`,
    severity: "error",
    from: { path: `^lib/${directory}/` },
    to: {
      path: "^lib/",
      pathNot: `^lib/(${[directory, ...lowerDirectories].join("|")})/`,
    },
  }));
});

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: "no-circular",
      comment: "Files must not import each other, directly or transitively.",
      severity: "error",
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    exclude: "^node_modules/",
    skipAnalysisNotInRules: true,
    tsConfig: { fileName: "tsconfig.json" },
    // Includes type-only imports.
    tsPreCompilationDeps: true,
  },
};
