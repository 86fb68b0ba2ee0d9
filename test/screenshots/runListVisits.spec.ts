import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { createRunList } from "@/test/e2e/support/runLists";
import {
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

const MODELS = ["Accord", "Civic", "Pilot", "Odyssey"];

/** A time in America/Phoenix, the project's time zone. */
function getLocalTime(dayOffset: number, time: string) {
  const date = new Date(Date.now() + dayOffset * 86_400_000).toISOString();
  return new Date(`${date.slice(0, 10)}T${time}-07:00`);
}

function getStopRows(page: Page) {
  return page.getByRole("button", { name: /^Stop \d/ });
}

async function planRunList(page: Page, name: string, day: string) {
  await page.goto("/run-lists");
  await pressButton(page, "New list");
  await fillField(page, "Name", name);
  await page.getByRole("radio", { name: day }).click();
  await pressButton(page, "Create list");
  await pressButton(page, /^Select all/);
  await pressButton(page, "Add 4 stops");
  await expect(getStopRows(page)).toHaveCount(4);
}

test.describe("across midnight", () => {
  test.use({ hasFakeClock: true });

  test("Home keeps the list, and its visits count on no other", async ({
    company: { manager, agent },
    openPhone,
  }) => {
    for (const model of MODELS)
      await manager.createAssignment({ agent_id: agent.id, model });
    const { page } = await openPhone(agent);
    await page.clock.setSystemTime(getLocalTime(-2, "23:35"));
    await planRunList(page, "East side", "Today");
    await planRunList(page, "West side", "Tomorrow");

    await page.clock.setSystemTime(getLocalTime(-1, "00:20"));
    await page.goto("/");
    await expect(page.getByLabel("East side, 0 of 4 visited")).toBeVisible();
    for (const visitCount of [1, 2, 3]) {
      await pressButton(page, /^Next stop/);
      await pressButton(page, "Log Attempt");
      await page.getByRole("radio", { name: "No contact" }).click();
      await pressButton(page, "Save attempt");
      await page.getByRole("button", { name: "Go to next stop" }).waitFor();
      await pressButton(page, "Go back");
      await expect(
        page.getByLabel(`East side, ${visitCount} of 4 visited`),
      ).toBeVisible();
    }
    await waitUntilSynced(page);
    await captureScreen(page, "home-after-midnight");

    const office = await openPhone(manager, `/agents/${agent.id}`);
    await expect(office.page.getByLabel(/^East side/)).toContainText("3 / 4");
    await expect(office.page.getByLabel(/^West side/)).toContainText("0 / 4");

    await page.goto("/run-lists");
    await pressButton(page, /^West side/);
    await expect(page.getByText("0 of 4 visited")).toBeVisible();
    await captureScreen(page, "run-list-not-current", { allSizes: true });
    await pressButton(page, "Use this list");
    await page.getByRole("button", { name: "Go to next stop" }).waitFor();
    await page.goto("/");
    await expect(page.getByLabel("West side, 0 of 4 visited")).toBeVisible();
  });
});

test("an offline move keeps the stop that another phone added", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { url } = await createRunList(company, [
    { model: "Accord" },
    { model: "Civic" },
  ]);
  await manager.createAssignment({ agent_id: agent.id, model: "Pilot" });
  const offlinePhone = await openPhone(agent, url);
  const onlinePhone = await openPhone(agent, url);
  await offlinePhone.goOffline();

  await pressButton(onlinePhone.page, "Add stops");
  await onlinePhone.page.getByRole("checkbox", { name: /Pilot/ }).click();
  await pressButton(onlinePhone.page, "Add 1 stop");
  await expect
    .poll(async () => (await agent.pullChanges()).run_lists[0]?.stops)
    .toHaveLength(3);
  await pressButton(offlinePhone.page, "Options for stop 2");
  await pressButton(offlinePhone.page, "Move up");
  await offlinePhone.goOnline();

  for (const { page } of [offlinePhone, onlinePhone])
    await expect(getStopRows(page)).toHaveText([/Civic/, /Accord/, /Pilot/]);
});

test("a deleted list stays deleted after another phone's offline move", async ({
  company,
  openPhone,
}) => {
  const { agent } = company;
  const { url } = await createRunList(company, [{}, {}]);
  const offlinePhone = await openPhone(agent, url);
  const { page } = await openPhone(agent, url);
  await offlinePhone.goOffline();

  await pressButton(page, "List options");
  await pressButton(page, "Delete list");
  await pressButton(page, "Delete");
  await expect
    .poll(async () => (await agent.pullChanges()).run_lists)
    .toEqual([]);
  await pressButton(offlinePhone.page, "Options for stop 2");
  await pressButton(offlinePhone.page, "Move up");
  await offlinePhone.goOnline();

  await expect(offlinePhone.page.getByText("Not found")).toBeVisible();
  await waitUntilSynced(offlinePhone.page);
  expect((await agent.pullChanges()).run_lists).toEqual([]);
});

test("a stop that the office closes is not visited", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const {
    url,
    runListId: run_list_id,
    assignmentIds: [recoveredId, closedId, attemptedId],
  } = await createRunList(
    company,
    MODELS.map((model) => ({ model })),
  );
  const { evidence, recovery } = buildRecoveryWithEvidence(recoveredId!);
  await agent.pushOperations([
    ...evidence,
    { ...recovery, payload: { ...recovery.payload, run_list_id } },
    buildAttemptCreation(attemptedId!, { run_list_id }),
  ]);
  const { page } = await openPhone(agent, url);

  await manager.pushOperations([
    buildAssignmentUpdate(
      { id: closedId!, version: 1 },
      { status: "Closed", close_reason: "paid" },
    ),
  ]);
  await pressButton(page, "I understand");

  await expect(getStopRows(page).nth(1)).toContainText("Closed");
  await expect(page.getByText("2 of 4 visited")).toBeVisible();
  await captureScreen(page, "run-list-closed-stop");
});

test("alerts and recoveries stay with the former agent", async ({
  company,
  openPhone,
}) => {
  const { manager, agent, otherAgent } = company;
  const {
    assignmentIds: [recoveredId, openId],
  } = await createRunList(company, [{ model: "Accord" }, { model: "Civic" }]);
  const { evidence, recovery } = buildRecoveryWithEvidence(recoveredId!);
  await agent.pushOperations([...evidence, recovery]);
  const reassignment = { agent_id: otherAgent.id };
  await manager.pushOperations([
    buildAssignmentUpdate({ id: recoveredId!, version: 2 }, reassignment),
    buildAssignmentUpdate({ id: openId!, version: 1 }, reassignment),
  ]);

  const { page } = await openPhone(manager, `/agents/${otherAgent.id}`);
  await expect(page.getByRole("button", { name: "0 Recovered" })).toBeVisible();
  await expect(page.getByText(/not acknowledged/)).toBeHidden();

  await page.goto(`/agents/${agent.id}`);
  await page.getByText(/not acknowledged/).waitFor();
  await captureScreen(page, "agent-after-reassignment");
  await pressButton(page, /not acknowledged/);
  await expect(
    page.getByRole("button", { name: /^2003 Honda Civic/ }),
  ).toBeVisible();

  await page.goto(`/agents/${agent.id}`);
  await pressButton(page, "1 Recovered");
  await expect(
    page.getByRole("button", { name: /Recovered by/ }),
  ).toBeVisible();
  await captureScreen(page, "assignments-recovered-by");
});
