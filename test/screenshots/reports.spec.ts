import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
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
import { buildReportCreation } from "@/test/support/operationInputs";

test("report steps and signature", async ({
  company: { manager, agent },
  openPhone,
}) => {
  test.slow();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}/report`);
  await expect(page.getByText("Not set")).toBeVisible();
  await captureScreen(page, "report-basics-empty");
  await pressButton(page, "Next: Damage");
  await captureScreen(page, "report-basics-errors");
  await fillReportBasics(page);
  await captureScreen(page, "report-basics", { allSizes: true });

  await pressButton(page, "Next: Damage");
  await addDamage(page, "Left front fender", "Severe", "Crushed, lamp cracked");
  await addDamage(page, "Rear bumper", "Moderate", "Dent by the hitch");
  await addDamage(page, "Windshield", "Minor", "Stone chip");
  await captureScreen(page, "report-damage", { allSizes: true });
  await pressButton(page, "Rear bumper, Moderate damage");
  await captureScreen(page, "report-damage-sheet", { allSizes: true });
  await pressButton(page, "Dismiss");
  await pressButton(page, "Add other damage");
  await captureScreen(page, "report-damage-other");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Next: Property");
  await selectOption(page, "Yes");
  await fillField(page, "What you found", "Child seat\nRed toolbox");
  await captureScreen(page, "report-property");
  await pressButton(page, "Next: Review");

  await pressButton(page, "Add a signature (optional)");
  await pressButton(page, "Save");
  await captureScreen(page, "signature-empty");
  await drawSignature(page);
  await captureScreen(page, "signature", { allSizes: true });
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Submit report" }).waitFor();
  await page.getByRole("status").waitFor({ state: "hidden" });
  await captureScreen(page, "report-review", { height: 1100, allSizes: true });
  await pressButton(page, "Submit report");
  await captureScreen(page, "report-submit");
});

test("damage on a truck", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    asset_type: "truck",
    year: 2019,
    make: "Ford",
    model: "F-150",
  });
  await agent.pushOperations([
    buildReportCreation(id, {
      state: "draft",
      odometer: 84_210,
      fuel_pct: 25,
      damage_items: ["Trunk or bed", "Trunk or bed", "Right front door"].map(
        (area) => ({ id: crypto.randomUUID(), area, severity: "moderate" }),
      ),
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}/report`);
  await pressButton(page, "Next: Damage");
  await expect(page.getByText("Tap the damaged area")).toBeVisible();
  await captureScreen(page, "report-damage-truck", { allSizes: true });
});

test("report on a held boat", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    asset_type: "boat",
  });
  await agent.pushOperations([
    buildReportCreation(id, {
      state: "draft",
      odometer: 0,
      fuel_pct: 25,
      damage_items: [
        {
          id: crypto.randomUUID(),
          area: "Port side",
          severity: "moderate",
          note: "Gouge through the gelcoat from the forward cleat to the fuel filler, with an older repair beneath it",
        },
      ],
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}/report`);
  await pressButton(page, "Next: Damage");
  await manager.updateAssignment(id, { status: "OnHold" });
  await pressButton(page, "I understand");
  await expect(page.getByText("On hold. Do not recover")).toBeVisible();
  await captureScreen(page, "report-boat-on-hold");
});

test("submitted report", async ({ seededCompany: { agent }, openPhone }) => {
  const { assignments } = await agent.pullChanges();
  const report = assignments
    .flatMap(({ condition_reports }) => condition_reports)
    .find(
      ({ state, damage_items, signature_ids }) =>
        state === "submitted" &&
        damage_items.length > 0 &&
        signature_ids.length > 0,
    )!;
  const { page } = await openPhone(
    agent,
    `/assignments/${report.assignment_id}/report?reportId=${report.id}`,
  );
  await expect(page.getByText("Submitted")).toBeVisible();
  await captureScreen(page, "report-submitted", { height: 1100 });
  await page
    .getByRole("button", { name: /, (Agent|Debtor|Tow driver|Storage lot) · / })
    .first()
    .click();
  await captureScreen(page, "signature-enlarged");
});

test("deleted report", async ({ company: { manager, agent }, openPhone }) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(
    agent,
    `/assignments/${id}/report?reportId=${crypto.randomUUID()}`,
  );
  await expect(page.getByText("Not found")).toBeVisible();
  await captureScreen(page, "report-not-found");
});
