import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import {
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

test("recovery with evidence missing", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { assignments } = await agent.pullChanges();
  const { id } = assignments.find(({ status }) => status === "Located")!;
  const { page } = await openPhone(agent, `/assignments/${id}/recover`);
  await expect(page.getByText(/left to do/)).toBeVisible();
  await captureScreen(page, "recover-missing", { allSizes: true });
  await pressButton(page, "Confirm recovery");
  await captureScreen(page, "recover-rejected", { height: 1100 });
});

test("recovery after a hook, then a hold", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id, vin } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations([
    ...buildRecoveryWithEvidence(id).evidence,
    buildCreation("tow_events", {
      assignment_id: id,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
      lat: 33.39871,
      lng: -111.78402,
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}/recover`);
  await fillField(page, "Storage destination", "Main lot, Broadway Rd");
  await expect(page.getByText("Evidence complete")).toBeVisible();
  await captureScreen(page, "recover-ready");
  await agent.pushOperations([
    buildCreation("vin_verifications", {
      assignment_id: id,
      method: "typed" as const,
      observed_vin: "004353",
      expected_vin: vin!,
      at: new Date().toISOString(),
    }),
  ]);
  await expect(page.getByText("Check the VIN again")).toBeVisible();
  await captureScreen(page, "recover-vin-mismatch");
  await manager.updateAssignment(id, { status: "OnHold" });
  await pressButton(page, "I understand");
  await captureScreen(page, "recover-on-hold");
});

test("second recovery, without location permission", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const previous = await manager.createAssignment({ agent_id: agent.id });
  const { evidence, recovery } = buildRecoveryWithEvidence(previous.id);
  recovery.payload.tow_reference = "Truck 4";
  await agent.pushOperations([...evidence, recovery]);
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    make: "Mercedes-Benz",
    model: "Sprinter 3500XD High Roof Extended",
    address:
      "12045 North Saguaro Boulevard, Building C, Fountain Hills, AZ 85268",
  });
  const { page, context } = await openPhone(agent);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto(`/assignments/${id}/recover`);
  await expect(page.getByRole("textbox", { name: "Location" })).toBeVisible();
  await captureScreen(page, "recover-suggestions", { height: 1150 });
});

test("recovery already recorded", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { assignments } = await agent.pullChanges();
  const { id } = assignments.find(({ status }) => status === "Recovered")!;
  const { page } = await openPhone(agent, `/assignments/${id}/recover`);
  await expect(page.getByText("Recovery recorded")).toBeVisible();
  await captureScreen(page, "recover-recorded");
});
