import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import type { TestCompany } from "@/test/support/realServer/testCompany";

async function createSharedVinAssignments(company: TestCompany) {
  await saveCompanySettings(company);
  return {
    source: await createTruckAssignment(company, { agent_id: null }),
    sibling: await createTruckAssignment(company, {
      case_number: "TM-5520",
      client_name: "Tri-Mesa Finance",
    }),
  };
}

test("a bankruptcy placed offline holds the other client's order until it is cleared", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { source, sibling } = await createSharedVinAssignments(company);
  const { page, goOffline, goOnline } = await openPhone(
    manager,
    `/assignments/${source.id}`,
  );
  const { page: agentPage } = await openPhone(
    agent,
    `/assignments/${sibling.id}`,
  );

  await pressButton(page, "Put on hold");
  await selectOption(page, "Bankruptcy");
  await fillField(page, "Note for the agent", "Chapter 13, filed today");
  await captureScreen(page, "restriction-sheet", { allSizes: true });
  await goOffline();
  await page.getByRole("button", { name: "Put on hold" }).last().click();
  await expect(
    page.getByRole("button", { name: "Clear restriction" }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Release hold" })).toHaveCount(
    0,
  );
  await goOnline();

  await pressButton(agentPage, "I understand");
  await expect(
    agentPage.getByText("Bankruptcy restriction", { exact: true }),
  ).toBeVisible();
  await expect(agentPage.getByText(/Chapter 13|27-01142/)).toHaveCount(0);
  await captureScreen(agentPage, "restriction-agent");
  await captureScreen(page, "restriction-manager", { allSizes: true });

  await pressButton(page, "Clear restriction");
  await pressButton(page, "Record and clear");
  await expect(page.getByText("Say who or what allows this")).toBeVisible();
  await captureScreen(page, "restriction-clearance");
  await fillField(page, "Authority", "Relief from stay, docket 41");
  await pressButton(page, "Record and clear");

  await expect(
    page.getByRole("button", { name: "Release hold" }),
  ).toBeEnabled();
  expect(await manager.getAssignment(sibling.id)).toMatchObject({
    status: "OnHold",
    assignment_restrictions: [{ authority: "Relief from stay, docket 41" }],
  });
});

test("a close offers to hold the order that shares its VIN", async ({
  company,
  openPhone,
}) => {
  const { manager } = company;
  const { source, sibling } = await createSharedVinAssignments(company);
  const { page } = await openPhone(manager, `/assignments/${source.id}`);

  await pressButton(page, "Close");
  await selectOption(page, "Paid");
  await page.getByRole("checkbox", { name: /^TM-5520/ }).click();
  await captureScreen(page, "shared-vin-close");
  await pressButton(page, "Close assignment");

  await expect
    .poll(async () => (await manager.getAssignment(sibling.id)).status)
    .toBe("OnHold");
  await waitUntilSynced(page);
  await manager.updateAssignment(sibling.id, { status: "Open" });
  await expect(page.getByText("1 active order has the same VIN")).toBeVisible();
  await captureScreen(page, "shared-vin-banner");
});

test("an order whose VIN was a typo is cleared alone", async ({
  company,
  openPhone,
}) => {
  const { manager } = company;
  const { source, sibling } = await createSharedVinAssignments(company);
  await manager.updateAssignment(source.id, {
    status: "Closed",
    close_reason: "bankruptcy",
  });
  const { page } = await openPhone(manager, `/assignments/${sibling.id}`);

  await pressButton(page, "Edit");
  const vinWarning = page.getByText(/This VIN has a legal restriction/);
  await vinWarning.scrollIntoViewIfNeeded();
  await captureScreen(page, "assignment-form-client");
  await fillField(page, "VIN", "1HGCM82633A004352");
  await pressButton(page, "Save");
  await pressButton(page, "Clear restriction");
  await expect(page.getByText("Clears this order only")).toBeVisible();
  await fillField(page, "Authority", "The client confirmed the typo");
  await pressButton(page, "Record and clear");

  await expect
    .poll(() => manager.getAssignment(sibling.id))
    .toMatchObject({ assignment_restrictions: [{ cleared_by: manager.id }] });
  expect(await manager.getAssignment(source.id)).toMatchObject({
    assignment_restrictions: [{ cleared_at: null }],
  });
});
