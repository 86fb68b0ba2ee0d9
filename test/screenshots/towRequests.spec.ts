import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { buildCreation } from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";

async function createLocatedAssignment({ manager, agent }: TestCompany) {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations([
    buildCreation("attempts", {
      assignment_id: id,
      result: "asset_located",
      note: "Behind the tire shop",
      at: new Date().toISOString(),
      lat: 33.42,
      lng: -111.83,
    }),
  ]);
  return id;
}

async function requestTruck(page: Page) {
  await pressButton(page, "Send a truck");
  await fillField(page, "Note for the driver (optional)", "Needs a flatbed");
  await captureScreen(page, "truck-sheet");
  await page.getByRole("button", { name: "Ask the office" }).dblclick();
}

async function sendDriver(page: Page, screenName: string) {
  await pressButton(page, /^Truck needed/);
  await page.getByRole("radio", { name: /^Tess Rivera/ }).click();
  await captureScreen(page, screenName);
  await page.getByRole("button", { name: "Send Tess Rivera" }).dblclick();
}

test("a driver declines, is asked again, accepts and hooks", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const id = await createLocatedAssignment(company);
  const spotter = await openPhone(company.agent, `/assignments/${id}`);
  const { page: office } = await openPhone(company.manager);
  const { page: driver } = await openPhone(company.otherAgent);
  await pressButton(driver, "Start shift");
  await driver.getByRole("dialog").getByLabel("Start shift").click();
  await captureScreen(spotter.page, "truck-button", { allSizes: true });
  await spotter.goOffline();
  await requestTruck(spotter.page);
  await captureScreen(spotter.page, "truck-unsent");
  await spotter.goOnline();
  await office.getByText(/Nearest: Tess/).waitFor();
  await captureScreen(office, "truck-dispatch");

  await sendDriver(office, "truck-drivers");
  await expect(driver.getByLabel("Decline")).toBeEnabled();
  await captureScreen(driver, "truck-prompt", { allSizes: true });
  await pressButton(driver, "Decline");
  await pressButton(driver, "Decline tow");
  await sendDriver(office, "truck-declined");
  await pressButton(driver, "Accept and navigate");
  await spotter.page.getByText("Tess Rivera is coming").waitFor();
  await captureScreen(spotter.page, "truck-coming", { allSizes: true });
  await captureScreen(driver, "truck-accepted");

  await pressButton(driver, "On hook");
  await expect(spotter.page.getByText("Handed over")).toBeVisible();
  await captureScreen(spotter.page, "truck-handed-over");
});

test("a driver off shift does not answer, and a hold alerts both", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const id = await createLocatedAssignment(company);
  const { page: spotter } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  const { page: office } = await openPhone(company.manager);
  await requestTruck(spotter);
  await sendDriver(office, "truck-nobody-on-shift");
  await office.getByText("Sent to Tess Rivera").waitFor();
  await shiftTime(company.manager.company_id, 180);

  const { page: laterOffice } = await openPhone(company.manager);
  await pressButton(laterOffice, /^Tess Rivera hasn’t answered/);
  await captureScreen(laterOffice, "truck-unanswered", { allSizes: true });
  await spotter.goto("/");
  await spotter.getByRole("button", { name: /^The office asked/ }).waitFor();
  await captureScreen(spotter, "truck-home");
  const { page: driver } = await openPhone(company.otherAgent, "/profile");
  await company.manager.updateAssignment(id, { status: "OnHold" });

  for (const page of [spotter, driver])
    await expect(page.getByRole("alertdialog")).toContainText("on hold");
});
