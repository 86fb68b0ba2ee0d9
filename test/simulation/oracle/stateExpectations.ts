/** What holds for an assignment in any order of arrival, and so also after a restore. */
import type { Assignment } from "@/lib/api/types";
import { RULE_STATE_CODE } from "@/test/simulation/companySetup";
import { isStopped } from "@/test/simulation/oracle/checkRestores";
import {
  hasFlag,
  listPossessionRecords,
} from "@/test/simulation/oracle/recordExpectations";
import type { Expectation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

export function listOpenTowRequests({ tow_requests }: Assignment) {
  return tow_requests.filter(({ state }) =>
    ["requested", "dispatched", "accepted"].includes(state),
  );
}

function expectRestrictionsEnforced(
  assignment: Assignment,
  company: ServerView,
): Expectation[] {
  return [...company.assignments.values()]
    .flatMap(({ assignment_restrictions }) => assignment_restrictions)
    .filter(
      ({ cleared_at, assignment_id, vin }) =>
        !cleared_at &&
        (assignment_id === assignment.id || vin === assignment.vin),
    )
    .map(({ id }) => ({
      kind: "unenforced_restriction",
      message: `is ${assignment.status} under restriction ${id}`,
      isMet: isStopped(assignment),
    }));
}

/** Only an active order has an open request, and its agent is the driver or the spotter. */
function expectConsistentTowRequest(assignment: Assignment): Expectation[] {
  return listOpenTowRequests(assignment).map(
    ({ id, driver_id, created_by }, index) => ({
      kind: "inconsistent_tow_request",
      message: `tow request ${id} is open`,
      isMet:
        index === 0 &&
        ["Open", "Located"].includes(assignment.status) &&
        assignment.agent_id === (driver_id ?? created_by),
    }),
  );
}

/** A tow whose vehicle was kept has one seizure notice exactly if its state has the rule. */
function expectSeizureNotices(assignment: Assignment): Expectation[] {
  return listPossessionRecords(assignment).map((record) => {
    const towId = record.tow_id ?? record.id;
    const stateCode =
      assignment.tow_jurisdictions.findLast(({ tow_id }) => tow_id === towId)
        ?.state_code ?? RULE_STATE_CODE;
    const notices = assignment.notices.filter(
      ({ tow_id, notice_type, canceled_at }) =>
        tow_id === towId && notice_type === "seizure" && !canceled_at,
    );
    return {
      kind: "wrong_notices",
      message: `tow ${towId} in ${stateCode} has ${notices.length} seizure notices`,
      isMet: notices.length === (stateCode === RULE_STATE_CODE ? 1 : 0),
    };
  });
}

function expectDispositionFlags(assignment: Assignment): Expectation[] {
  return assignment.property_items.flatMap((item) =>
    assignment.property_dispositions
      .filter(({ item_ids }) => item_ids.includes(item.id))
      .slice(1)
      .map(({ id }) => ({
        kind: "unflagged_disposition",
        message: `disposition ${id} repeats item ${item.id}`,
        isMet: hasFlag(assignment, ["duplicate_disposition"], [id], 0),
      })),
  );
}

export function listStateExpectations(
  assignment: Assignment,
  company: ServerView,
) {
  return [
    ...expectRestrictionsEnforced(assignment, company),
    ...expectConsistentTowRequest(assignment),
    ...expectSeizureNotices(assignment),
    ...expectDispositionFlags(assignment),
  ];
}
