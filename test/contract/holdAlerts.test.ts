import {
  createContractCompany,
  SERVER_KINDS,
} from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import { buildAssignmentDeletion } from "@/test/support/operationInputs";

describe.each(SERVER_KINDS)("hold alerts on the %s server", (serverKind) => {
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

  test("deleting an Open assignment sends its agent a tombstone and an alert", async () => {
    const { manager, agent, id } = await createContractCompany(serverKind);
    const { cursor } = await agent.pullChanges();

    await applyOnBothSides(manager, buildAssignmentDeletion(id));

    expect(await agent.pullChanges(cursor)).toMatchObject({
      tombstones: [{ table: "assignments", record_id: id }],
      hold_alerts: [{ reason: "deleted" }],
    });
  });
});
