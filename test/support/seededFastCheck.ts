/** fast-check with a fixed seed, so that every run generates the same cases. */
import fc from "fast-check";

fc.configureGlobal({ seed: 1 });

export { fc };
