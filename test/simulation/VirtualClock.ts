import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { install } from "@sinonjs/fake-timers";

/**
 * Replaces `setTimeout` and `Date`, and fires one timer at a time. Time stands still
 * during real I/O, so the order of events does not depend on the machine's speed.
 */
export class VirtualClock {
  private openIoTask: Promise<unknown> | undefined;

  waitForMs(delayMs: number) {
    return new Promise<void>((resolve) => setTimeout(resolve, delayMs));
  }

  /** Runs `startTask` alone after `delayMs`. Every request to the server must use this. */
  async runIoTask<Result>(startTask: () => Promise<Result>, delayMs = 0) {
    await this.waitForMs(delayMs);
    const ioTask = startTask();
    this.openIoTask = ioTask;
    return ioTask.finally(() => (this.openIoTask = undefined));
  }

  /** Advances time until `task` settles. */
  async runTask<Result>(task: () => Promise<Result>) {
    const timers = install({
      now: Date.now(),
      toFake: ["Date", "setTimeout", "clearTimeout"],
    });
    let isSettled = false;
    const result = task();
    void Promise.allSettled([result]).then(() => (isSettled = true));
    try {
      await yieldToEventLoop();
      while (!isSettled) {
        if (this.openIoTask) await Promise.allSettled([this.openIoTask]);
        else timers.next();
        await yieldToEventLoop();
      }
      return await result;
    } finally {
      timers.uninstall();
    }
  }
}
