import type { Page } from "@playwright/test";

import { CONFLICT_MESSAGE } from "@/lib/timeline/describeNote";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import {
  createTowEvent,
  createTruckAssignment,
} from "@/test/e2e/support/towRecords";
import {
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

async function editNotes(page: Page, text: string) {
  await pressButton(page, "Edit notes");
  await fillField(page, "Notes", text);
  await pressButton(page, "Save notes");
}

test("a hold overtakes a queue in backoff, and replaces a release without an answer", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { id } = await createTruckAssignment(company);
  const otherAssignment = await manager.createAssignment();
  const agentPhone = await openPhone(agent);
  const { page } = await openPhone(
    manager,
    `/assignments/${otherAssignment.id}`,
  );
  await page.route("**/sync/ops", (route) =>
    route.request().postData()?.includes(otherAssignment.id)
      ? route.fulfill({ status: 503 })
      : route.continue(),
  );
  await editNotes(page, "Gate code 4471");
  await waitForText(page, "Notes saved");
  await page.goto(`/assignments/${id}`);

  await pressButton(page, "Put on hold");
  await fillField(page, "Note for the agent", "Debtor paid");
  await pressButton(page, "Put on hold");
  await waitForText(page, "27-01142 put on hold");
  await pressButton(agentPhone.page, "I understand");

  await page.unroute("**/sync/ops");
  await page.reload();
  await waitUntilSynced(page);
  await page.route("**/sync/ops", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, "Release hold");
  await waitForText(page, "Release this hold?");
  await pressButton(page, "Release hold");
  await waitForText(page, "Hold release for 27-01142: no answer yet");
  await captureScreen(page, "save-unanswered");
  await pressButton(page, "Sync status: 1 pending");
  await pressButton(page, /^Discard Hold release/);
  await captureScreen(page, "discard-sent-release", { allSizes: true });
  expect((await manager.getAssignment(id)).status).toBe("Open");
  await page.unrouteAll({ behavior: "wait" });
  await pressButton(page, "Hold again");

  await waitForText(page, "1 assignment put on hold");
  expect((await manager.getAssignment(id)).status).toBe("OnHold");
});

test("a bulk assignment and a deletion report their conflicts", async ({
  company,
  openPhone,
}) => {
  const { manager, agent, otherAgent } = company;
  const located = await createTruckAssignment(company);
  const edited = await manager.createAssignment({ case_number: "27-01150" });
  const { page, goOffline, goOnline } = await openPhone(
    manager,
    "/assignments",
  );
  await pressButton(page, "Select");
  await page.getByRole("checkbox", { name: /^Select all/ }).click();
  await pressButton(page, "Assign");
  await page.getByRole("radio", { name: otherAgent.display_name }).click();
  await agent.pushOperations([
    buildAttemptCreation(located.id, { result: "asset_located" }),
  ]);
  await pressButton(page, `Assign to ${otherAgent.display_name}`);
  await waitForText(
    page,
    /^1 of 2 assignments assigned to .* 27-01142 not changed$/,
  );
  await captureScreen(page, "save-conflict");

  await page.goto(`/assignments/${edited.id}`);
  await goOffline();
  await pressButton(page, "Delete assignment");
  await pressButton(page, "Delete");
  await otherAgent.updateAssignment(edited.id, { notes: "Parks in row C" });
  await goOnline();
  await waitForText(page, "27-01150 not changed");
  expect((await manager.getAssignment(edited.id)).notes).toBe("Parks in row C");

  await page.reload();
  await pressButton(page, "Sync status: 2 to review");
  await waitForText(page, CONFLICT_MESSAGE);
  await captureScreen(page, "sync-queue-conflicts", { allSizes: true });
  await pressButton(page, "Dismiss all");
  await waitUntilSynced(page);
});

test("the agent and the manager are shown how to get a rejected recovery recorded", async ({
  company,
  openPhone,
}) => {
  const { manager, agent, otherAgent } = company;
  const { id } = await createTruckAssignment(company);
  await agent.pushOperations(buildRecoveryWithEvidence(id).evidence);
  await createTowEvent(company, id, 5);
  const { page: managerPage } = await openPhone(manager, `/assignments/${id}`);
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}/recover`,
  );
  await goOffline();
  await fillField(page, "Storage destination", "Main lot");
  await pressButton(page, "Confirm recovery");
  await editNotes(page, "Keys were in the cab");
  await manager.updateAssignment(id, { agent_id: otherAgent.id });
  await goOnline();
  await pressButton(page, "I understand");
  await waitForText(page, "Recovery not accepted");
  await captureScreen(page, "sync-queue-alert", { allSizes: true });
  await pressButton(page, "Review");
  await waitForText(page, /^This assignment isn’t yours now/);
  await waitForText(managerPage, /^To accept it, assign this back to/);
  await captureScreen(managerPage, "recovery-next-step-manager", {
    height: 1300,
  });

  await manager.updateAssignment(id, { agent_id: agent.id });
  await waitForText(page, "You can retry the recovery of 27-01142");
  await pressButton(page, "Dismiss message");
  await waitForText(managerPage, `Ask ${agent.display_name} to retry it`);
  await pressButton(page, "Show 2 items");
  await captureScreen(page, "sync-queue-group", { allSizes: true });
  await pressButton(page, "Go back");
  await captureScreen(page, "recovery-next-step-agent", {
    subject: page.getByRole("button", { name: "Retry rejected items" }),
  });
  await pressButton(page, "Retry rejected items");

  // The notes edit predates the reassignments, so it conflicts.
  await waitForText(page, "1 to review");
  expect((await manager.getAssignment(id)).status).toBe("Recovered");
});

test("a case number that another device takes first is not announced as created", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/assignments/new");
  await fillField(page, "Case number", "27-01160");
  await fillField(page, "Client name", "Example Auto Finance");
  await fillField(page, "Debtor name", "Dana Whitfield");
  await fillField(page, "Address", "100 Example Street, Mesa, AZ 85204");
  let createdToastCount: number | undefined;
  await page.route("**/sync/ops", async (route) => {
    await manager.createAssignment({ case_number: "27-01160" });
    createdToastCount = await page.getByText("Assignment created").count();
    await route.continue();
  });

  await pressButton(page, "Save");

  await waitForText(page, "This case number is taken");
  expect(createdToastCount).toBe(0);
});

test("a draft blocks sign-out, and an outage is blamed on the server", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/report`);
  await fillField(page, "Odometer", "84,210");
  await waitForText(page, "Draft saved");
  await page.goto("/profile");
  await pressButton(page, "Sign out");
  await expect(
    page.getByRole("heading", { name: "1 item not synced" }),
  ).toBeVisible();
  await captureScreen(page, "sign-out-draft");

  await page.route(/\/sync(\/ops|\?)/, (route) =>
    route.fulfill({ status: 503 }),
  );
  await page.goto(`/assignments/${id}`);
  await pressButton(page, "Add Photos");
  await pressShutter(page);
  await pressButton(page, "Done");
  await waitForText(page, "Offline · 1 pending");
  await page.goto("/sync-queue");
  await pressButton(page, /^Discard Photo/);
  await pressButton(page, "Discard");

  await waitForText(page, "Waiting to send (2)");
  await waitForText(page, "Offline · 2 pending");
  await waitForText(page, /^Server unavailable/);
  await expect(page.getByText(/signal/)).toHaveCount(0);
  await captureScreen(page, "sync-queue-outage", { allSizes: true });
});
