/** A child process of main.ts. The virtual clock is global, so runs cannot share a process at once. */
import {
  runSimulation,
  type SimulationOptions,
} from "@/test/simulation/runSimulation";

process.on("message", async (options: SimulationOptions) => {
  try {
    process.send!(await runSimulation(options));
  } catch (cause) {
    throw new Error(`the run with seed ${options.seed} failed`, { cause });
  }
});
