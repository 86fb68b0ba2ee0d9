import type { Page } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";

import { createStorageLot } from "@/lib/accounts/storageLots";
import type { Schemas } from "@/lib/api/types";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import {
  createMainLot,
  createStoredVehicle,
} from "@/test/e2e/support/lotRecords";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { drawSignature } from "@/test/e2e/support/recoveryActions";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import {
  buildCreation,
  buildRecoveryWithEvidence,
  buildReportCreation,
} from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const MAIN_LOT = {
  name: "Main lot",
  address: "2140 E Caliche Ave, Phoenix, AZ 85040",
  phone: "602 555 0100",
  hours: "Monday to Friday, 8 AM to 5 PM",
};
const PROPERTY = ["Child car seat", "Red toolbox, locked", "Hunting knife"];

async function createRecovery(
  company: TestCompany,
  overrides: Partial<Schemas["AssignmentPayload"]> = {},
) {
  const { id } = await createTruckAssignment(company, overrides);
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  recovery.payload.storage_destination = MAIN_LOT.name;
  const report = buildReportCreation(id, {
    keys_present: true,
    personal_property: true,
    property_list: PROPERTY.join("\n"),
  });
  const policeCall = buildCreation("police_notifications", {
    assignment_id: id,
    agency: "Mesa Police",
    notified_at: new Date().toISOString(),
  });
  await company.agent.pushOperations([
    ...evidence,
    report,
    recovery,
    policeCall,
  ]);
  return id;
}

function toggleItem(page: Page, name: RegExp) {
  return page.getByRole("checkbox", { name }).click();
}

test("lot with vehicles", async ({ seededCompany, openPhone }) => {
  const { page } = await openPhone(seededCompany.manager, "/lot");
  await waitForText(page, /inventories not taken/);
  await captureScreen(page, "lot", { allSizes: true });
  await page.getByRole("radio", { name: /Property$/ }).click();
  await captureScreen(page, "lot-property");
  await page.getByRole("searchbox").fill("b4");
  await captureScreen(page, "lot-search");
  await page.getByRole("searchbox").fill("zzzz");
  await captureScreen(page, "lot-no-results");
  await pressButton(page, "Check a vehicle in");
  await captureScreen(page, "lot-check-in-choice");
  await page.goto("/company");
  await waitForText(page, "Storage lots");
  await captureScreen(page, "lot-settings", { height: 1200 });
});

test("first lot, then a vehicle from the archive", async ({
  company,
  openPhone,
}) => {
  const id = await createRecovery(company, {
    make: "Mercedes-Benz",
    model: "Sprinter 3500XD High Roof Extended",
  });
  await company.manager.updateAssignment(id, { status: "Closed" });
  await shiftTime(company.manager.company_id, 45 * secondsInDay);
  const { page } = await openPhone(company.manager, "/lot");
  await waitForText(page, "No storage lot yet");
  await captureScreen(page, "lot-first-use");
  await pressButton(page, "Add a storage lot");
  await fillField(
    page,
    "Lot name",
    "Overflow yard behind the county fairgrounds",
  );
  await fillField(page, "Lot address", MAIN_LOT.address);
  await captureScreen(page, "lot-form");
  await pressButton(page, "Add lot");
  await expect(page.getByRole("radio", { name: "0 Arriving" })).toBeVisible();

  await page.goto(`/assignments/${id}`);
  await pressButton(page, "Check in");
  await fillField(page, "Space (optional)", "BACK ROW 112");
  await selectOption(page, "1");
  await pressButton(page, "Save check-in");
  await waitForText(page, "1 day");
  await page.goto("/lot");
  await expect(page.getByRole("radio", { name: "1 Stored" })).toBeVisible();
  await captureScreen(page, "lot-long-text");
});

