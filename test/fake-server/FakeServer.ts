import { randomUUID } from "node:crypto";

import type { AxiosAdapter } from "axios";

import type {
  Assignment,
  Company,
  ErrorCode,
  HoldAlert,
  OperationInput,
  RunList,
  Schemas,
  User,
} from "@/lib/api/types";
import { recordConfirmation } from "@/test/fake-server/confirmations";
import { FakeAccounts } from "@/test/fake-server/FakeAccounts";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";
import { FakeCompanyDatabase } from "@/test/fake-server/FakeCompanyDatabase";
import { FakeRouter, type RouteHandler } from "@/test/fake-server/FakeRouter";
import {
  type OperationFilter,
  pushOperations,
  type ScriptedRejection,
} from "@/test/fake-server/pushOperations";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import {
  createAssignmentFixture,
  createCompanyFixture,
  createHoldAlertFixture,
  createRunListFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import type { Account } from "@/test/support/realServer/devClient";

/**
 * The API in memory, as an axios adapter. Where a method takes a user, it acts in that
 * user's company. Wrap it in a FakeNetwork to go offline or lose a response.
 * It rejects only operations on records that the user cannot see. A test scripts every
 * other rejection with `rejectOperations`.
 */
export class FakeServer implements ServerConnection {
  readonly accounts = new FakeAccounts();
  pullPageSize = 250;
  /** Server time minus the time of the test's clock. */
  clockOffsetMs = 0;

  private readonly router = new FakeRouter((token) =>
    this.accounts.authenticateToken(token),
  );
  private readonly databases = new Map<string, FakeCompanyDatabase>();
  private readonly liveUpdateListeners = new Set<() => void>();
  private readonly rejections = new Set<ScriptedRejection>();

  constructor() {
    const { accounts } = this;
    this.addRoute<Schemas["LoginRequest"]>("POST /auth/login", ({ body }) =>
      accounts.signIn(body),
    );
    this.addRoute<Schemas["DeviceCheckRequest"]>(
      "POST /auth/device-check",
      ({ body }) => accounts.checkDevice(body),
      204,
    );
    this.addRoute(
      "POST /team/{userId}/revoke-devices",
      ({ params }) => accounts.revokeDevices(params.userId!),
      204,
    );
    this.addRoute(
      "POST /auth/logout",
      ({ token }) => accounts.revokeToken(token),
      204,
    );
    this.addRoute<Schemas["ResetCodeRequest"]>(
      "POST /auth/reset/request",
      ({ body }) => accounts.requestResetCode(body),
      202,
    );
    this.addRoute<Schemas["PasswordResetRequest"]>(
      "POST /auth/reset/confirm",
      ({ body }) => accounts.resetPassword(body),
    );
    this.addRoute("GET /sync", ({ user, query }): Schemas["PullResponse"] => ({
      ...this.getDatabase(user).pullPage(
        user,
        Number(query.since ?? 0),
        this.pullPageSize,
      ),
      server_time: this.getTimestamp(),
    }));
    this.addRoute<Schemas["PushRequest"]>("POST /sync/ops", ({ user, body }) =>
      this.handlePush(user, body),
    );
    this.addRoute<FormData>("POST /photos", ({ user, body }) =>
      this.storePhotoFile(user, String(body.getAll("photo_id")[0])),
    );
    this.addRoute<Schemas["ConfirmationRequest"]>(
      "POST /assignments/{id}/confirmations",
      ({ user, params, body }) =>
        recordConfirmation(
          {
            database: this.getDatabase(user),
            user,
            timestamp: this.getTimestamp(),
          },
          params.id!,
          body.id,
        ),
    );
    this.addRoute<Schemas["AlertReceiptRequest"]>(
      "POST /hold-alerts/receipts",
      ({ user, body }) => this.storeAlertReceipt(user, body.alert_ids),
      204,
    );
    this.addRoute("GET /zones", () => ({ zones: [] }));
    this.addRoute("GET /health/texts", () => ({ status: "ok" }));
    this.addRoute("GET /archive/assignments", (): Schemas["ArchivePage"] => ({
      assignments: [],
      next_cursor: null,
    }));
    this.addRoute("GET /assignments/{id}", ({ user, params }) =>
      this.getDatabase(user).getVisibleAssignment(user, params.id!),
    );
  }

  httpAdapter: AxiosAdapter = (config) => this.router.handleRequest(config);

  subscribeToLiveUpdates = (_token: string, listener: () => void) => {
    this.liveUpdateListeners.add(listener);
    return () => void this.liveUpdateListeners.delete(listener);
  };

  /** `route` is like "GET /team/{id}". A later route overrides an earlier one. */
  addRoute<Body = unknown>(
    route: string,
    handler: RouteHandler<Body>,
    status?: number,
  ) {
    this.router.addRoute(route, handler, status);
  }

  /** Rejects the operations that match `filter`, until the returned function is called. */
  rejectOperations(
    filter: OperationFilter,
    code: ErrorCode,
    fieldNames?: string[],
  ) {
    const rejection = { ...filter, error: new FakeApiError(code, fieldNames) };
    this.rejections.add(rejection);
    return () => void this.rejections.delete(rejection);
  }

  /** Creates a company with one manager and two agents. */
  createCompany(overrides: Partial<Company> = {}) {
    const company = this.createEmptyCompany(overrides);
    return {
      company,
      manager: this.addUser({
        company_id: company.id,
        role: "manager",
        display_name: "Morgan Manager",
      }),
      agent: this.addUser({
        company_id: company.id,
        display_name: "Alex Agent",
      }),
      otherAgent: this.addUser({
        company_id: company.id,
        display_name: "Blair Backup",
      }),
    };
  }

  createEmptyCompany(overrides: Partial<Company> = {}) {
    const company = createCompanyFixture(overrides);
    // As after a commit, phones are notified once the change is complete.
    const notifyListeners = () =>
      void Promise.resolve().then(() =>
        this.liveUpdateListeners.forEach((listener) => listener()),
      );
    this.databases.set(
      company.id,
      new FakeCompanyDatabase(company, notifyListeners),
    );
    return company;
  }

  addUser(overrides: Partial<User> & Pick<User, "company_id">): Account {
    const user = createUserFixture(overrides);
    const database = this.getDatabase(user);
    const password = `password-1-${randomUUID()}`;
    database.saveUser(user);
    this.accounts.addAccount(() => database.users.get(user.id)!, password);
    return { ...user, password };
  }

  /** An agent as `owner` is assigned to it. */
  addAssignment(owner: User, overrides: Partial<Assignment> = {}) {
    const agent_id = owner.role === "agent" ? owner.id : null;
    const assignment = createAssignmentFixture({
      company_id: owner.company_id,
      agent_id,
      updated_by: owner.id,
      ...overrides,
    });
    return this.getDatabase(owner).saveAggregate("assignments", assignment);
  }

  addRunList(
    agent: User,
    assignmentIds: string[],
    overrides: Partial<RunList> = {},
  ) {
    return this.getDatabase(agent).saveAggregate(
      "run_lists",
      createRunListFixture({ agent_id: agent.id, ...overrides }, assignmentIds),
    );
  }

  addHoldAlert(agent: User, overrides: Partial<HoldAlert> = {}) {
    return this.getDatabase(agent).saveAggregate(
      "hold_alerts",
      createHoldAlertFixture({ agent_id: agent.id, ...overrides }),
    );
  }

  /** A session for `startSession`, without a sign-in request. */
  createLogin(user: User) {
    return this.accounts.createLogin(user.id);
  }

  /** Pushes as `user` from another device, and throws if an operation is rejected. */
  applyOperations(user: User, inputs: OperationInput[]) {
    const operations = inputs.map((input) => ({ ...input, id: randomUUID() }));
    const { results } = this.handlePush(user, {
      device_id: `other-device-${user.id}`,
      operations,
    });
    const rejection = results.find(({ result }) => result === "rejected");
    if (rejection)
      throw new Error(
        `operation was rejected: ${JSON.stringify(rejection.error)}`,
      );
  }

  /** Updates the current version as `user`, for example with `{ status: "OnHold" }`. */
  updateAssignment(
    user: User,
    assignmentId: string,
    payload: Schemas["AssignmentChanges"],
  ) {
    const { version } = this.getAssignment(assignmentId);
    this.applyOperations(user, [
      {
        table: "assignments",
        op: "update",
        record_id: assignmentId,
        version,
        payload,
      },
    ]);
  }

  getAssignment(assignmentId: string) {
    for (const { tables } of this.databases.values()) {
      const assignment = tables.assignments.get(assignmentId);
      if (assignment) return assignment;
    }
    throw new Error(`the server has no assignment with id ${assignmentId}`);
  }

  getDatabase({ company_id }: Pick<User, "company_id">) {
    return this.databases.get(company_id)!;
  }

  private getTimestamp() {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  private handlePush(
    user: User,
    { device_id, operations }: Schemas["PushRequest"],
  ) {
    return pushOperations(
      {
        database: this.getDatabase(user),
        user,
        deviceId: device_id,
        timestamp: this.getTimestamp(),
      },
      operations,
      this.rejections,
    );
  }

  private storeAlertReceipt(user: User, alertIds: string[]) {
    const database = this.getDatabase(user);
    for (const id of alertIds) {
      const alert = database.tables.hold_alerts.get(id);
      if (alert?.stored_at !== null) continue;
      const stored_at = this.getTimestamp();
      database.saveAggregate("hold_alerts", { ...alert, stored_at });
    }
  }

  private storePhotoFile(user: User, photoId: string) {
    const database = this.getDatabase(user);
    const assignment = [...database.tables.assignments.values()].find(
      ({ photos }) => photos.some(({ id }) => id === photoId),
    );
    const photo = assignment?.photos.find(({ id }) => id === photoId);
    requireCondition(assignment && photo?.created_by === user.id, "not_found");
    if (photo.remote_id) return { remote_id: photo.remote_id };

    const uploadedPhoto = {
      ...photo,
      upload_state: "done" as const,
      remote_id: randomUUID(),
    };
    database.saveAggregate("assignments", {
      ...assignment,
      photos: assignment.photos.map((other) =>
        other === photo ? uploadedPhoto : other,
      ),
    });
    return { remote_id: uploadedPhoto.remote_id };
  }
}
