import { act, screen, waitFor } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { type PropsWithChildren, useEffect } from "react";

import { AdaptersContext } from "@/context/AdaptersContext";
import { RuntimeContext } from "@/context/RuntimeContext";
import type { Schemas } from "@/lib/api/types";
import type { Adapters } from "@/lib/device/adapters";
import type { UserSession } from "@/lib/session/types";
import { createAppRuntime } from "@/lib/shifts/appRuntime";
import {
  createInMemoryAdapters,
  type FakeLocationResult,
} from "@/test/support/createInMemoryAdapters";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import { FakeNetwork } from "@/test/support/FakeNetwork";
import { startSyncedSession } from "@/test/support/startSyncedSession";

/** The first render also transforms and loads the screen's modules. */
const FIRST_RENDER_TIMEOUT_MS = 100_000;

interface RenderAppOptions {
  /** A FakeServer, or the `server` of connectToRealServer. */
  server: ServerConnection;
  /** Signed in and synced before the app opens. Omit it to start signed out. */
  user?: Schemas["LoginRequest"];
  /** Runs after the first sync and before the app opens, to leave work on the phone. */
  prepareSession?(session: UserSession): Promise<unknown>;
  initialUrl?: string;
  /** Takes effect after a signed-in user's first sync. */
  isOffline?: boolean;
  locationResult?: FakeLocationResult;
}

async function mountApp(
  adapters: Adapters,
  initialUrl: string,
  hasFakeTimers: boolean,
) {
  const runtime = createAppRuntime(adapters);

  /** An unmount stands for the end of the process. */
  function AppProcess({ children }: PropsWithChildren) {
    useEffect(
      () => () => {
        runtime.shiftManager.dispose();
        runtime.sessionManager.dispose();
      },
      [],
    );
    return (
      <AdaptersContext value={adapters}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </AdaptersContext>
    );
  }

  renderRouter("./app", { initialUrl, wrapper: AppProcess });
  // renderRouter always installs fake timers.
  if (!hasFakeTimers) {
    act(() => jest.advanceTimersByTime(0));
    jest.useRealTimers();
  }
  // Sync updates the store in the background by design, so React need not warn of it.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Excluding hidden elements would walk the ancestors and siblings of every text.
  await waitFor(
    () => screen.getAllByText(/./, { includeHiddenElements: true }),
    {
      timeout: FIRST_RENDER_TIMEOUT_MS,
    },
  );
}

/** Renders the whole app on in-memory adapters, and returns the controls of its phone. */
export async function renderApp(options: RenderAppOptions) {
  const { initialUrl = "/", isOffline = false } = options;
  const hasFakeTimers = options.server.httpAdapter !== "http";
  if (!hasFakeTimers) jest.useRealTimers();
  const network = new FakeNetwork(options.server);
  const adapters = createInMemoryAdapters(network);
  if (options.locationResult) adapters.location.result = options.locationResult;

  if (options.user) {
    const { session, stopSession } = await startSyncedSession(
      adapters,
      options.user,
    );
    network.isOffline = isOffline;
    try {
      await options.prepareSession?.(session);
    } finally {
      stopSession();
    }
  } else {
    network.isOffline = isOffline;
  }
  await mountApp(adapters, initialUrl, hasFakeTimers);

  async function setOffline(value: boolean) {
    network.isOffline = value;
    await act(async () => adapters.emitNetworkChange());
  }

  return {
    adapters,
    network,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    openUrl: (url: string) => act(async () => router.navigate(url as Href)),
    /** Discards everything in memory and opens the app again on the same storage. */
    async restartApp(url = "/") {
      screen.unmount();
      await mountApp(adapters, url, hasFakeTimers);
    },
  };
}

export async function waitUntilSynced() {
  await screen.findByLabelText("Sync status: Synced");
}
