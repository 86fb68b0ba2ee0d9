import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import {
  buildAssignmentDeletion,
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import {
  createCompany,
  getMessages,
  rejectMessages,
  shiftTime,
} from "@/test/support/realServer/devClient";
import { signInCompany } from "@/test/support/realServer/testCompany";

test.beforeEach(({ company }) => saveCompanySettings(company));

async function hookUnconfirmed(page: Page) {
  await pressButton(page, "On hook");
  await pressButton(page, "Hook without confirmation");
  await waitForText(page, "On hook at");
}

async function markRecovered(page: Page) {
  await pressButton(page, "Mark Recovered");
  await fillField(page, "Storage destination", "Main lot, Broadway Rd");
  await pressButton(page, "Confirm recovery");
  await waitForText(page, "Taken at");
}

async function releaseVehicle(page: Page) {
  await pressButton(page, "Release vehicle");
  await selectOption(page, "Hold or canceled");
  await pressButton(page, "Record release");
}

test("a release ends the recovery that a hold rejected", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  await agent.pushOperations(buildRecoveryWithEvidence(id).evidence);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await manager.updateAssignment(id, { status: "OnHold" });
  await hookUnconfirmed(page);
  await markRecovered(page);
  await captureScreen(page, "custody-recovered");
  await goOnline();
  await pressButton(page, "I understand");
  await pressButton(page, "Got it");

  await releaseVehicle(page);
  await waitUntilSynced(page);
  await manager.updateAssignment(id, { status: "Open" });

  await waitForText(page, "Tap On hook again");
  await captureScreen(page, "custody-released");
  expect((await manager.getAssignment(id)).recovery).toBeNull();
});

test("a hook restores its deleted order with a hold in nobody's name", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await manager.pushOperations([buildAssignmentDeletion(id)]);
  await hookUnconfirmed(page);

  await goOnline();

  const office = await openPhone(manager, `/assignments/${id}`);
  await waitForText(office.page, "Put on hold automatically");
  await captureScreen(office.page, "custody-restored", { height: 1800 });
});

test("a vehicle recovered offline is released offline", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  await agent.pushOperations(buildRecoveryWithEvidence(id).evidence);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await manager.updateAssignment(id, { status: "OnHold" });
  await markRecovered(page);

  await releaseVehicle(page);
  await waitForText(page, "Vehicle released at");
  await goOnline();
  await pressButton(page, "I understand");

  await waitUntilSynced(page);
  expect(await manager.getAssignment(id)).toMatchObject({
    recovery: null,
    tow_events: [{ is_implied: true }, { event_type: "released" }],
  });
});

test("a hold just after a recovery alerts its author and is flagged", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  await company.agent.pushOperations(buildRecoveryWithEvidence(id).evidence);
  await createTowEvent(company, id, 4);
  const office = await openPhone(company.manager, `/assignments/${id}`);
  const { page } = await openPhone(company.agent, `/assignments/${id}`);
  await office.goOffline();
  await markRecovered(page);
  await waitUntilSynced(page);

  await pressButton(office.page, "Put on hold");
  await pressButton(office.page, "Hold anyway");
  await office.goOnline();

  await waitForText(page, "You have this vehicle");
  await captureScreen(page, "custody-hold-alert");
  await pressButton(page, "I understand");
  await releaseVehicle(page);
  await waitForText(office.page, "Stopped too late");
  await waitForText(office.page, "Marked recovered, but also released");
  await captureScreen(office.page, "custody-released-recovery", {
    height: 1400,
  });
});

test("a hold alerts another manager who has the vehicle", async ({
  openPhone,
}) => {
  const { users } = await createCompany({
    users: [{ role: "manager" }, { role: "manager" }, { role: "agent" }],
  });
  const { manager } = await signInCompany(users);
  const { id } = await manager.createAssignment();
  const { page } = await openPhone(users[1]!, `/assignments/${id}`);
  await pressButton(page, "On hook");
  await waitForText(page, "On hook at");
  await waitUntilSynced(page);

  await manager.updateAssignment(id, { status: "OnHold" });

  await waitForText(page, "You have it on hook");
});

