import { randomUUID } from "node:crypto";

import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import {
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

describe.each(SERVER_KINDS)("status moves on the %s server", (serverKind) => {
  test("a located attempt moves Open to Located once, however often it is sent", async () => {
    const { agent, id } = await createContractCompany(serverKind);
    const attempt = {
      ...buildAttemptCreation(id, { result: "asset_located" }),
      id: randomUUID(),
    };

    await agent.pushOperation(attempt);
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
    const { manager, agent, id } = await createContractCompany(serverKind);
    await manager.updateAssignment(id, { status: "OnHold" });

    await agent.pushOperation(
      buildAttemptCreation(id, { result: "asset_located" }),
    );

    expect(await agent.getAssignment(id)).toMatchObject({
      status: "OnHold",
      attempts: [{ result: "asset_located" }],
    });
  });

  test("a hold alerts the agent", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);

    await manager.updateAssignment(id, {
      status: "OnHold",
      status_note: "Paid today",
    });

    expect((await agent.pullChanges()).hold_alerts).toMatchObject([
      {
        assignment_id: id,
        reason: "on_hold",
        note: "Paid today",
        asset_summary: "2003 Honda Accord",
        acknowledged_at: null,
      },
    ]);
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
      const company = await createContractCompany(serverKind);

      expect(await company[role].updateAssignment(company.id, { status })).toBe(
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
      const { manager, agent, id } = await createContractCompany(serverKind);
      const { evidence, recovery } = buildRecoveryWithEvidence(id);
      await agent.pushOperations(
        hasRecovery ? [...evidence, recovery] : evidence,
      );
      await manager.updateAssignment(id, { status: "OnHold" });

      await manager.updateAssignment(id, { status: "Open" });

      expect((await manager.getAssignment(id)).status).toBe(expectedStatus);
    },
  );

  test.each([
    { status: "OnHold" },
    { status: "Open" },
    { notes: "Later" },
  ] as const)("Closed is final for %j", async (changes) => {
    const { manager, id } = await createContractCompany(serverKind);
    await manager.updateAssignment(id, {
      status: "Closed",
      close_reason: "paid",
    });

    expect(await manager.updateAssignment(id, changes)).toBe(
      "assignment_closed",
    );
  });
});
