import type { Page } from "@playwright/test";

import { buildRunListUpdate } from "@/lib/runLists/runListOperations";
import { expect, test } from "@/test/e2e/support/fixtures";
import { createRunList, dragStop } from "@/test/e2e/support/runLists";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const ASSIGNMENTS = [
  { model: "Accord" },
  { model: "Civic" },
  { model: "Pilot" },
];

function getStopRows(page: Page) {
  return page.getByRole("button", { name: /^Stop \d/ });
}

async function getServerOrder({ agent }: TestCompany) {
  const { run_lists } = await agent.pullChanges();
  return run_lists[0]!.stops.map((stop) => stop.assignment_id);
}

test("a stop dragged to the top offline stays there after a restart, and syncs", async ({
  company,
  openPhone,
}) => {
  const {
    url,
    assignmentIds: [accord, civic, pilot],
  } = await createRunList(company, ASSIGNMENTS);
  const { page, goOffline, goOnline } = await openPhone(company.agent, url);
  await goOffline();

  await dragStop(page, 3, 1);
  await page.mouse.up();
  await page.getByRole("button", { name: /^Sync status: .*1/ }).waitFor();
  await page.reload();

  await expect(getStopRows(page)).toHaveText([
    /^1.*Pilot/,
    /^2.*Accord/,
    /^3.*Civic/,
  ]);
  await goOnline();
  await expect
    .poll(() => getServerOrder(company))
    .toEqual([pilot, accord, civic]);
});

test("a pull that adds a stop during a drag disturbs neither", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { url, runListId } = await createRunList(company, ASSIGNMENTS);
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    model: "Odyssey",
  });
  const { page } = await openPhone(agent, url);

  await dragStop(page, 1, 3);
  await agent.pushOperations([
    buildRunListUpdate(runListId, {
      name: "East side",
      added_assignment_ids: [id],
    }),
  ]);
  await page.getByRole("heading", { name: "East side" }).waitFor();
  await page.mouse.up();

  await expect(getStopRows(page)).toHaveText([
    /Civic/,
    /Pilot/,
    /Accord/,
    /Odyssey/,
  ]);
});

test("a tap on a handle leaves the list draggable", async ({
  company,
  openPhone,
}) => {
  const { url } = await createRunList(company, ASSIGNMENTS);
  const { page } = await openPhone(company.agent, url);

  await dragStop(page, 1, 1);
  await page.mouse.up();
  await dragStop(page, 2, 3);
  await page.mouse.up();

  await expect(getStopRows(page)).toHaveText([/Accord/, /Pilot/, /Civic/]);
});
