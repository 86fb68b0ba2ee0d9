import { createStorageLot } from "@/lib/accounts/storageLots";
import type { Schemas } from "@/lib/api/types";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import {
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

export function createMainLot({ manager }: TestCompany) {
  return createStorageLot(manager.api, {
    name: "Main lot",
    address: "2140 E Caliche Ave, Phoenix, AZ 85040",
  });
}

/** In the company's first lot, with one item of property. */
export async function createStoredVehicle(
  company: TestCompany,
  overrides: Partial<Schemas["AssignmentPayload"]> = {},
) {
  const { lots } = (await company.manager.pullChanges()).company!;
  const { id } = await createTruckAssignment(company, overrides);
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  const references = { assignment_id: id, tow_id: recovery.record_id };
  const at = new Date().toISOString();
  await company.agent.pushOperations([
    ...evidence,
    recovery,
    buildCreation("police_notifications", {
      ...references,
      agency: "Mesa Police",
      notified_at: at,
    }),
    buildCreation("custody_events", {
      ...references,
      event_type: "check_in" as const,
      at,
      storage_lot_id: lots[0]!.id,
      space: "B4",
      key_count: 2,
    }),
    buildCreation("property_items", {
      assignment_id: id,
      description: "Child car seat",
      bin: "14",
    }),
    buildCreation("property_inventories", { ...references, taken_at: at }),
  ]);
  return { id, towId: recovery.record_id };
}
