import type { Page } from "@playwright/test";

import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import {
  addDamage,
  drawSignature,
  fillReportBasics,
} from "@/test/e2e/support/recoveryActions";

const CASE_NUMBER = "27-01142";

async function createAssignment(page: Page, agentName: string) {
  await page.getByRole("button", { name: /^New/ }).first().click();
  await fillField(page, "Case number", CASE_NUMBER);
  await fillField(page, "Client name", "Example Auto Finance");
  await fillField(page, "Debtor name", "Ana Delgado");
  await fillField(page, "Address", "418 Alder Court, Mesa, AZ 85204");
  await fillField(page, "Make", "Ford");
  await fillField(page, "Model", "F-150");
  await page.getByRole("button", { name: /^Assigned agent/ }).click();
  await page.getByRole("radio", { name: agentName }).click();
  await pressButton(page, "Save");
  await expect(page).not.toHaveURL(/new/);
}

async function openAssignment(page: Page) {
  await page.getByRole("button", { name: CASE_NUMBER }).click();
}

async function logLocatedAttempt(page: Page) {
  await pressButton(page, "Log Attempt");
  await page.getByRole("radio", { name: "Asset located" }).click();
  await pressButton(page, "Save attempt");
}

async function takePhotos(page: Page) {
  await pressButton(page, "Add Photos");
  for (const caption of ["Front", "Rear", "Left side", "Right side"]) {
    await pressShutter(page);
    await page.getByLabel(`${caption}, taken`).waitFor();
  }
  await pressButton(page, "Done");
}

async function submitSignedReport(page: Page) {
  await pressButton(page, "Condition Report");
  await fillReportBasics(page);
  await pressButton(page, "Next: Damage");
  await addDamage(page, "Rear bumper", "Moderate", "Dent by the hitch");
  await pressButton(page, "Next: Property");
  await selectOption(page, "No");
  await pressButton(page, "Next: Review");
  await pressButton(page, "Add a signature (optional)");
  await drawSignature(page);
  await pressButton(page, "Save");
  await pressButton(page, "Submit report");
  await pressButton(page, "Submit");
}

async function markRecovered(page: Page) {
  await pressButton(page, "Mark Recovered");
  await fillField(page, "Storage destination", "Main lot");
  await page.getByText("GPS", { exact: true }).waitFor();
  await pressButton(page, "Confirm recovery");
  await page.getByRole("button", { name: "Notify police" }).waitFor();
}

test("a recovery made offline survives a restart and reaches the manager", async ({
  company: { manager, agent },
  openPhone,
}) => {
  test.slow();
  const { page: managerPage } = await openPhone(manager, "/assignments");
  await createAssignment(managerPage, agent.display_name);
  await managerPage.goto("/assignments");
  await openAssignment(managerPage);
  const { page, goOffline, goOnline } = await openPhone(agent, "/assignments");
  await openAssignment(page);

  await goOffline();
  await logLocatedAttempt(page);
  await takePhotos(page);
  await submitSignedReport(page);
  await markRecovered(page);
  await page.reload();
  await expect(
    page.getByRole("button", { name: /Offline · \d+ pending/ }),
  ).toBeVisible();
  await expect(
    page.getByText("Main lot", { exact: true }).first(),
  ).toBeVisible();
  expect((await manager.pullChanges()).assignments).toMatchObject([
    { status: "Open", photos: [] },
  ]);

  await goOnline();
  await waitUntilSynced(page);

  await pressButton(managerPage, "Condition at recovery");
  await expect(managerPage.getByText("Dent by the hitch")).toBeVisible();
  const { assignments } = await manager.pullChanges();
  expect(assignments).toMatchObject([
    {
      status: "Recovered",
      attempts: [{ result: "asset_located" }],
      photos: [...Array(4).fill("asset"), "signature"].map((photo_type) => ({
        photo_type,
        upload_state: "done",
      })),
      condition_reports: [
        { state: "submitted", odometer: 84_210, fuel_pct: 75 },
      ],
      signatures: [{ signer_name: agent.display_name }],
      recovery: { storage_destination: "Main lot" },
    },
  ]);
});
