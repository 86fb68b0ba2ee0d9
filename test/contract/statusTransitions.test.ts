import { randomUUID } from "node:crypto";

import { createContractCompany } from "@/test/contract/contractClient";
import {
  applyOnBothSides,
  updateOnBothSides,
} from "@/test/contract/predictions";
import {
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

test("a located attempt moves Open to Located once, however often it is sent", async () => {
  const { agent, id } = await createContractCompany();
  const attempt = {
    ...buildAttemptCreation(id, { result: "asset_located" }),
    id: randomUUID(),
  };

  await applyOnBothSides(agent, attempt);
  const results = await agent.pushOperations([
    attempt,
    { ...attempt, id: randomUUID() },
  ]);

  expect(results).toMatchObject([{ result: "ok" }, { result: "ok" }]);
  expect(await agent.getAssignment(id)).toMatchObject({
    status: "Located",
    version: 2,
    attempts: [{ id: attempt.record_id }],
    status_events: [
      { from_status: "Open", to_status: "Located", by: agent.user.id },
    ],
  });
});

test("an attempt that arrives after a hold is kept and moves no status", async () => {
  const { manager, agent, id } = await createContractCompany();
  await manager.updateAssignment(id, { status: "OnHold" });

  await applyOnBothSides(
    agent,
    buildAttemptCreation(id, { result: "asset_located" }),
  );

  expect(await agent.getAssignment(id)).toMatchObject({
    status: "OnHold",
    attempts: [{ result: "asset_located" }],
  });
});

test.each([
  ["agent", "OnHold", "forbidden"],
  ["manager", "Open", "invalid_status_transition status"],
  ["manager", "Located", "invalid_status_transition status"],
  ["manager", "Recovered", "invalid_status_transition status"],
  ["manager", "Closed", "validation_failed close_reason"],
] as const)(
  "the %s setting an Open assignment to %s gives %s",
  async (role, status, expectedOutcome) => {
    const company = await createContractCompany();

    expect(await updateOnBothSides(company[role], company.id, { status })).toBe(
      expectedOutcome,
    );
  },
);

test.each([
  [
    "manager",
    { status: "Open", notes: "Edited" },
    "invalid_status_transition status",
  ],
  ["agent", { plate: "ABC123", notes: "Edited" }, "forbidden"],
] as const)(
  "the %s's update %j is rejected as a whole",
  async (role, changes, expectedOutcome) => {
    const company = await createContractCompany();

    expect(await updateOnBothSides(company[role], company.id, changes)).toBe(
      expectedOutcome,
    );
  },
);

test.each([
  ["Open", false],
  ["Recovered", true],
])(
  "releasing a hold gives %s when hasRecovery is %s",
  async (expectedStatus, hasRecovery) => {
    const { manager, agent, id } = await createContractCompany();
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations(
      hasRecovery ? [...evidence, recovery] : evidence,
    );
    await manager.updateAssignment(id, { status: "OnHold" });

    await updateOnBothSides(manager, id, { status: "Open" });

    expect((await manager.getAssignment(id)).status).toBe(expectedStatus);
  },
);

test.each([
  { status: "OnHold" },
  { status: "Open" },
  { notes: "Later" },
] as const)("Closed is final for %j", async (changes) => {
  const { manager, id } = await createContractCompany();
  await manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "paid",
  });

  expect(await updateOnBothSides(manager, id, changes)).toBe(
    "assignment_closed",
  );
});
