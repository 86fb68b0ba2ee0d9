import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import {
  expect,
  submitSignIn,
  test,
  waitUntilSynced,
} from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import {
  createBackup,
  restoreBackup,
} from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";

test.beforeEach(({ company }) => saveCompanySettings(company));

async function placeHold(page: Page) {
  await pressButton(page, "Put on hold");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Put on hold" })
    .click();
  await waitForText(page, "put on hold");
  await waitUntilSynced(page);
}

test("a release queued before a restore leaves the newer hold", async ({
  company,
  openPhone,
}) => {
  const { manager, otherAgent: otherManager } = company;
  await manager.api.put(`/team/${otherManager.id}/role`, { role: "manager" });
  const { id } = await createTruckAssignment(company);
  const backup = await createBackup(manager.company_id);
  const { page, goOffline, goOnline } = await openPhone(
    manager,
    `/assignments/${id}`,
  );
  await placeHold(page);
  await goOffline();
  await pressButton(page, "Release hold");
  await waitForText(page, "Release this hold?");
  await pressButton(page, "Release hold");

  await restoreBackup(backup);
  const { page: otherPage } = await openPhone(
    otherManager,
    `/assignments/${id}`,
  );
  await placeHold(otherPage);
  await goOnline();
  await submitSignIn(page, manager);

  await waitForText(page, "27-01142 not changed");
  await page.goto("/sync-queue");
  await waitForText(page, "Hold release");
  await captureScreen(page, "restore-release-conflict");
  const reader = await signInUser(company.server, manager);
  expect((await reader.getAssignment(id)).status).toBe("OnHold");
});

test("a restore gets back holds and a recovery, and is reviewed", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const { manager, agent, otherAgent } = company;
  const createOrder = (case_number: string, make: string, model: string) =>
    createTruckAssignment(company, { case_number, make, model, vin: null });
  const recovered = await createTruckAssignment(company);
  const held = await createOrder("27-01127", "Jeep", "Wrangler");
  const closed = await createOrder("27-01101", "Kia", "Soul");
  const reassigned = await createOrder("27-01133", "Ram", "1500");
  const open = await createOrder("27-01150", "Honda", "Accord");
  await agent.pushOperations(
    buildRecoveryWithEvidence(recovered.id, 3).evidence,
  );
  const backup = await createBackup(manager.company_id);

  const imported = await createOrder(
    "27-01161",
    "Mercedes-Benz",
    "Sprinter 2500 High Roof",
  );
  await createOrder("27-01162", "Toyota", "Tacoma");
  await manager.updateAssignment(closed.id, {
    status: "Closed",
    close_reason: "paid",
    agent_id: null,
  });
  await manager.updateAssignment(reassigned.id, { agent_id: otherAgent.id });
  await manager.api.post(`/team/${otherAgent.id}/deactivate`, {});
  const { page } = await openPhone(
    agent,
    `/assignments/${imported.id}/attempt`,
  );
  await pressButton(page, "I understand");
  await page.getByRole("radio", { name: "Asset located" }).click();
  await pressButton(page, "Save attempt");
  await waitForText(page, "Attempt saved");
  await page.goto(`/assignments/${recovered.id}`);
  await pressButton(page, "Add Photos");
  await pressShutter(page);
  await page.getByLabel("Front, taken").waitFor();
  await pressButton(page, "Done");
  await pressButton(page, "Mark Recovered");
  await fillField(page, "Storage destination", "Main lot");
  await page.getByText("GPS", { exact: true }).waitFor();
  await pressButton(page, "Confirm recovery");
  await page.getByRole("button", { name: "Notify police" }).waitFor();
  await waitUntilSynced(page);
  const { page: managerPage } = await openPhone(
    manager,
    `/assignments/${held.id}`,
  );
  await placeHold(managerPage);
  await pressButton(page, "I understand");

  await restoreBackup(backup, { isMediaLost: true });
  await submitSignIn(managerPage, manager);
  await waitUntilSynced(managerPage);
  await managerPage.goto("/");
  await waitForText(managerPage, "Server restored");
  await captureScreen(managerPage, "restore-dispatch", { allSizes: true });
  await pressButton(managerPage, "Review the restore");
  await waitForText(managerPage, "Waiting for 1 phone");
  await captureScreen(managerPage, "restore-review", {
    allSizes: true,
    height: 2150,
  });

  await submitSignIn(page, agent);
  await pressButton(page, "I understand");
  await expect(managerPage.getByText("1 missing recovery")).toBeHidden();
  await page.goto("/sync-queue");
  await waitForText(page, "restored from a backup");
  await captureScreen(page, "restore-waiting-work");
  await page.goto(`/assignments/${open.id}`);
  await pressButton(page, "Confirm order");
  await waitForText(page, "Call the office");
  await captureScreen(page, "restore-call-office");

  await managerPage.getByRole("button", { name: "Add all back" }).dblclick();
  await pressButton(managerPage, "Reassign as before");
  await pressButton(managerPage, "Finish review");
  await pressButton(managerPage, "Finish");
  await waitForText(managerPage, "Nothing to review");
  await captureScreen(managerPage, "restore-reviewed");
  await pressButton(page, "I understand");
  await waitForText(page, "Still active?");
  await pressButton(page, "Confirm order");
  await waitForText(page, "Order is active");
  await waitUntilSynced(page);

  const reader = await signInUser(company.server, manager);
  const [truck, ...others] = await Promise.all(
    [recovered, held, closed, imported].map(({ id }) =>
      reader.getAssignment(id),
    ),
  );
  expect(truck!.status).toBe("Recovered");
  expect(truck!.photos.at(-1)).toMatchObject({ upload_state: "done" });
  expect(others.map(({ status }) => status)).toEqual([
    "OnHold",
    "OnHold",
    "Located",
  ]);
});
