import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import {
  buildAttemptCreation,
  buildRunListCreation,
} from "@/test/support/operationInputs";

describe.each(SERVER_KINDS)("visibility on the %s server", (serverKind) => {
  test.each([
    ["manager", 1],
    ["agent", 1],
    ["otherAgent", 0],
  ] as const)(
    "%s pulls %i of each of the agent's records",
    async (userName, expectedCount) => {
      const company = await createContractCompany(serverKind);
      await company.agent.pushOperation(buildRunListCreation([company.id]));
      await company.manager.updateAssignment(company.id, { status: "OnHold" });

      const { assignments, run_lists, hold_alerts } =
        await company[userName].pullChanges();

      expect(assignments).toHaveLength(expectedCount);
      expect(run_lists).toHaveLength(expectedCount);
      expect(hold_alerts).toHaveLength(expectedCount);
    },
  );

  test("another agent's assignment is not found", async () => {
    const { otherAgent, id } = await createContractCompany(serverKind);

    await expect(otherAgent.getAssignment(id)).rejects.toMatchObject({
      response: { status: 404, data: { code: "not_found" } },
    });
    expect(await otherAgent.pushOperation(buildAttemptCreation(id))).toBe(
      "not_found",
    );
  });

  test("a reassigned assignment leaves one agent and reaches the other with its history", async () => {
    const { manager, agent, otherAgent, id } =
      await createContractCompany(serverKind);
    await agent.pushOperations([
      buildAttemptCreation(id),
      buildRunListCreation([id]),
    ]);
    const { cursor } = await agent.pullChanges();

    await manager.updateAssignment(id, { agent_id: otherAgent.user.id });

    expect(await agent.pullChanges(cursor)).toMatchObject({
      assignments: [],
      tombstones: [{ table: "assignments", record_id: id }],
      run_lists: [{ stops: [] }],
      hold_alerts: [{ reason: "reassigned" }],
    });
    expect((await otherAgent.pullChanges()).assignments).toMatchObject([
      { id, attempts: [{ agent_id: agent.user.id }] },
    ]);
  });

  test("a former agent's work is rejected", async () => {
    const { manager, agent, otherAgent, id } =
      await createContractCompany(serverKind);
    await manager.updateAssignment(id, { agent_id: otherAgent.user.id });

    expect(await agent.pushOperation(buildAttemptCreation(id))).toBe(
      "not_found",
    );
  });

  test("a cursor ahead of the server requires a full sync", async () => {
    const { agent } = await createContractCompany(serverKind);

    expect((await agent.pullChanges(1_000_000)).requires_full_sync).toBe(true);
  });
});
