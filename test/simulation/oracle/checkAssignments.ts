import countBy from "lodash/countBy";

import type { Assignment } from "@/lib/api/types";
import {
  listHandoverExpectations,
  listLotExpectations,
} from "@/test/simulation/oracle/lotExpectations";
import { listRecordExpectations } from "@/test/simulation/oracle/recordExpectations";
import { listStateExpectations } from "@/test/simulation/oracle/stateExpectations";
import {
  listAlertExpectations,
  listLinkHoldExpectations,
} from "@/test/simulation/oracle/stopExpectations";
import type { Expectation, Violation } from "@/test/simulation/oracle/types";
import { listWithdrawalExpectations } from "@/test/simulation/oracle/withdrawalExpectations";
import type { ServerView } from "@/test/simulation/ServerReader";
import type { LinkHold } from "@/test/simulation/SimulatedClient";
import type { VehicleRegistry } from "@/test/simulation/Vehicle";

/** `checkCounts` is how often each kind of violation could have occurred. */
function evaluateExpectations(
  company: ServerView,
  listExpectations: (assignment: Assignment) => Expectation[],
) {
  const expectations = [...company.assignments.values()].flatMap((assignment) =>
    listExpectations(assignment).map((expectation) => ({
      ...expectation,
      message: `assignment ${assignment.id}: ${expectation.message}`,
    })),
  );
  return {
    checkCounts: countBy(expectations, "kind"),
    violations: expectations
      .filter(({ isMet }) => !isMet)
      .map(({ kind, message }): Violation => ({ kind, message })),
  };
}

export function checkAssignments(
  vehicles: VehicleRegistry,
  linkHolds: LinkHold[],
  company: ServerView,
) {
  return evaluateExpectations(company, (assignment) => {
    const vehicle = vehicles.getVehicle(assignment.id);
    const alerts = [...company.holdAlerts.values()].filter(
      ({ assignment_id }) => assignment_id === assignment.id,
    );
    return [
      ...listRecordExpectations(vehicle, assignment),
      ...listWithdrawalExpectations(vehicle, assignment, alerts),
      ...listLotExpectations(vehicle, assignment),
      ...listAlertExpectations(assignment, alerts),
      ...listLinkHoldExpectations(assignment, linkHolds),
      ...listStateExpectations(assignment, company),
    ];
  });
}

/** A restore reorders the history, and loses alerts and the flags of tows. */
export function checkRestoredAssignments(
  vehicles: VehicleRegistry,
  company: ServerView,
) {
  return evaluateExpectations(company, (assignment) => [
    ...listHandoverExpectations(vehicles.getVehicle(assignment.id), assignment),
    ...listStateExpectations(assignment, company),
  ]);
}

export function checkTowsHaveAssignments(
  vehicles: VehicleRegistry,
  company: ServerView,
): Violation[] {
  return vehicles
    .listVehicles()
    .filter(({ assignmentId }) => !company.assignments.has(assignmentId))
    .flatMap(({ tows }) => tows)
    .map(({ id }) => ({
      kind: "unrecorded_tow",
      message: `tow ${id} has no assignment`,
    }));
}
