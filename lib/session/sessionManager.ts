import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { createApiClient, interceptUpgradeRequired } from "@/lib/api/client";
import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import type { Schemas, User } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";
import {
  eraseRevokedUser,
  saveRevocationState,
  watchDeviceRevocations,
} from "@/lib/session/deviceRevocation";
import {
  getRemainingIdleMs,
  type IdleTimer,
  startIdleTimer,
} from "@/lib/session/idleTimer";
import {
  deleteSessionRecord,
  deleteToken,
  loadSessionRecord,
  loadToken,
  saveSessionRecord,
  saveToken,
  type SessionRecord,
} from "@/lib/session/storedSession";
import type {
  Deactivation,
  SessionManager,
  SessionState,
} from "@/lib/session/types";
import { startUserSession } from "@/lib/session/userSession";
import {
  type LocalDatabase,
  openLocalDatabase,
} from "@/lib/store/localDatabase";
import { normalizeUser } from "@/lib/store/recordNormalization";

interface ActiveSession {
  token: string;
  abortController: AbortController;
  idleTimer: IdleTimer;
}

interface SessionCredentials {
  record: SessionRecord;
  token: string;
  isTokenSaved: boolean;
}

export function createSessionManager(adapters: SyncAdapters): SessionManager {
  const store = createStore<SessionState>(() => ({ status: "loading" }));
  const upgradeStore = createStore(() => ({ isUpgradeRequired: false }));
  const publicApi = createApiClient(adapters);
  interceptUpgradeRequired(publicApi, setUpgradeRequired);
  const mutex = new Mutex();
  let activeSession: ActiveSession | null = null;
  // It outlives an expired session, so that a save which finishes late is not missed.
  let openDatabase: LocalDatabase | null = null;
  // Replaced by `dispose`, so that the manager can restore its session afterwards.
  let disposalController = new AbortController();
  let revocationWatchSignal: AbortSignal | null = null;

  function startRevocationWatch(disposalSignal: AbortSignal): void {
    if (revocationWatchSignal === disposalSignal) return;
    revocationWatchSignal = disposalSignal;
    watchDeviceRevocations(store, disposalSignal, {
      adapters,
      onRevoked: (userId, signal) =>
        mutex.runExclusive(async () => {
          if (!signal.aborted) await eraseUserCache(userId);
        }),
    });
  }

  async function getDatabase(user: User): Promise<LocalDatabase> {
    if (openDatabase?.store.getState().user.id !== user.id) {
      openDatabase = await openLocalDatabase(adapters, user);
    }
    return openDatabase;
  }

  function setUpgradeRequired(isUpgradeRequired: boolean): void {
    upgradeStore.setState({ isUpgradeRequired });
  }

  function stopSession(): void {
    activeSession?.abortController.abort();
    activeSession = null;
  }

  function publishSignedOut(
    expiredUsername: string | null,
    deactivation?: Deactivation,
  ): void {
    store.setState(
      { status: "signed_out", expiredUsername, deactivation },
      true,
    );
  }

  function activateSession(
    database: LocalDatabase,
    { record, token, isTokenSaved }: SessionCredentials,
  ): void {
    const abortController = new AbortController();
    const { signal } = abortController;

    function expireSession(isDeactivated = false): void {
      if (signal.aborted) return;
      stopSession();
      const officePhone =
        database.store.getState().company?.office_phone ?? null;
      publishSignedOut(
        record.user.username,
        isDeactivated ? { officePhone } : undefined,
      );
      void mutex.runExclusive(() => deleteToken(adapters));
    }

    function saveActivityTime(lastActivityAtMs: number): void {
      void mutex.runExclusive(async () => {
        if (!isTokenSaved || signal.aborted) return;
        await saveSessionRecord(adapters, {
          ...record,
          last_activity_at_ms: lastActivityAtMs,
        });
      });
    }

    const idleTimer = startIdleTimer({
      adapters,
      signal,
      initialActivityAtMs: record.last_activity_at_ms,
      saveActivityTime,
      onTimeout: expireSession,
    });
    const session = startUserSession({
      adapters,
      database,
      token,
      signal,
      onUnauthenticated: expireSession,
      setUpgradeRequired,
    });
    activeSession = { token, abortController, idleTimer };
    store.setState({ status: "signed_in", session }, true);
  }

  async function restoreSession(disposalSignal: AbortSignal): Promise<void> {
    if (activeSession) return;
    const [record, token] = await Promise.all([
      loadSessionRecord(adapters),
      loadToken(adapters),
    ]);
    if (
      !record ||
      !token ||
      getRemainingIdleMs(record.last_activity_at_ms) <= 0
    ) {
      // The iOS keychain keeps a token after the app is uninstalled.
      if (token) await deleteToken(adapters);
      publishSignedOut(record?.user.username ?? null);
      return;
    }
    try {
      const database = await getDatabase(record.user);
      if (!disposalSignal.aborted)
        activateSession(database, { record, token, isTokenSaved: true });
    } catch (error) {
      console.warn(
        `Cannot open the stored data of user ${record.user.id}`,
        error,
      );
      publishSignedOut(record.user.username);
    }
  }

  async function startSession(
    { token, user: receivedUser, devices_revoked_at }: Schemas["LoginResponse"],
    disposalSignal: AbortSignal,
  ): Promise<void> {
    const user = normalizeUser(receivedUser);
    if (activeSession) {
      stopSession();
      publishSignedOut(null);
    }
    const database = await getDatabase(user);
    await saveRevocationState(adapters, user.id, devices_revoked_at ?? null);
    await database.confirmed.startFullSync();
    database.confirmed.users.upsertRecord(user);

    // In this order, no interruption pairs one user's record with another's token.
    const record = { user, last_activity_at_ms: Date.now() };
    await deleteSessionRecord(adapters);
    const isTokenSaved = await saveToken(adapters, token);
    if (isTokenSaved) await saveSessionRecord(adapters, record);
    if (!disposalSignal.aborted)
      activateSession(database, { record, token, isTokenSaved });
  }

  /** Without a connection, the server ends the session at its own idle timeout. */
  async function revokeToken(token: string): Promise<void> {
    try {
      await createApiClient(adapters, {
        token,
        signal: disposalController.signal,
      }).post("/auth/logout");
    } catch (error) {
      const failure = getRequestFailure(error);
      if (!isTransientFailure(failure))
        console.warn(`POST /auth/logout failed: ${failure.message}`);
    }
  }

  async function signOut(): Promise<void> {
    if (activeSession) void revokeToken(activeSession.token);
    stopSession();
    try {
      await deleteToken(adapters);
      await deleteSessionRecord(adapters);
      await openDatabase?.eraseAll();
    } finally {
      openDatabase = null;
      publishSignedOut(null);
    }
    await adapters.photoFiles.clearCaches();
  }

  async function eraseUserCache(userId: string): Promise<void> {
    if (openDatabase?.store.getState().user.id === userId) {
      await openDatabase.closeCache();
      openDatabase = null;
    }
    const isLastUser = (await loadSessionRecord(adapters))?.user.id === userId;
    if (isLastUser) await deleteSessionRecord(adapters);
    await eraseRevokedUser(adapters, userId);
    const state = store.getState();
    if (isLastUser && state.status === "signed_out")
      store.setState({ ...state, isErased: true }, true);
  }

  return {
    store,
    upgradeStore,
    publicApi,
    restoreSession: () => {
      const { signal } = disposalController;
      startRevocationWatch(signal);
      return mutex.runExclusive(() => restoreSession(signal));
    },
    startSession: (login) => {
      const { signal } = disposalController;
      startRevocationWatch(signal);
      return mutex.runExclusive(() => startSession(login, signal));
    },
    signOut: () => mutex.runExclusive(signOut),
    recordActivity: () => activeSession?.idleTimer.recordActivity(),
    checkIdleTimeout: () => activeSession?.idleTimer.checkTimeout() ?? 0,
    dispose: () => {
      stopSession();
      disposalController.abort();
      disposalController = new AbortController();
    },
  };
}
