import { randomUUID } from "node:crypto";

import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import { buildTowEventCreation } from "@/lib/towing/towEvents";
import {
  buildTowRequestCreation,
  buildTowRequestUpdate,
  type TowRequestAction,
} from "@/lib/towing/towRequests";
import { createContractCompany } from "@/test/contract/contractClient";
import {
  applyOnBothSides,
  getPredictableValues,
  updateOnBothSides,
} from "@/test/contract/predictions";

async function createRequestFixture() {
  const { manager, agent, otherAgent, id } = await createContractCompany();
  const request = { id: randomUUID(), assignment_id: id };
  await applyOnBothSides(agent, buildTowRequestCreation(request.id, id, "AWD"));

  const buildAction = (action: TowRequestAction) =>
    buildTowRequestUpdate(request, action);
  const buildHook = () =>
    buildTowEventCreation(randomUUID(), {
      assignment_id: id,
      event_type: "hooked",
      at: new Date().toISOString(),
    });
  const steps = {
    request: () =>
      applyOnBothSides(agent, buildTowRequestCreation(randomUUID(), id, "")),
    dispatch: () =>
      updateOnBothSides(manager, id, { agent_id: otherAgent.user.id }),
    return: () => updateOnBothSides(manager, id, { agent_id: agent.user.id }),
    unassign: () => updateOnBothSides(manager, id, { agent_id: null }),
    hold: () => updateOnBothSides(manager, id, { status: "OnHold" }),
    accept: () => applyOnBothSides(otherAgent, buildAction("accept")),
    cancel: () => applyOnBothSides(agent, buildAction("cancel")),
    driverHook: () => applyOnBothSides(otherAgent, buildHook()),
    spotterHook: () => applyOnBothSides(agent, buildHook()),
  };
  return { manager, otherAgent, id, steps, buildAction };
}

test.each([
  [["request"], "requested"],
  [["cancel"], "canceled"],
  [["unassign"], "superseded"],
  [["dispatch", "accept", "accept"], "accepted"],
  [["dispatch", "return"], "requested"],
  [["dispatch", "unassign", "cancel"], "canceled"],
  [["dispatch", "hold", "accept"], "superseded"],
  [["dispatch", "driverHook"], "completed"],
  [["dispatch", "spotterHook"], "completed"],
] as const)(
  "after %j a tow request is %s",
  async (stepNames, expectedState) => {
    const { manager, id, steps } = await createRequestFixture();

    for (const name of stepNames) expect(await steps[name]()).toBe("ok");

    const { tow_requests } = await manager.getAssignment(id);
    expect(tow_requests[0]?.state).toBe(expectedState);
  },
);

// The driver can no longer read the assignment, so the manager does.
test("a decline is predicted as the server applies it", async () => {
  const { manager, otherAgent, id, steps, buildAction } =
    await createRequestFixture();
  await steps.dispatch();
  const operation = { id: randomUUID(), ...buildAction("decline") };
  const prediction = applyAssignmentOperation(
    await manager.getAssignment(id),
    operation,
    {
      user: otherAgent.user,
      deviceId: otherAgent.deviceId,
      operationId: operation.id,
      timestamp: new Date().toISOString(),
    },
  );

  await otherAgent.pushOperation(operation);

  expect(getPredictableValues(prediction)).toEqual(
    getPredictableValues(await manager.getAssignment(id)),
  );
});
