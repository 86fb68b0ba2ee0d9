import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import { updateOnBothSides } from "@/test/contract/predictions";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";

const HOLD = { status: "OnHold" } as const;
const RELEASE = { status: "Open" } as const;
const CLOSE = { status: "Closed", close_reason: "paid" } as const;
const EDIT = { notes: "Gate code 4411" };

describe.each(SERVER_KINDS)("conflicts on the %s server", (serverKind) => {
  test("a stale edit becomes a timeline note", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    await manager.updateAssignment(id, HOLD);

    const outcome = await updateOnBothSides(agent, id, EDIT, {
      baseVersion: 1,
    });

    expect(outcome).toBe("conflict");
    expect(await agent.getAssignment(id)).toMatchObject({
      status: "OnHold",
      notes: "",
      timeline_notes: [
        {
          kind: "conflict",
          by: agent.user.id,
          entries: [{ field: "notes", value: EDIT.notes }],
        },
      ],
    });
  });

  test("a device does not conflict with itself", async () => {
    const { agent, id } = await createContractCompany(serverKind);
    await agent.updateAssignment(id, { notes: "First" });

    await updateOnBothSides(agent, id, EDIT, { baseVersion: 1 });

    expect(await agent.getAssignment(id)).toMatchObject({
      ...EDIT,
      version: 3,
    });
  });

  test.each([HOLD, CLOSE])("a stale %j is applied", async (changes) => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    await agent.updateAssignment(id, EDIT);

    const outcome = await updateOnBothSides(manager, id, changes, {
      baseVersion: 1,
    });

    expect(outcome).toBe("ok");
    expect(await manager.getAssignment(id)).toMatchObject(changes);
  });

  test("a close conflicts with a recovery that the manager has not seen", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations([...evidence, recovery]);

    const outcome = await updateOnBothSides(manager, id, CLOSE, {
      baseVersion: 1,
    });

    expect(outcome).toBe("conflict");
    expect((await manager.getAssignment(id)).status).toBe("Recovered");
  });

  test("a stale close is applied after a recovery that the manager has seen", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations([...evidence, recovery]);
    await agent.updateAssignment(id, EDIT);

    await updateOnBothSides(
      manager,
      id,
      { status: "Closed" },
      { baseVersion: 2 },
    );

    expect((await manager.getAssignment(id)).status).toBe("Closed");
  });

  describe("between two devices of one manager", () => {
    test.each([
      {
        authors: ["phone", "tablet"],
        expectedOutcome: "conflict",
        expectedStatus: "OnHold",
      },
      {
        authors: ["phone", "tablet", "phone"],
        expectedOutcome: "conflict",
        expectedStatus: "OnHold",
      },
      {
        authors: ["tablet", "phone", "phone"],
        expectedOutcome: "ok",
        expectedStatus: "Open",
      },
    ] as const)(
      "after holds from $authors, the phone's release of the first gives $expectedOutcome",
      async ({ authors, expectedOutcome, expectedStatus }) => {
        const { manager, addDevice, id } =
          await createContractCompany(serverKind);
        const devices = {
          phone: manager,
          tablet: await addDevice(manager.user),
        };
        for (const author of authors)
          await devices[author].updateAssignment(id, HOLD);

        const outcome = await updateOnBothSides(devices.phone, id, RELEASE, {
          baseVersion: 2,
        });

        expect(outcome).toBe(expectedOutcome);
        expect((await manager.getAssignment(id)).status).toBe(expectedStatus);
      },
    );
  });
});
