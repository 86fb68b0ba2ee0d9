import type { Page } from "@playwright/test";

import { createInvitation } from "@/lib/team/invitations";
import { changeMemberRole } from "@/lib/team/teamRequests";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import { rejectMessages } from "@/test/support/realServer/devClient";

async function selectRowAction(
  page: Page,
  name: string,
  action: string | RegExp,
) {
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, action);
}

async function chooseRecipient(page: Page, name: RegExp) {
  await pressButton(page, /^Give 1 unfinished assignment to/);
  await page.getByRole("radio", { name }).click();
}

/** Pulls succeed, and pushes fail until the returned function is called. */
async function queueUnsentAttempt(page: Page) {
  await page.route("**/sync/ops", (route) => route.abort());
  await selectOption(page, "No contact");
  await pressButton(page, "Save attempt");
  return () => page.unroute("**/sync/ops");
}

test("two managers each add a storage lot", async ({
  company: { manager, agent },
  openPhone,
}) => {
  await changeMemberRole(manager.api, agent.id, { role: "manager" });
  const { page: firstPage } = await openPhone(manager, "/company");
  const { page: secondPage } = await openPhone(agent, "/company");
  await pressButton(firstPage, "Add a storage lot");
  await fillField(firstPage, "Lot name", "North lot");
  await pressButton(secondPage, "Add a storage lot");
  await fillField(secondPage, "Lot name", "Harbor lot");

  await pressButton(firstPage, "Add lot");
  await expect(firstPage.getByText("Lot added")).toBeVisible();
  await pressButton(secondPage, "Add lot");

  for (const page of [firstPage, secondPage]) {
    await expect(page.getByText("North lot")).toBeVisible();
    await expect(page.getByText("Harbor lot")).toBeVisible();
  }
});

test("deactivating an agent with unsent work and an open tow", async ({
  company,
  openPhone,
}) => {
  await saveCompanySettings(company);
  const { id } = await createTruckAssignment(company);
  await createTowEvent(company, id, 5);
  const { page: agentPage } = await openPhone(
    company.agent,
    `/assignments/${id}/attempt`,
  );
  const report = agentPage.waitForResponse(/unsent_count=1/);
  await queueUnsentAttempt(agentPage);
  await report;

  const { page } = await openPhone(company.manager, "/team");
  await expect(page.getByText("1 unsent · seen")).toBeVisible();
  await captureScreen(page, "team-open-work");
  await selectRowAction(page, "Marcus Okafor", "Deactivate");
  await expect(page.getByText("1 item not sent yet")).toBeVisible();
  await chooseRecipient(page, /^Tess Rivera/);
  await captureScreen(page, "team-deactivate-open-work", { allSizes: true });
  await pressButton(page, "Deactivate anyway");
  await expect(
    page.getByText("1 assignment moved to Tess Rivera"),
  ).toBeVisible();
  await captureScreen(page, "team-deactivated");

  await expect(
    agentPage.getByText("Your account was deactivated"),
  ).toBeVisible();
  await agentPage.reload();
  await submitSignIn(agentPage, company.agent);
  await expect(
    agentPage.getByRole("button", { name: "Call office" }),
  ).toBeVisible();
  await captureScreen(agentPage, "sign-in-deactivated", { allSizes: true });
});

test("promoting an agent with unsent work, and demoting them again", async ({
  company,
  openPhone,
}) => {
  const { manager, agent, otherAgent } = company;
  const { id } = await createTruckAssignment(company);
  await manager.createAssignment({
    agent_id: otherAgent.id,
    case_number: "27-09001",
  });
  const { page: agentPage } = await openPhone(
    agent,
    `/assignments/${id}/attempt`,
  );
  const allowPushes = await queueUnsentAttempt(agentPage);
  const { page } = await openPhone(manager, "/team");

  await selectRowAction(page, "Marcus Okafor", "Change role to manager");
  await chooseRecipient(page, /^Leave with/);
  await captureScreen(page, "team-promote", { allSizes: true });
  await pressButton(page, /^Make manager/);
  await expect(agentPage.getByText("You’re now a manager")).toBeVisible();
  await captureScreen(agentPage, "role-promoted");
  await allowPushes();
  await agentPage.goto("/assignments");
  await expect(agentPage.getByText("27-09001").last()).toBeVisible();
  await expect
    .poll(async () => (await manager.getAssignment(id)).attempts)
    .toHaveLength(1);

  await selectRowAction(page, "Marcus Okafor", "Change role to agent");
  await captureScreen(page, "team-demote");
  await pressButton(page, /^Make agent/);
  await expect(agentPage.getByText("You’re now an agent")).toBeVisible();
  await captureScreen(agentPage, "role-demoted");
  await pressButton(agentPage, "Got it");
  await expect(agentPage.getByText("27-01142").last()).toBeVisible();
  await expect(agentPage.getByText("27-09001")).toHaveCount(0);
});

test("a manager who demotes themselves leaves Team for Home", async ({
  company: { manager, agent },
  openPhone,
}) => {
  await changeMemberRole(manager.api, agent.id, { role: "manager" });
  const { page } = await openPhone(manager, "/team");

  await selectRowAction(page, "Dana Price", "Change role to agent");
  await pressButton(page, "Make agent");
  await expect(page.getByText("You’re now an agent")).toBeVisible();
  await pressButton(page, "Got it");

  await expect(page).toHaveURL("/");
  await pressButton(page, "Open menu");
  await page
    .getByRole("navigation")
    .getByRole("button", { name: "Run Lists" })
    .click();
  await expect(page).toHaveURL("/run-lists");
});

test("an undeliverable invitation whose sender is deactivated", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const email = `noor.${manager.email}`;
  await rejectMessages(email);
  await changeMemberRole(manager.api, agent.id, { role: "manager" });
  await createInvitation(agent.api, {
    display_name: "Noor Haddad",
    email,
    phone: "602 555 0177",
    role: "agent",
  });
  const { page } = await openPhone(manager, "/team");
  await expect(page.getByText("E-mail couldn’t be sent")).toBeVisible();
  await captureScreen(page, "team-invitation-failed");

  await selectRowAction(page, "Marcus Okafor", "Deactivate");
  await expect(page.getByText("1 invitation will stop working")).toBeVisible();
  await captureScreen(page, "team-deactivate-manager");
  await pressButton(page, "Deactivate");
  await expect(page.getByText("no longer a manager")).toBeVisible();
  await captureScreen(page, "team-invitation-canceled");

  await selectRowAction(page, "Tess Rivera", "Edit contact details");
  await fillField(page, "Mobile number", "602 555 0177");
  await pressButton(page, "Save");
  await expect(page.getByText("already has this number")).toBeVisible();
});
