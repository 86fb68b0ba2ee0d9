/** Sorts the manager's table by one of its columns. */
import orderBy from "lodash/orderBy";

import { getUserName } from "@/lib/accounts/users";
import type { Assignment, User } from "@/lib/api/types";
import { STATUS_OPTIONS } from "@/lib/assignments/filters";
import { describeAsset } from "@/lib/assignments/labels";
import type { SortOrder } from "@/lib/assignments/sortOrders";
import {
  getCreatedAtMs,
  getLastAttemptAtMs,
} from "@/lib/assignments/timestamps";
import { describeCity } from "@/lib/zones/labels";

export const COLUMN_LABELS = {
  vehicle: "Vehicle",
  plate: "Plate",
  client: "Client",
  city: "City",
  agent: "Agent",
  age: "Age",
  lastAttempt: "Last try",
  status: "Status",
};
export type TableColumn = keyof typeof COLUMN_LABELS;

export interface ColumnSort {
  column: TableColumn;
  isDescending: boolean;
}

export const COLUMN_SORTS_BY_ORDER: Record<SortOrder, ColumnSort> = {
  newest: { column: "age", isDescending: false },
  oldest: { column: "age", isDescending: true },
  most_recent_attempt: { column: "lastAttempt", isDescending: false },
  least_recent_attempt: { column: "lastAttempt", isDescending: true },
};

function getSortKey(
  assignment: Assignment,
  column: TableColumn,
  users: ReadonlyMap<string, User>,
): string | number {
  const { agent_id, status } = assignment;
  switch (column) {
    case "vehicle":
      return describeAsset({ ...assignment, year: null }).toLowerCase();
    case "plate":
      return assignment.plate?.toLowerCase() ?? "";
    case "client":
      return assignment.client_name.toLowerCase();
    case "city":
      return describeCity(assignment).toLowerCase();
    case "agent":
      return agent_id ? getUserName(users, agent_id).toLowerCase() : "";
    case "age":
      return -getCreatedAtMs(assignment);
    case "lastAttempt":
      return -(getLastAttemptAtMs(assignment) ?? 0);
    case "status":
      return STATUS_OPTIONS.findIndex(({ value }) => value === status);
  }
}

/** Stable, with closed assignments last in either direction. */
export function sortByColumn(
  assignments: Assignment[],
  { column, isDescending }: ColumnSort,
  users: ReadonlyMap<string, User>,
): Assignment[] {
  return orderBy(
    assignments,
    [
      ({ status }) => status === "Closed",
      (assignment) => getSortKey(assignment, column, users),
    ],
    ["asc", isDescending ? "desc" : "asc"],
  );
}
