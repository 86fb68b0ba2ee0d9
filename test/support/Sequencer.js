const path = require("node:path");

const { default: DefaultSequencer } = require("@jest/test-sequencer");
const sortBy = require("lodash/sortBy");
const uniqBy = require("lodash/uniqBy");

const getDirectoryName = (test) => path.basename(path.dirname(test.path));
const getProjectName = (test) => test.context.config.displayName.name;

/**
 * Without cached durations, Jest starts the largest files first. Every worker then
 * transforms the same modules at once, and the simulation, a small file, ends long
 * after the others.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const defaultOrder = super.sort(tests);
    // One test of the whole app fills each platform's transform cache, while the other
    // workers run the `node` project.
    const cacheWarmingTests = uniqBy(
      defaultOrder.filter((test) => getDirectoryName(test) === "acceptance"),
      getProjectName,
    );
    return sortBy(defaultOrder, (test) => {
      if (getDirectoryName(test) === "simulation") return 0;
      if (cacheWarmingTests.includes(test)) return 1;
      return getProjectName(test) === "node" ? 2 : 3;
    });
  }
};