test("offline check-in and inventory meet a manager's", async ({
  company,
  openPhone,
}) => {
  await createStorageLot(company.manager.api, MAIN_LOT);
  await createStorageLot(company.manager.api, { name: "North lot" });
  const id = await createRecovery(company);
  const { page, goOffline, goOnline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await waitForText(page, "Arriving");
  await captureScreen(page, "lot-card-arriving", { allSizes: true });
  await goOffline();
  await pressButton(page, "Check in");
  await fillField(page, "Space (optional)", "B4");
  await pressButton(page, "Save check-in");
  await waitForText(page, "Choose how many keys it has");
  await selectOption(page, "2");
  await captureScreen(page, "lot-check-in");
  await page.getByRole("button", { name: "Save check-in" }).dblclick();

  await pressButton(page, /^Personal property/);
  await captureScreen(page, "property-not-taken");
  await pressButton(page, "Take inventory");
  await fillField(page, "Bin for new items (optional)", "14");
  await pressButton(page, /^Hunting knife/);
  await pressButton(page, "Remove");
  await pressButton(page, "Add an item");
  await fillField(page, "Description", "Phone charger");
  await fillField(page, "Quantity", "2");
  await pressButton(page, /^Category/);
  await selectOption(page, "Electronics");
  await pressButton(page, "Take photo");
  await pressShutter(page);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await captureScreen(page, "property-item");
  await pressButton(page, "Done");
  await page.reload();
  await waitForText(page, "2 × Phone charger");
  await captureScreen(page, "property-inventory");
  await page.getByRole("button", { name: "Save inventory" }).dblclick();

  await pressButton(page, /^Sync status/);
  await waitForText(page, /^Child car seat · 27-01142/);
  await captureScreen(page, "lot-sync-queue");
  await page.getByText(/^Red toolbox, locked · /).hover();
  await page.mouse.wheel(0, 600);
  await waitForText(page, "Property inventory");

  const { page: managerPage } = await openPhone(company.manager, "/lot");
  await pressButton(managerPage, "Check a vehicle in");
  await managerPage
    .getByRole("dialog")
    .getByRole("button", { name: /^2019 Ford/ })
    .click();
  await fillField(managerPage, "Space (optional)", "C2");
  await selectOption(managerPage, "2");
  await pressButton(managerPage, "Save check-in");
  await waitForText(managerPage, "Check-in saved");
  await waitUntilSynced(managerPage);
  await goOnline();
  await managerPage.goto(`/assignments/${id}`);
  await waitForText(managerPage, "3 items in bin 14");
  await expect(managerPage.getByText("C2", { exact: true })).toBeVisible();
  await captureScreen(managerPage, "lot-card-stored", { height: 2000 });
  expect(await company.manager.getAssignment(id)).toMatchObject({
    custody_events: [{ space: "C2" }, { space: "B4" }],
    property_items: [{}, {}, { photo_id: expect.any(String) }],
  });

  await pressButton(managerPage, "Transfer");
  await pressButton(managerPage, "Save transfer");
  await waitForText(managerPage, "Sent to North lot");
});

test("property ends 40 days after the close", async ({
  company,
  openPhone,
}) => {
  const lot = await createStorageLot(company.manager.api, MAIN_LOT);
  const assignment_id = await createRecovery(company);
  const { recovery } = await company.agent.getAssignment(assignment_id);
  await company.agent.pushOperations([
    buildCreation("custody_events", {
      assignment_id,
      event_type: "check_in" as const,
      at: new Date().toISOString(),
      tow_id: recovery!.id,
      storage_lot_id: lot.id,
      key_count: 1,
    }),
  ]);
  await company.agent.pushOperations(
    PROPERTY.map((description) =>
      buildCreation("property_items", {
        assignment_id,
        description,
        bin: "14",
      }),
    ),
  );
  await company.manager.updateAssignment(assignment_id, { status: "Closed" });
  await shiftTime(company.manager.company_id, 40 * secondsInDay);
  const { page } = await openPhone(company.manager, "/lot");
  await selectOption(page, "1 Property");
  await pressButton(page, /^2019 Ford/);
  await pressButton(page, "More");
  await captureScreen(page, "property-menu");
  await pressButton(page, /^Dispose of/);
  await waitForText(page, /can’t be disposed of yet/);
  await captureScreen(page, "property-retained");
  await pressButton(page, "Back to the list");

  await pressButton(page, "More");
  await pressButton(page, /^Hand to police/);
  await toggleItem(page, /^Hunting knife/);
  await fillField(page, "Agency and officer", "Mesa Police, Officer Ruiz");
  await fillField(page, "Receipt number", "27-008193");
  await captureScreen(page, "property-police");
  await pressButton(page, "Save police receipt");

  await pressButton(page, "Return property");
  await drawSignature(page);
  await toggleItem(page, /^Red toolbox/);
  await pressButton(page, "Save return");
  await waitForText(page, "Sign in the box first");
  await drawSignature(page);
  await captureScreen(page, "property-return");
  await page.getByRole("button", { name: "Save return" }).dblclick();
  await waitForText(page, "To Ana Delgado");
  await waitUntilSynced(page);
  await captureScreen(page, "property", { allSizes: true });

  const download = page.waitForEvent("download");
  await pressButton(page, "Share the list with the debtor");
  await (await download).saveAs("screenshots/property-inventory.pdf");
});

test("forms of a stored vehicle", async ({ company, openPhone }) => {
  await createMainLot(company);
  const { id } = await createStoredVehicle(company);
  await createStorageLot(company.manager.api, { name: "North lot" });
  const { page } = await openPhone(company.manager, `/assignments/${id}`);

  await pressButton(page, "Move");
  await captureScreen(page, "lot-move");
  await pressButton(page, "Save move");
  await pressButton(page, "Transfer");
  await captureScreen(page, "lot-transfer");
  await page.goto(`/assignments/${id}/property-disposition?outcome=voided`);
  await waitForText(page, "Child car seat");
  await captureScreen(page, "property-voided");
});

test("links to the lot forms of a vehicle that was not towed", async ({
  company,
  openPhone,
}) => {
  await createMainLot(company);
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.manager, `/assignments/${id}/lot`);
  await waitForText(page, "Not in your custody");
  await captureScreen(page, "lot-unavailable");

  await page.goto(`/assignments/${id}/handover`);
  await waitForText(page, "Not checked in");
  await captureScreen(page, "release-unavailable");
});
