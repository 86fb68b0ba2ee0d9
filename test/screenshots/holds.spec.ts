import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

test.beforeEach(({ company }) => saveCompanySettings(company));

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
  await createTowEvent(company, car.id, 2);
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

test("restricted assignment with an acknowledged alert", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent);
  await company.manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "bankruptcy",
  });
  await pressButton(page, "I understand");

  const { page: managerPage } = await openPhone(
    company.manager,
    `/assignments/${id}`,
  );

  await waitForText(managerPage, "saw the alert");
  await captureScreen(managerPage, "closed-restricted");
});

test("held assignment", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  await createTowEvent(company, id, 4);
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

  await page.goto(`/assignments/${id}`);
  await waitForText(page, "Release vehicle");
  await captureScreen(page, "hold-on-hook");
});
