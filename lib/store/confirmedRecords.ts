import { Mutex } from "async-mutex";

import { RECORD_RETENTION_MS } from "@/constants/sync";
import { getJsonObjects } from "@/lib/api/jsonShape";
import type {
  Assignment,
  Client,
  ClientHold,
  Company,
  HoldAlert,
  RunList,
  Schemas,
  StatusEvent,
  User,
} from "@/lib/api/types";
import { hasVehicle } from "@/lib/rules/custody";
import { hasUnresolvedIncident } from "@/lib/rules/incidents";
import { listOpenNotices } from "@/lib/rules/notices";
import { getUnresolvedFlags, isStopped } from "@/lib/rules/statusRules";
import {
  normalizeAssignment,
  normalizeClient,
  normalizeCompany,
  normalizeHoldAlert,
  normalizeRunList,
  normalizeUser,
} from "@/lib/store/recordNormalization";
import { hasOpenLotStay } from "@/lib/rules/lotState";
import { RecordTable, type SyncedRecord } from "@/lib/store/recordTable";
import type { KnownAssignment, OperationConflict } from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

export type ChangeSet = Omit<Schemas["PushResponse"], "results">;

/** An alert does not name the hold's author. */
function createProvisionalHoldEvent(
  assignment: Assignment,
  alert: HoldAlert,
): StatusEvent {
  return {
    id: alert.id,
    assignment_id: assignment.id,
    from_status: assignment.status,
    to_status: "OnHold",
    at: alert.created_at,
    by: "",
    note: alert.note,
    attempt_id: null,
    is_automatic: false,
    clerk_name: null,
  };
}

/** What the server has confirmed, and the pull cursor that it corresponds to. */
export class ConfirmedRecords {
  readonly assignments: RecordTable<Assignment>;
  readonly run_lists: RecordTable<RunList>;
  readonly hold_alerts: RecordTable<HoldAlert>;
  readonly users: RecordTable<User>;
  readonly companies: RecordTable<Company>;
  readonly clients: RecordTable<Client>;
  readonly client_holds: RecordTable<ClientHold>;
  /**
   * Assignments that the server answered with 404 outside the sync loop. They are hidden,
   * not removed, because a pull in flight may be older or newer than that answer.
   */
  readonly notFoundAssignments: RecordTable<SyncedRecord>;
  readonly conflicts: RecordTable<OperationConflict>;
  readonly knownAssignments: RecordTable<KnownAssignment>;
  readonly knownUsers: RecordTable<User>;

  private readonly tables;
  /** `tables` and those that no pull fills, in the order in which they are saved. */
  private readonly storedTables;
  private readonly saveMutex = new Mutex();
  private currentCursor = 0;
  private savedCursor = 0;

  constructor(private readonly storage: UserStorage) {
    this.assignments = new RecordTable(
      storage,
      "assignments",
      normalizeAssignment,
      ["case_number"],
    );
    this.run_lists = new RecordTable(storage, "run_lists", normalizeRunList, [
      "date",
    ]);
    this.hold_alerts = new RecordTable(
      storage,
      "hold_alerts",
      normalizeHoldAlert,
    );
    this.users = new RecordTable(storage, "users", normalizeUser);
    this.companies = new RecordTable(storage, "companies", normalizeCompany);
    this.clients = new RecordTable(storage, "clients", normalizeClient, [
      "name",
    ]);
    this.client_holds = new RecordTable(storage, "client_holds");
    this.notFoundAssignments = new RecordTable(
      storage,
      "not_found_assignments",
    );
    this.conflicts = new RecordTable(storage, "conflicts");
    this.knownAssignments = new RecordTable(
      storage,
      "known_assignments",
      (known) => ({ ...known, ...normalizeAssignment(known) }),
    );
    this.knownUsers = new RecordTable(storage, "known_users", normalizeUser);
    this.tables = [
      this.hold_alerts,
      this.assignments,
      this.run_lists,
      this.users,
      this.companies,
      this.clients,
      this.client_holds,
    ];
    this.storedTables = [
      this.knownAssignments,
      this.knownUsers,
      ...this.tables,
      this.conflicts,
      this.notFoundAssignments,
    ];
  }

  get cursor(): number {
    return this.currentCursor;
  }

  get hasUnsavedChanges(): boolean {
    return this.tables.some((table) => table.hasUnsavedChanges);
  }

  private get hasStaleRecords(): boolean {
    return this.tables.some((table) => table.hasStaleRecords);
  }

  /**
   * `storedCursor` must be null unless the cache has this build's format. Records are saved
   * before their cursor, so it then proves that every stored record is normalized.
   */
  async loadRecords(storedCursor: number | null): Promise<void> {
    await Promise.all(this.storedTables.map((table) => table.loadRecords()));
    if (storedCursor === null) {
      for (const table of this.storedTables) table.normalizeRecords();
    }
    this.currentCursor = this.savedCursor = storedCursor ?? 0;
    if (storedCursor === null || this.hasStaleRecords)
      await this.startFullSync();
  }

  /** The current records stay visible until the last page of the full sync. */
  startFullSync(): Promise<void> {
    this.currentCursor = 0;
    for (const table of this.tables) table.markAllUnordered();
    return this.saveMutex.runExclusive(async () => {
      await this.storage.removeEntries("metadata", ["cursor"]);
      this.savedCursor = 0;
    });
  }