test("a hook whose confirmation was discarded is stored, and flagged for a released hold", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await goOffline();
  await manager.updateAssignment(id, { status: "OnHold" });
  await pressButton(page, "On hook");
  await fillField(page, "Who confirmed by phone?", "Dana");
  await pressButton(page, "Confirm and hook");
  await waitForText(page, "On hook at");
  await pressButton(page, /^Sync status/);
  await pressButton(page, /^Discard.*Phone confirmation/);
  await pressButton(page, "Discard");
  await expect(page.getByText("Phone confirmation")).toHaveCount(0);
  await manager.updateAssignment(id, { status: "Open" });

  await goOnline();

  const office = await openPhone(manager, `/assignments/${id}`);
  await waitForText(office.page, "Reported on hook after a hold");
  await waitForText(office.page, "Order not confirmed");
  await captureScreen(office.page, "custody-late-hook", { height: 2000 });
});

test("a former agent records the police call and the release", async ({
  company,
  openPhone,
}) => {
  const { manager, agent, otherAgent } = company;
  const { id } = await createTruckAssignment(company);
  await createTowEvent(company, id, 4);
  const { page } = await openPhone(agent, "/assignments");
  await manager.updateAssignment(id, { agent_id: otherAgent.id });
  await pressButton(page, "I understand");
  await captureScreen(page, "custody-former-agent-list");
  await pressButton(page, /27-01142, Not yours/);
  await waitForText(page, "No longer yours");
  await captureScreen(page, "custody-former-agent", { allSizes: true });

  await pressButton(page, "Notify police");
  await fillField(page, "Agency", "Mesa Police");
  await pressButton(page, "Save notification");
  await releaseVehicle(page);

  await waitForText(page, "Not found");
  expect(await manager.getAssignment(id)).toMatchObject({
    police_notifications: [{ position: 2 }],
    tow_events: [{ position: 1 }, { position: 3, event_type: "released" }],
  });
});

test("a police call cannot be dated before the hook", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  await createTowEvent(company, id, 4);
  const { page } = await openPhone(
    company.manager,
    `/assignments/${id}/police`,
  );
  await fillField(page, "Agency", "Mesa Police");
  await pressButton(page, /^Notified at/);
  await page.getByLabel("Selected date").fill("2020-01-08T10:00");
  await pressButton(page, "Done");

  await pressButton(page, "Save notification");

  await waitForText(page, "Choose a time after the vehicle was taken");
  await captureScreen(page, "custody-police-too-early");
});

test("a VIN mismatch and a VIN change are flagged", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id, vin } = await createTruckAssignment(company);
  await agent.pushOperations([
    buildCreation("vin_verifications", {
      assignment_id: id,
      method: "typed" as const,
      observed_vin: "C41S77",
      expected_vin: vin!,
      at: new Date().toISOString(),
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}`);
  const office = await openPhone(manager, `/assignments/${id}`);

  await pressButton(page, "On hook");
  await pressButton(page, "Hook anyway");
  await waitForText(office.page, "Taken although the VIN didn’t match");
  await manager.updateAssignment(id, { vin: "1HGCM82633A004352" });

  await waitForText(page, "changed this order’s VIN");
  await captureScreen(page, "custody-vin-alert");
  await waitForText(office.page, "the wrong vehicle may have been taken");
  await captureScreen(office.page, "custody-vin-flags");
});

test("a released hold leaves no count, and its text is followed by another", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const listTexts = async () =>
    (await getMessages(agent.phone)).map(({ body }) => body.split("\n", 2));
  const vehicleLine = "27-01142, 2019 Ford F-150, plate CKT 4821";
  const released = await createTruckAssignment(company, {
    case_number: "27-01101",
  });
  const { id } = await createTruckAssignment(company);
  await manager.updateAssignment(released.id, { status: "OnHold" });
  await manager.updateAssignment(released.id, { status: "Open" });
  await manager.updateAssignment(id, { status: "OnHold" });
  await shiftTime(manager.company_id, 30);
  const { page } = await openPhone(manager);
  await waitForText(page, "1 hold not acknowledged");
  await expect.poll(listTexts).toHaveLength(1);

  await manager.updateAssignment(id, { status: "Open" });

  await expect(page.getByText("not acknowledged")).toHaveCount(0);
  await expect.poll(listTexts).toEqual([
    ["Hookline: DO NOT RECOVER", `${vehicleLine} (on hold)`],
    ["Hookline: no longer stopped", vehicleLine],
  ]);
});

test("managers see that a hold text failed", async ({ company, openPhone }) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  await rejectMessages(agent.phone);

  await manager.updateAssignment(id, { status: "OnHold" });
  await shiftTime(manager.company_id, 30);

  const { page } = await openPhone(manager, `/assignments/${id}`);
  await waitForText(page, "Text failed");
  await captureScreen(page, "custody-text-failed");
});
