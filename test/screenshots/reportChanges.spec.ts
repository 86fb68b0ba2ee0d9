import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { addDamage, drawSignature } from "@/test/e2e/support/recoveryActions";
import {
  buildRecoveryWithEvidence,
  buildReportCreation,
} from "@/test/support/operationInputs";

test("a change after signing removes the signature", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations([
    buildReportCreation(id, { state: "draft", odometer: 84_210, fuel_pct: 25 }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}/report`);
  for (const step of ["Damage", "Property", "Review"])
    await pressButton(page, `Next: ${step}`);
  await pressButton(page, "Add a signature (optional)");
  await selectOption(page, "Debtor");
  await drawSignature(page);
  await pressButton(page, "Save");
  await pressButton(page, /, Debtor · /);
  await captureScreen(page, "signature-removable");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Edit damage");
  await addDamage(page, "Hood", "Severe", "Crushed");
  await captureScreen(page, "report-signed", { allSizes: true });
  await pressButton(page, "Next: Property");
  await captureScreen(page, "report-signed-change");
  await pressButton(page, "Remove signatures");
  await pressButton(page, "Next: Review");
  await pressButton(page, "Submit report");
  await pressButton(page, "Submit");

  const office = await openPhone(manager, `/assignments/${id}`);
  await office.page.getByText("Condition report submitted").waitFor();
  await expect(office.page.getByText(/Not on any report/)).toBeVisible();
});

test("a correction keeps the damage and property, and replaces the report", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  const report = evidence.find(({ table }) => table === "condition_reports")!;
  Object.assign(report.payload, {
    odometer: 84_210,
    personal_property: true,
    property_list: "Child seat",
    damage_items: [
      { id: crypto.randomUUID(), area: "Hood", severity: "moderate" },
    ],
  });
  await agent.pushOperations([...evidence, recovery]);
  const { page } = await openPhone(agent, `/assignments/${id}/report`);

  await pressButton(page, "Correct this report");
  await fillField(page, "Odometer", "48,210");
  for (const step of ["Damage", "Property", "Review"])
    await pressButton(page, `Next: ${step}`);
  await pressButton(page, "Submit report");
  await pressButton(page, "Submit");

  const { page: officePage } = await openPhone(manager, `/assignments/${id}`);
  await officePage.getByText("Corrected since").waitFor();
  await captureScreen(officePage, "report-corrected", { height: 2300 });
  await pressButton(officePage, /^Replaced · 84,210 mi/);
  await captureScreen(officePage, "report-replaced");
  await pressButton(officePage, "Open the current report");
  for (const text of ["48,210 mi", "Hood", "Child seat"])
    await expect(officePage.getByText(text, { exact: true })).toBeVisible();
});

test("a boat's hours and Can’t read reach a second phone", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    asset_type: "boat",
  });
  const path = `/assignments/${id}/report`;
  const unreadableLabel = "Can’t read the fuel level";
  const { page } = await openPhone(agent, path);
  await fillField(page, "Hour meter", "412");
  await page.getByLabel(unreadableLabel).click();
  await pressButton(page, "Close");
  await waitUntilSynced(page);

  const { page: secondPage } = await openPhone(agent, path);

  await expect(
    secondPage.getByRole("textbox", { name: "Hour meter" }),
  ).toHaveValue("412");
  await expect(secondPage.getByLabel(unreadableLabel)).toBeChecked();
  await captureScreen(secondPage, "report-hour-meter", { allSizes: true });
});