  /** Call before a restored server's records arrive. A second restore loses no earlier stop. */
  copyKnownRecords(copied_at: string): void {
    for (const assignment of this.assignments.records.values()) {
      const known = this.knownAssignments.records.get(assignment.id);
      if (
        !known ||
        (known.is_checked && (known.is_reviewed || isStopped(assignment)))
      )
        this.knownAssignments.replaceRecord({ ...assignment, copied_at });
    }
    for (const user of this.users.records.values()) {
      if (!this.knownUsers.records.has(user.id))
        this.knownUsers.replaceRecord(user);
    }
  }

  /** The assignments stay, because a missing one may yet come back without its hold. */
  markKnownRecordsReviewed(): void {
    for (const known of this.knownAssignments.records.values())
      this.knownAssignments.replaceRecord({ ...known, is_reviewed: true });
    this.knownUsers.removeMatchingRecords(() => true);
  }

  applyChangeSet(changeSet: ChangeSet): void {
    for (const { table, record_id } of getJsonObjects(changeSet.tombstones)) {
      // A newer server may name a table that this build does not have.
      this.tables
        .find(({ collection }) => collection === table)
        ?.removeRecord(record_id);
    }
    this.hold_alerts.upsertRecords(changeSet.hold_alerts);
    this.assignments.upsertRecords(changeSet.assignments);
    this.run_lists.upsertRecords(changeSet.run_lists);
  }

  applyPullPage(page: Schemas["PullResponse"]): void {
    // A first page has no tombstones, so it also supersedes earlier push responses.
    if (this.currentCursor === 0) {
      for (const table of this.tables) table.markAllStale();
    }
    this.applyChangeSet(page);
    this.users.upsertRecords(page.users);
    this.clients.upsertRecords(page.clients);
    this.client_holds.upsertRecords(page.client_holds);
    if (page.company) this.companies.upsertRecord(page.company);
    if (!page.has_more) {
      for (const table of this.tables) table.removeStaleRecords();
    }
    this.currentCursor = page.cursor;
  }

  /** Shows the holds of new `alerts` before the next pull brings their assignments. */
  markAssignmentsHeld(alerts: HoldAlert[]): void {
    for (const alert of alerts) {
      if (alert.reason !== "on_hold" || alert.superseded_at !== null) continue;
      const assignment = this.assignments.records.get(alert.assignment_id);
      if (
        !assignment ||
        isStopped(assignment) ||
        assignment.change_sequence > alert.change_sequence
      )
        continue;
      this.assignments.replaceRecord({
        ...assignment,
        status: "OnHold",
        status_events: [
          ...assignment.status_events,
          createProvisionalHoldEvent(assignment, alert),
        ],
      });
    }
  }

  /** Shows the result of an upload before the next pull brings it. */
  markPhotoUploaded(
    assignmentId: string,
    photoId: string,
    remoteId: string,
  ): void {
    const assignment = this.assignments.records.get(assignmentId);
    if (!assignment) return;
    this.assignments.replaceRecord({
      ...assignment,
      photos: assignment.photos.map((photo) =>
        photo.id === photoId
          ? { ...photo, upload_state: "done", remote_id: remoteId }
          : photo,
      ),
    });
  }

  /** The server leaves the same records out of a full sync. */
  removeExpiredRecords(serverNowMs: number): void {
    const isExpired = (timestamp: string | null): boolean =>
      timestamp !== null &&
      Date.parse(timestamp) < serverNowMs - RECORD_RETENTION_MS;
    this.assignments.removeMatchingRecords(
      (assignment) =>
        isExpired(assignment.closed_at) &&
        getUnresolvedFlags(assignment).length === 0 &&
        !hasUnresolvedIncident(assignment) &&
        listOpenNotices(assignment).length === 0 &&
        !hasOpenLotStay(assignment),
    );
    this.run_lists.removeMatchingRecords(
      ({ date, created_at }) => isExpired(date) && isExpired(created_at),
    );
    this.hold_alerts.removeMatchingRecords(
      ({ acknowledged_at, superseded_at, created_at }) =>
        (acknowledged_at ?? superseded_at) !== null && isExpired(created_at),
    );
    this.knownAssignments.removeMatchingRecords(
      ({ copied_at, closed_at }) =>
        isExpired(copied_at) || isExpired(closed_at),
    );
    this.client_holds.removeMatchingRecords(
      ({ is_pending, seen_at }) => !is_pending && isExpired(seen_at),
    );
  }

  removeRecordsOfOtherAgents(agentId: string): void {
    this.assignments.removeMatchingRecords(
      (assignment) =>
        assignment.agent_id !== agentId && !hasVehicle(assignment, agentId),
    );
    for (const table of [
      this.run_lists,
      this.hold_alerts,
      this.knownAssignments,
    ])
      table.removeMatchingRecords(({ agent_id }) => agent_id !== agentId);
  }

  /**
   * Saves the records, then the cursor. With no changed record it writes nothing: an
   * older cursor yields the same records. No cursor is saved while stale records
   * remain, so that an interrupted full sync starts again.
   */
  saveChanges(): Promise<void> {
    return this.saveMutex.runExclusive(async () => {
      const cursor = this.hasStaleRecords ? 0 : this.currentCursor;
      // An assignment is removed from storage before the 404 that hides it.
      const changedTables = this.storedTables.filter(
        (table) => table.hasUnsavedChanges,
      );
      for (const table of changedTables) await table.saveChanges();

      const isCursorNeeded = changedTables.length > 0 || this.savedCursor === 0;
      if (isCursorNeeded && cursor !== 0 && cursor !== this.savedCursor) {
        await this.storage.saveEntries("metadata", [["cursor", cursor]]);
        this.savedCursor = cursor;
      }
    });
  }
}
