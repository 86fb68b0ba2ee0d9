import type { Schemas } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";
import { createSessionManager } from "@/lib/session/sessionManager";

/** Signs in and completes the first sync on `adapters`, without rendering a screen. */
export async function startSyncedSession(
  adapters: SyncAdapters,
  { username, password }: Schemas["LoginRequest"],
) {
  const sessionManager = createSessionManager(adapters);
  const { data: login } = await sessionManager.publicApi.post("/auth/login", {
    username,
    password,
  });
  await sessionManager.startSession(login);
  const state = sessionManager.store.getState();
  if (state.status !== "signed_in") {
    throw new Error(`expected status signed_in, got ${state.status}`);
  }
  await state.session.syncNow();
  return { session: state.session, stopSession: sessionManager.dispose };
}
