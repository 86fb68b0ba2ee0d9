import type { Page } from "@playwright/test";
import { subMinutes } from "date-fns";

import type { Schemas } from "@/lib/api/types";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { buildCreation } from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

function createTruckAssignment(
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

function recordHook(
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

async function waitForText(page: Page, text: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function waitUntilToastHidden(page: Page) {
  await page.getByRole("status").waitFor();
  await page.getByRole("status").waitFor({ state: "hidden" });
}

/** Without one, expo-camera's web build downloads a decoder from a CDN. */
function installFakeBarcodeDetector(page: Page) {
  return page.evaluate(
    "globalThis.BarcodeDetector = class { async detect() { return []; } }; undefined",
  );
}

test.beforeEach(async ({ company }) => {
  await company.manager.api.put("/company", {
    name: "Desert Ridge Recovery",
    office_phone: "+14805550100",
    address: "",
    licence_number: "",
    time_zone: "America/Phoenix",
    storage_lots: [],
    police_deadline_minutes: 60,
    report_footer_text: "",
  });
});

test("confirmation, hook and release", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await waitForText(page, "Confirm order");
  await captureScreen(page, "confirmation-needed", { allSizes: true });

  await pressButton(page, "Confirm order");
  await waitUntilToastHidden(page);
  await captureScreen(page, "confirmation-valid");

  await pressButton(page, "On hook");
  await waitUntilToastHidden(page);
  await captureScreen(page, "tow-hooked", { allSizes: true });

  await pressButton(page, "Release vehicle");
  await pressButton(page, "Record release");
  await waitForText(page, "Choose a reason");
  await captureScreen(page, "tow-release", { allSizes: true });
});

test("hook without a signal", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, goOffline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await waitForText(page, "Not confirmed");
  await captureScreen(page, "confirmation-offline", { allSizes: true });

  await pressButton(page, "On hook");
  await waitForText(page, "Hook without confirmation");
  await captureScreen(page, "tow-unconfirmed", { allSizes: true });
});

test("refused confirmation", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await page.route("**/sync?*", (route) => route.abort());
  await waitForText(page, "Not confirmed");
  await company.manager.updateAssignment(id, { agent_id: null });

  await pressButton(page, "On hook");
  await waitUntilToastHidden(page);
  await captureScreen(page, "confirmation-refused");
});

test("hold alerts", async ({ company, openPhone }) => {
  const { manager, agent } = company;
  const truck = await createTruckAssignment(company);
  const van = await createTruckAssignment(company, {
    case_number: "27-01127",
    make: "Mercedes-Benz",
    model: "Sprinter 2500 High Roof Extended Cargo Van",
    plate: "BZR 0937",
  });
  const car = await createTruckAssignment(company, {
    case_number: "27-01101",
    make: "Jeep",
    model: "Wrangler",
    plate: null,
  });
  await recordHook(company, car.id, 2);
  const { page } = await openPhone(agent);

  await manager.updateAssignment(truck.id, {
    status: "OnHold",
    status_note: "Debtor paid this evening.",
  });
  await expect(
    page.getByRole("button", { name: "I understand" }),
  ).toBeEnabled();
  await captureScreen(page, "hold-alert", { allSizes: true });

  await manager.updateAssignment(van.id, { agent_id: null });
  await manager.updateAssignment(car.id, {
    status: "Closed",
    close_reason: "bankruptcy",
  });
  await waitForText(page, "3 of your orders");
  await expect(
    page.getByRole("button", { name: "I understand" }),
  ).toBeEnabled();
  await captureScreen(page, "hold-alert-batch");
});

test("held assignment", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  await recordHook(company, id, 4);
  await company.manager.updateAssignment(id, {
    status: "OnHold",
    status_note: "Debtor paid this evening.",
  });
  const { page: managerPage } = await openPhone(
    company.manager,
    `/assignments/${id}`,
  );
  await waitForText(managerPage, "hasn’t acknowledged");
  await captureScreen(managerPage, "hold-unacknowledged");

  const { page } = await openPhone(null);
  await submitSignIn(page, company.agent);
  await pressButton(page, "I understand");
  await waitForText(managerPage, "saw the alert");
  await captureScreen(managerPage, "hold-acknowledged");
});

test("VIN match", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/vin`);
  await waitForText(page, "VIN on the vehicle");
  await captureScreen(page, "vin-entry", { allSizes: true });

  await installFakeBarcodeDetector(page);
  await pressButton(page, "Scan barcode");
  await waitForText(page, "Line up the barcode");
  await captureScreen(page, "vin-scanner", { allSizes: true });
  await pressButton(page, "Type it instead");

  await fillField(page, "VIN on the vehicle", "KFC41S77");
  await pressButton(page, "Check VIN");
  await captureScreen(page, "vin-mismatch", { allSizes: true });

  await pressButton(page, "Check again");
  await fillField(page, "VIN on the vehicle", "C41877");
  await pressButton(page, "Check VIN");
  await captureScreen(page, "vin-match");
});

test("hook after a mismatch", async ({ company, openPhone }) => {
  const { id, vin } = await createTruckAssignment(company);
  await company.agent.pushOperations([
    buildCreation("vin_verifications", {
      assignment_id: id,
      method: "typed" as const,
      observed_vin: "C41S77",
      expected_vin: vin!,
      at: new Date().toISOString(),
    }),
  ]);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await waitForText(page, "VIN does not match");
  await captureScreen(page, "tow-vin-mismatch");

  await pressButton(page, "On hook");
  await captureScreen(page, "tow-vin-mismatch-prompt");
});

test("VIN missing from the assignment", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company, {
    asset_type: "equipment",
    make: "Bobcat",
    model: "S650",
    vin: null,
    plate: null,
    serial_number: "ALJ820931",
  });
  const { page } = await openPhone(company.agent, `/assignments/${id}/vin`);
  await waitForText(page, "This order has no VIN");
  await captureScreen(page, "vin-missing");
});

test("VIN scanner without camera access", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, context } = await openPhone(
    company.agent,
    `/assignments/${id}/vin`,
  );
  await context.clearPermissions();
  await installFakeBarcodeDetector(page);
  await pressButton(page, "Scan barcode");
  await waitForText(page, "Camera access is off");
  await captureScreen(page, "vin-scanner-denied");
});

test("police notification", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const path = `/assignments/${id}/police`;
  const { page } = await openPhone(company.agent, path);
  await waitForText(page, "Nothing to report yet");
  await captureScreen(page, "police-empty");

  await recordHook(company, id, 18);
  await waitForText(page, "Read this out");
  await captureScreen(page, "police-due", { allSizes: true, height: 1300 });

  await fillField(page, "Agency", "Mesa Police Department");
  await fillField(page, "Officer or badge", "Ruiz, badge 4471");
  await fillField(page, "Reference", "27-008193");
  await pressButton(page, "Save notification");
  await waitUntilToastHidden(page);
  await page.goto(path);
  await waitForText(page, "Police notified");
  await captureScreen(page, "police-recorded");
});

test("police notification overdue", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  await recordHook(company, id, 72);
  const { page } = await openPhone(company.agent, `/assignments/${id}/police`);
  await waitForText(page, "overdue");
  await captureScreen(page, "police-overdue");
});
