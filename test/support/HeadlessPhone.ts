import type { Schemas } from "@/lib/api/types";
import { type AppRuntime, createAppRuntime } from "@/lib/shifts/appRuntime";
import {
  createFakeBackgroundAdapters,
  SHIFT_COORDINATES,
} from "@/test/support/createFakeBackgroundAdapters";
import {
  createInMemorySyncAdapters,
  type ServerConnection,
} from "@/test/support/createInMemorySyncAdapters";

function createAdapters(connection: ServerConnection) {
  const syncAdapters = createInMemorySyncAdapters(connection);
  let isForeground = true;
  syncAdapters.subscribeToAppState((value) => (isForeground = value));
  return {
    ...syncAdapters,
    ...createFakeBackgroundAdapters(),
    location: {
      getPosition: async () =>
        ({ status: "found", coordinates: SHIFT_COORDINATES }) as const,
      getRecentPosition: async () => null,
    },
    // As on a phone, a listener that is added in the background is told so at once.
    subscribeToAppState: (listener: (isForeground: boolean) => void) => {
      if (!isForeground) listener(false);
      return syncAdapters.subscribeToAppState(listener);
    },
  };
}

/** The app's session and shift without a React tree, as the location task runs them. */
export class HeadlessPhone {
  readonly adapters: ReturnType<typeof createAdapters>;
  runtime: AppRuntime;

  constructor(connection: ServerConnection) {
    this.adapters = createAdapters(connection);
    this.runtime = createAppRuntime(this.adapters);
  }

  get session() {
    const state = this.runtime.sessionManager.store.getState();
    if (state.status !== "signed_in")
      throw new Error(`expected status signed_in, got ${state.status}`);
    return state.session;
  }

  get shiftState() {
    return this.runtime.shiftManager.store.getState();
  }

  async signIn(login: Schemas["LoginResponse"]) {
    await this.runtime.sessionManager.startSession(login);
    await this.session.syncNow();
  }

  listNotificationTitles() {
    const { visible } = this.adapters.notifications;
    return [...visible.values()].map(({ title }) => title);
  }

  killApp() {
    this.runtime.shiftManager.dispose();
    this.runtime.sessionManager.dispose();
  }

  /** Loads the bundle again. Nothing opens the session until the task runs. */
  restartHeadless() {
    this.killApp();
    this.runtime = createAppRuntime(this.adapters);
  }
}
