import type { Page } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";

import {
  RULE_PRESETS,
  saveJurisdictionRule,
} from "@/lib/accounts/jurisdictionRules";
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
import { drawSignature } from "@/test/e2e/support/recoveryActions";
import {
  checkPhotoId,
  checkVehicle,
  fillAuthorization,
} from "@/test/e2e/support/releaseActions";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import {
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const CALIFORNIA_POSITION = { latitude: 34.8481, longitude: -114.6141 };
const SECOND_VEHICLE = {
  case_number: "27-01094",
  debtor_name: "Devon Ashby",
  make: "Honda",
  model: "Accord",
  vin: "1HGCM82633A004352",
  plate: "8TRK204",
};

async function saveCaliforniaRule({ manager: { api } }: TestCompany) {
  await saveJurisdictionRule(api, "CA", {
    ...RULE_PRESETS.CA!.values,
    licence_number: "RA 0000",
    seizure_notice_text: "Fictional wording of the seizure notice.",
    inventory_notice_text: "Fictional wording of the inventory notice.",
  });
}

/** offlineRecovery.spec.ts covers the screens between the hook and the recovery. */
async function towVehicle(page: Page, { agent }: TestCompany, id: string) {
  await page.goto(`/assignments/${id}`);
  await pressButton(page, "On hook");
  await waitForText(page, "On hook at");
  await waitUntilSynced(page);
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  recovery.payload.storage_destination = "Main lot";
  const policeCall = buildCreation("police_notifications", {
    assignment_id: id,
    agency: "Needles Police",
    notified_at: new Date().toISOString(),
  });
  await agent.pushOperations([...evidence, recovery, policeCall]);
}

async function checkInWithProperty(page: Page) {
  await pressButton(page, "Check in");
  await fillField(page, "Space (optional)", "B4");
  await selectOption(page, "2");
  await pressButton(page, "Save check-in");
  await pressButton(page, /^Personal property/);
  await pressButton(page, "Take inventory");
  await pressButton(page, "Add an item");
  await fillField(page, "Description", "Child car seat");
  await page
    .getByRole("dialog")
    .getByRole("textbox", { name: /^Bin/ })
    .fill("14");
  await pressButton(page, "Done");
  await pressButton(page, "Save inventory");
  await expect(page).toHaveURL(/property$/);
  await waitUntilSynced(page);
}

async function downloadPdf(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  await download.saveAs(test.info().outputPath(download.suggestedFilename()));
}

async function mailNotices(page: Page) {
  await pressButton(page, /notices to mail/);
  await pressButton(page, /^Police notice/);
  await pressButton(page, "Add the address");
  await fillField(page, "Address", "100 Example Ave, Needles, CA 92363");
  await pressButton(page, "Save address");
  await pressButton(page, "Print 3");
  await downloadPdf(page, /^One-sided/);
  await pressButton(page, "Mark 3 as sent");
  await pressButton(page, "Mark 3 notices as sent");
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function authorizeRelease(
  page: Page,
  id: string,
  transporterName?: string,
) {
  await page.goto(`/assignments/${id}`);
  await pressButton(page, "Record authorization");
  await fillAuthorization(page, transporterName);
  await pressButton(page, "Save authorization");
}

async function returnProperty(page: Page) {
  await pressButton(page, "Return property");
  await drawSignature(page);
  await pressButton(page, "Save return");
}

async function completeHandover(
  page: Page,
  vinSuffix: string,
  driverName?: string,
) {
  await checkVehicle(page, vinSuffix);
  await checkPhotoId(page, driverName);
  await drawSignature(page);
  await downloadPdf(page, "Hand over and share receipt");
}

test("one vehicle goes to its debtor, and another to a transporter without its property", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const { manager, agent } = company;
  await saveCompanySettings(company);
  await createMainLot(company);
  const first = await createTruckAssignment(company);
  const second = await createStoredVehicle(company, SECOND_VEHICLE);
  await saveCaliforniaRule(company);
  const { page: agentPage, context } = await openPhone(agent);
  await context.setGeolocation(CALIFORNIA_POSITION);
  await towVehicle(agentPage, company, first.id);
  await checkInWithProperty(agentPage);

  const { page } = await openPhone(manager, "/lot");
  await mailNotices(page);
  await authorizeRelease(page, first.id);
  await pressButton(page, "Hand over");
  await returnProperty(page);
  await completeHandover(page, "C41877");
  await authorizeRelease(page, second.id, "Example Transport");
  await pressButton(page, "Hand over");
  await completeHandover(page, "004352", "Sam Okoro");
  await pressButton(page, "Done");
  await pressButton(page, /^Close/);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Close (assignment|order)/ })
    .click();
  await expect
    .poll(() => manager.getAssignment(second.id))
    .toMatchObject({ status: "Closed" });

  const { notice_events, ...firstRecords } = await manager.getAssignment(
    first.id,
  );
  expect(
    notice_events.filter(({ event_type }) => event_type === "sent"),
  ).toHaveLength(3);
  expect(firstRecords).toMatchObject({
    handovers: [
      { recipient_name: "Ana Delgado", confirmed_at: expect.any(String) },
    ],
    property_dispositions: [{ outcome: "returned" }],
    timeline_notes: [],
  });
  expect(await manager.getAssignment(second.id)).toMatchObject({
    handovers: [
      { recipient_name: "Sam Okoro", confirmed_at: expect.any(String) },
    ],
    property_dispositions: [],
    timeline_notes: [],
  });

  await shiftTime(manager.company_id, 40 * secondsInDay);
  const { page: laterPage } = await openPhone(manager, "/lot");
  await expect(
    laterPage.getByRole("radio", { name: "0 Stored" }),
  ).toBeVisible();
  await selectOption(laterPage, "1 Property");
  await pressButton(laterPage, /^2019 Honda/);
  await returnProperty(laterPage);
  await waitForText(laterPage, "To Devon Ashby");
  await waitUntilSynced(laterPage);
  await downloadPdf(laterPage, "Share the list with the debtor");
});
