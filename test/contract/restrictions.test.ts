import type { RestrictionKind } from "@/lib/api/types";
import { buildClearance } from "@/lib/assignments/restrictions";
import {
  type ContractDevice,
  createContractCompany,
} from "@/test/contract/contractClient";
import {
  applyOnBothSides,
  updateOnBothSides,
} from "@/test/contract/predictions";
import { buildCreation } from "@/test/support/operationInputs";

function buildRestriction(assignment_id: string, kind: RestrictionKind) {
  return buildCreation("assignment_restrictions", {
    assignment_id,
    kind,
    note: "Per the client",
  });
}

async function buildFirstClearance(device: ContractDevice, id: string) {
  const assignment = await device.getAssignment(id);
  return buildClearance(
    assignment.assignment_restrictions[0]!,
    assignment,
    "Court order",
  );
}

test.each(["bankruptcy", "tribal_land"] as const)(
  "a %s restriction blocks the release until it is cleared",
  async (kind) => {
    const { manager, id } = await createContractCompany();

    const outcomes = [
      await applyOnBothSides(manager, buildRestriction(id, kind)),
      await updateOnBothSides(manager, id, { status: "Open" }),
      await applyOnBothSides(manager, await buildFirstClearance(manager, id)),
      await updateOnBothSides(manager, id, { status: "Open" }),
    ];

    expect(outcomes).toEqual(["ok", "assignment_restricted", "ok", "ok"]);
  },
);

test("a close for bankruptcy adds a restriction", async () => {
  const { manager, id } = await createContractCompany();

  await updateOnBothSides(manager, id, {
    status: "Closed",
    close_reason: "bankruptcy",
  });

  expect(
    (await manager.getAssignment(id)).assignment_restrictions,
  ).toMatchObject([{ kind: "bankruptcy" }]);
});

test("a clearance conflicts with another device's later restriction", async () => {
  const { manager, id, addDevice } = await createContractCompany();
  await manager.pushOperation(buildRestriction(id, "bankruptcy"));
  const clearance = await buildFirstClearance(manager, id);
  const otherDevice = await addDevice(manager.user);
  await otherDevice.pushOperation(buildRestriction(id, "bankruptcy"));

  expect(await applyOnBothSides(manager, clearance)).toBe("conflict");
});
