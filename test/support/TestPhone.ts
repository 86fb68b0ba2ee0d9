import type { Schemas } from "@/lib/api/types";
import { createSessionManager } from "@/lib/session/sessionManager";
import type { SessionManager } from "@/lib/session/types";
import type { SyncEvent } from "@/lib/sync/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  createInMemorySyncAdapters,
  type InMemorySyncAdapters,
  type ServerConnection,
} from "@/test/support/createInMemorySyncAdapters";
import { FakeNetwork } from "@/test/support/FakeNetwork";

const runningManagers: SessionManager[] = [];

afterEach(() =>
  runningManagers
    .splice(0)
    .forEach((sessionManager) => sessionManager.dispose()),
);

/** The app without its screens. */
export class TestPhone {
  readonly network: FakeNetwork;
  readonly adapters: InMemorySyncAdapters;
  readonly events: SyncEvent[] = [];
  sessionManager: SessionManager;

  constructor(connection: ServerConnection) {
    this.network = new FakeNetwork(connection);
    this.adapters = createInMemorySyncAdapters(this.network);
    this.sessionManager = this.startSessionManager();
  }

  get sessionState() {
    return this.sessionManager.store.getState();
  }

  get session() {
    const { sessionState } = this;
    if (sessionState.status !== "signed_in")
      throw new Error(`expected status signed_in, got ${sessionState.status}`);
    return sessionState.session;
  }

  get state() {
    return this.session.store.getState();
  }

  async signIn(login: Schemas["LoginResponse"]) {
    await this.sessionManager.startSession(login);
    await this.session.syncNow();
  }

  async restartApp() {
    this.sessionManager.dispose();
    this.sessionManager = this.startSessionManager();
    await this.sessionManager.restoreSession();
  }

  addPhoto(assignmentId: string) {
    return this.session.addPhoto("file:///cache/shot.jpg", {
      assignment_id: assignmentId,
      taken_at: new Date().toISOString(),
    });
  }

  /** The operations of each push so far. */
  getBatches(): Schemas["SyncOperation"][][] {
    return this.network
      .getRequests("/sync/ops")
      .map(({ data }) => JSON.parse(data).operations);
  }

  getBatchSizes() {
    return this.getBatches().map((operations) => operations.length);
  }

  private startSessionManager() {
    const sessionManager = createSessionManager(this.adapters);
    sessionManager.store.subscribe((state) => {
      if (state.status === "signed_in")
        state.session.subscribeToSyncEvents((event) => this.events.push(event));
    });
    runningManagers.push(sessionManager);
    return sessionManager;
  }
}

/** A fake server with one Open assignment of `agent`, and a phone that has synced it. */
export async function createSyncedPhone(role: "agent" | "manager" = "agent") {
  const server = new FakeServer();
  const users = server.createCompany();
  const assignment = server.addAssignment(users.agent);
  // Without live updates, a test decides when the phone learns of a change.
  const phone = new TestPhone({ httpAdapter: server.httpAdapter });
  await phone.signIn(server.createLogin(users[role]));
  return { server, phone, assignment, ...users };
}

/** For a test in which the app is expected to log a storage failure. */
export function captureWarnings() {
  return jest.spyOn(console, "warn").mockImplementation(() => {});
}
