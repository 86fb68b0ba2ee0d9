import countBy from "lodash/countBy";

import { listRecordExpectations } from "@/test/simulation/oracle/recordExpectations";
import type { Expectation, Violation } from "@/test/simulation/oracle/types";
import { listWithdrawalExpectations } from "@/test/simulation/oracle/withdrawalExpectations";
import type { ServerView } from "@/test/simulation/ServerReader";
import type { Vehicle } from "@/test/simulation/Vehicle";

function listExpectations(
  vehicle: Vehicle,
  company: ServerView,
): Expectation[] {
  const assignment = company.assignments.get(vehicle.assignmentId);
  if (!assignment) {
    return vehicle.tows.map(({ id }) => ({
      kind: "unrecorded_tow",
      isMet: false,
      message: `tow ${id} has no assignment`,
    }));
  }
  const alerts = [...company.holdAlerts.values()].filter(
    ({ assignment_id }) => assignment_id === assignment.id,
  );
  return [
    ...listRecordExpectations(vehicle, assignment),
    ...listWithdrawalExpectations(vehicle, assignment, alerts),
  ];
}

/** `checkCounts` is how often each kind of violation could have occurred. */
export function checkVehicles(vehicles: Vehicle[], company: ServerView) {
  const expectations = vehicles.flatMap((vehicle) =>
    listExpectations(vehicle, company).map((expectation) => ({
      ...expectation,
      message: `assignment ${vehicle.assignmentId}: ${expectation.message}`,
    })),
  );
  return {
    checkCounts: countBy(expectations, "kind"),
    violations: expectations
      .filter(({ isMet }) => !isMet)
      .map(({ kind, message }): Violation => ({ kind, message })),
  };
}
