import { subMinutes } from "date-fns/subMinutes";

import type { Schemas } from "@/lib/api/types";
import { buildCreation } from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

export async function saveCompanySettings({ manager }: TestCompany) {
  await manager.api.put("/company", {
    name: "Desert Ridge Recovery",
    office_phone: "+14805550100",
    address: "",
    licence_number: "",
    time_zone: "America/Phoenix",
    storage_lots: [],
    police_deadline_minutes: 60,
    report_footer_text: "",
  });
}

export function createTruckAssignment(
  { manager, agent }: TestCompany,
  overrides: Partial<Schemas["AssignmentPayload"]> = {},
) {
  return manager.createAssignment({
    agent_id: agent.id,
    case_number: "27-01142",
    client_name: "Copper State Auto Credit",
    debtor_name: "Ana Delgado",
    address: "418 Alder Court, Mesa, AZ 85204",
    asset_type: "truck",
    year: 2019,
    make: "Ford",
    model: "F-150",
    vin: "1FTEW1EP5KFC41877",
    plate: "CKT 4821",
    colour: "White",
    ...overrides,
  });
}

export function createTowEvent(
  { agent }: TestCompany,
  assignment_id: string,
  ageMinutes: number,
) {
  const at = subMinutes(Date.now(), ageMinutes).toISOString();
  return agent.pushOperations([
    buildCreation("tow_events", {
      assignment_id,
      event_type: "hooked" as const,
      at,
      lat: 33.39871,
      lng: -111.78402,
    }),
  ]);
}
