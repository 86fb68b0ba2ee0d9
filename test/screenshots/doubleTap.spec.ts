import type { Page } from "@playwright/test";

import { expect, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { fillReportBasics } from "@/test/e2e/support/recoveryActions";
import { createRunList } from "@/test/e2e/support/runLists";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

/** The second click follows once the button `nextName` is under the pointer. */
async function doubleTapButton(page: Page, name: string, nextName: string) {
  const button = page.getByRole("button", { name, exact: true });
  const nextButton = page.getByRole("button", { name: nextName, exact: true });
  const { width, height } = (await button.boundingBox())!;
  await button.click({ position: { x: width - 30, y: height / 2 } });
  await expect(nextButton.and(page.locator(":hover"))).toBeEnabled();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test.beforeEach(({ company }) => saveCompanySettings(company));

test("a double tap on I understand hooks no other vehicle", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  const other = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}`);
  await manager.updateAssignment(other.id, { status: "OnHold" });

  await doubleTapButton(page, "I understand", "On hook");

  await pressButton(page, "Confirm order");
  await waitForText(page, "Order is active");
  expect((await manager.getAssignment(id)).tow_events).toEqual([]);
});

test("a double tap on Check VIN keeps the mismatch warning", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/vin`);
  await fillField(page, "VIN on the vehicle", "KFC41S77");

  await doubleTapButton(page, "Check VIN", "Check again");

  await waitForText(page, "Check again");
});

test("a double tap on Save notification starts no recovery", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  await createTowEvent(company, id, 18);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await pressButton(page, "Notify police");
  await fillField(page, "Agency", "Mesa Police Department");

  await doubleTapButton(page, "Save notification", "Mark Recovered");

  await pressButton(page, "Release vehicle");
  await expect(page).toHaveURL(`/assignments/${id}`);
});

test("a double tap on Next skips no step of a report", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/report`);
  await fillReportBasics(page);

  await doubleTapButton(page, "Next: Damage", "Next: Property");

  await waitForText(page, "Tap the damaged area");
});

test("a double tap that adds stops opens no stop", async ({
  company,
  openPhone,
}) => {
  const { url } = await createRunList(company, [{}]);
  await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, url);
  await pressButton(page, "Add stops");
  await page.getByRole("checkbox", { name: /F-150/ }).click();

  await doubleTapButton(page, "Add 1 stop", "Go to next stop");

  await pressButton(page, "List options");
  await expect(page).toHaveURL(url);
});
