import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import {
  buildAssignmentUpdate,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

describe.each(SERVER_KINDS)("conflicts on the %s server", (serverKind) => {
  test("a stale edit becomes a timeline note", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    await manager.updateAssignment(id, { status: "OnHold" });

    const outcome = await agent.pushOperation(
      buildAssignmentUpdate({ id, version: 1 }, { notes: "Gate code 4411" }),
    );

    expect(outcome).toBe("conflict");
    expect(await agent.getAssignment(id)).toMatchObject({
      status: "OnHold",
      notes: "",
      timeline_notes: [
        {
          kind: "conflict",
          by: agent.user.id,
          entries: [{ field: "notes", value: "Gate code 4411" }],
        },
      ],
    });
  });

  test("a device does not conflict with itself", async () => {
    const { agent, id } = await createContractCompany(serverKind);

    await agent.pushOperations(
      ["First", "Second"].map((notes) =>
        buildAssignmentUpdate({ id, version: 1 }, { notes }),
      ),
    );

    expect(await agent.getAssignment(id)).toMatchObject({
      notes: "Second",
      version: 3,
    });
  });

  test.each([
    { status: "OnHold" },
    { status: "Closed", close_reason: "paid" },
  ] as const)("a stale %j is applied", async (changes) => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    await agent.updateAssignment(id, { notes: "Parked in the garage" });

    expect(
      await manager.pushOperation(
        buildAssignmentUpdate({ id, version: 1 }, changes),
      ),
    ).toBe("ok");
    expect(await manager.getAssignment(id)).toMatchObject(changes);
  });

  test("a close conflicts with a recovery that the manager has not seen", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations([...evidence, recovery]);

    const outcome = await manager.pushOperation(
      buildAssignmentUpdate(
        { id, version: 1 },
        { status: "Closed", close_reason: "paid" },
      ),
    );

    expect(outcome).toBe("conflict");
    expect((await manager.getAssignment(id)).status).toBe("Recovered");
  });

  test("a release conflicts with a second hold from another device", async () => {
    const { manager, addDevice, id } = await createContractCompany(serverKind);
    await manager.updateAssignment(id, { status: "OnHold" });
    await (
      await addDevice(manager.user)
    ).updateAssignment(id, { status: "OnHold" });

    expect(
      await manager.pushOperation(
        buildAssignmentUpdate({ id, version: 2 }, { status: "Open" }),
      ),
    ).toBe("conflict");
    expect((await manager.getAssignment(id)).status).toBe("OnHold");
  });
});
