import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import {
  waitForText,
  waitUntilToastHidden,
} from "@/test/e2e/support/pageWaits";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import { buildCreation } from "@/test/support/operationInputs";

test.beforeEach(({ company }) => saveCompanySettings(company));

test("confirmation, tow and release", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await waitForText(page, "Confirm order");
  await captureScreen(page, "confirmation-needed", { allSizes: true });

  await pressButton(page, "Confirm order");
  await waitUntilToastHidden(page);
  await captureScreen(page, "confirmation-valid");

  await pressButton(page, "On hook");
  await waitUntilToastHidden(page);
  await captureScreen(page, "tow-hooked", { allSizes: true });

  await pressButton(page, "Release vehicle");
  await pressButton(page, "Record release");
  await waitForText(page, "Choose a reason");
  await captureScreen(page, "tow-release", { allSizes: true });
});

test("offline tow", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, goOffline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await waitForText(page, "Not confirmed");
  await captureScreen(page, "confirmation-offline", { allSizes: true });

  await pressButton(page, "Confirm order");
  await waitUntilToastHidden(page);
  await captureScreen(page, "confirmation-failed");

  await pressButton(page, "On hook");
  await waitForText(page, "Hook without confirmation");
  await captureScreen(page, "tow-unconfirmed", { allSizes: true });
});

test("hold after a confirmation, without signal", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await pressButton(page, "Confirm order");
  await waitUntilToastHidden(page);
  await goOffline();
  await manager.updateAssignment(id, { status: "OnHold" });
  await waitForText(page, "Can’t check for a new hold");
  await captureScreen(page, "confirmation-stale");

  await pressButton(page, "On hook");
  await pressButton(page, "Hook without confirmation");
  await goOnline();

  await expect
    .poll(async () => (await manager.getAssignment(id)).tow_events)
    .toMatchObject([{ confirmation_id: null }]);
});

test("hanging server after a confirmation", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await pressButton(page, "Confirm order");
  await waitForText(page, "Order is active");

  await page.route(/\/(sync|confirmations)/, () => {});
  await page.getByRole("button", { name: "Sync status: Connecting" }).waitFor();
  await expect(page.getByText("Order is active")).toBeHidden();
  await captureScreen(page, "confirmation-hanging", { allSizes: true });

  await pressButton(page, "On hook");
  await waitForText(page, "Hook without confirmation");
});

test("tow after a confirmation by phone", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, goOffline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await pressButton(page, "Confirm order");
  await pressButton(page, "Confirm by phone");
  await fillField(page, "Who confirmed by phone?", "Dana");
  await captureScreen(page, "confirmation-by-phone");
  await pressButton(page, "Save confirmation");
  await waitUntilToastHidden(page);

  await pressButton(page, "On hook");
  await expect(page.getByLabel("Hook without calling again")).toBeEnabled();
  await captureScreen(page, "tow-after-call", { allSizes: true });
});

test("rejected confirmation", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, goOffline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await waitUntilSynced(page);
  await goOffline();
  await page.route("**/confirmations", (route) => route.continue());
  await waitForText(page, "Not confirmed");
  await company.manager.updateAssignment(id, { agent_id: null });

  await pressButton(page, "On hook");
  await waitUntilToastHidden(page);
  await captureScreen(page, "confirmation-rejected");
});

test("tow after a VIN mismatch", async ({ company, openPhone }) => {
  const { id, vin } = await createTruckAssignment(company);
  await company.agent.pushOperations([
    buildCreation("vin_verifications", {
      assignment_id: id,
      method: "typed" as const,
      observed_vin: "C41S77",
      expected_vin: vin!,
      at: new Date().toISOString(),
    }),
  ]);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await waitForText(page, "VIN does not match");
  await captureScreen(page, "tow-vin-mismatch");

  await pressButton(page, "On hook");
  await captureScreen(page, "tow-vin-mismatch-prompt");
});
