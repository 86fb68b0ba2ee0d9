import { AsyncLocalStorage, AsyncResource } from "node:async_hooks";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { type Clock, install } from "@sinonjs/fake-timers";

/** The server's background jobs run on real time, and ignore records from the future. */
const START_TIME = "2090-01-09T18:00:00Z";
/** The server's clock advances during a request, but by less than this. */
export const IO_DURATION_MS = 1000;

/**
 * Replaces `setTimeout` and `Date`, and fires one timer at a time. No timer fires during
 * real I/O, so the order of events does not depend on the machine's speed.
 */
export class VirtualClock {
  private timers!: Clock;
  private openIoTask: Promise<unknown> | undefined;
  private readonly skewStorage = new AsyncLocalStorage<number>();

  /** The time without any phone's skew. */
  get trueTimeMs() {
    return this.timers.now;
  }

  /** The development server answers a request with these headers at the true time. */
  get requestHeaders() {
    return { "Dev-Time": new Date(this.trueTimeMs).toISOString() };
  }

  waitForMs(delayMs: number) {
    return new Promise<void>((resolve) => setTimeout(resolve, delayMs));
  }

  /** Fires no timer, as if every app were suspended. */
  skipTime(durationMs: number) {
    this.timers.setSystemTime(this.trueTimeMs + durationMs);
  }

  /** `Date` is `skewMs` ahead in `callback`, and in the promises and timers that it starts. */
  runWithSkew<Result>(skewMs: number, callback: () => Result) {
    return this.skewStorage.run(skewMs, callback);
  }

  /** Runs `startTask` alone after `delayMs`. Every request to the server must use this. */
  async runIoTask<Result>(startTask: () => Promise<Result>, delayMs = 0) {
    await this.waitForMs(delayMs);
    const ioTask = startTask();
    this.openIoTask = ioTask;
    return ioTask.finally(() => {
      this.openIoTask = undefined;
      this.skipTime(IO_DURATION_MS);
    });
  }

  /** Advances time until `task` settles. */
  async runTask<Result>(task: () => Promise<Result>) {
    const timers = install({
      now: Date.parse(START_TIME),
      toFake: ["Date", "setTimeout", "clearTimeout"],
    });
    this.timers = timers;
    this.installSkew();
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
      this.skewStorage.disable();
    }
  }

  /** Wraps the fake globals, so `uninstall` also removes these proxies. */
  private installSkew() {
    const getNowMs = () => this.trueTimeMs + (this.skewStorage.getStore() ?? 0);
    globalThis.Date = new Proxy(Date, {
      construct: (target, args) =>
        Reflect.construct(target, args.length > 0 ? args : [getNowMs()]),
      get: (target, key) =>
        key === "now" ? getNowMs : Reflect.get(target, key),
    });
    globalThis.setTimeout = new Proxy(setTimeout, {
      apply: (target, _this, [callback, ...args]) =>
        target(AsyncResource.bind(callback), ...args),
    });
  }
}
