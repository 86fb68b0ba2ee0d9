import { captureScreen } from "@/test/e2e/support/captureScreen";
import { test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import {
  waitForText,
  waitUntilToastHidden,
} from "@/test/e2e/support/pageWaits";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

test.beforeEach(({ company }) => saveCompanySettings(company));

test("police notification", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const path = `/assignments/${id}/police`;
  const { page } = await openPhone(company.agent, path);
  await waitForText(page, "Nothing to report yet");
  await captureScreen(page, "police-empty");

  await createTowEvent(company, id, 18);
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
  await createTowEvent(company, id, 72);
  const { page } = await openPhone(company.agent, `/assignments/${id}/police`);
  await waitForText(page, "overdue");
  await captureScreen(page, "police-overdue");
});
