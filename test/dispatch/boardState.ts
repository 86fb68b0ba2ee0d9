import type { Assignment, ClientHold, HoldAlert, User } from "@/lib/api/types";
import type { BoardState } from "@/lib/dispatch/board";
import {
  createCompanyFixture,
  createUserFixture,
} from "@/test/support/fixtures";

function indexById<Row extends { id: string }>(records: Row[] = []) {
  return new Map(records.map((record) => [record.id, record]));
}

export function createBoardState(records: {
  assignments?: Assignment[];
  clientHolds?: ClientHold[];
  holdAlerts?: HoldAlert[];
  users?: User[];
}): BoardState {
  return {
    user: createUserFixture({ role: "manager" }),
    company: createCompanyFixture({ police_deadline_minutes: 60 }),
    assignments: indexById(records.assignments),
    clientHolds: indexById(records.clientHolds),
    holdAlerts: indexById(records.holdAlerts),
    users: indexById(records.users),
    queuedOperations: [],
    hasCompletedFirstSync: true,
  };
}
