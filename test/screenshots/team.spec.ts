import type { Page } from "@playwright/test";
import { secondsInWeek } from "date-fns/constants";

import { createInvitation } from "@/lib/team/invitations";
import { updateContactDetails } from "@/lib/team/teamRequests";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { createCompany, shiftTime } from "@/test/support/realServer/devClient";

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("team", async ({ seededCompany: { manager }, openPhone }) => {
  const { page, goOffline } = await openPhone(manager, "/team");
  await expect(page.getByText("Synced just now").last()).toBeVisible();
  await captureScreen(page, "team", { allSizes: true });

  await clickButton(page, "Actions for Tess Rivera");
  await captureScreen(page, "team-member-menu");
  await clickButton(page, "Edit contact details");
  await captureScreen(page, "team-edit");
  await clickButton(page, "Dismiss");

  await clickButton(page, "Actions for Tess Rivera");
  await clickButton(page, "Deactivate");
  await captureScreen(page, "team-deactivate");
  await clickButton(page, "Dismiss");

  await clickButton(page, `Actions for ${manager.display_name}`);
  await clickButton(page, "Deactivate");
  await captureScreen(page, "team-last-manager");

  await goOffline();
  await page.reload();
  await expect(page.getByText("Invitations and sync times")).toBeVisible();
  await captureScreen(page, "team-offline");
});

test("team without agents", async ({ openPhone }) => {
  const { users } = await createCompany({
    users: [{ role: "manager", display_name: "Dana Price" }],
  });
  const { page } = await openPhone(users[0]!, "/team");
  await expect(
    page.getByRole("heading", { name: "No agents yet" }),
  ).toBeVisible();
  await captureScreen(page, "team-empty");
});

test("search in a large team", async ({ openPhone }) => {
  const agents = Array.from({ length: 10 }, (_, index) => ({
    role: "agent" as const,
    display_name: `Night Driver ${index}`,
  }));
  const { users } = await createCompany({
    users: [{ role: "manager" }, ...agents],
  });
  const { page } = await openPhone(users[0]!, "/team");
  const searchInput = page.getByPlaceholder("Name or e-mail");
  await searchInput.fill("night");
  await captureScreen(page, "team-search");

  await searchInput.fill("zz");
  await expect(page.getByText("No one matches")).toBeVisible();
  await captureScreen(page, "team-no-results");
});

test("invitations and long names", async ({
  company: { manager, agent },
  openPhone,
}) => {
  await updateContactDetails(manager.api, agent.id, {
    ...agent,
    display_name: "Maximiliana Featherstonehaugh-Villanueva de la Cruz",
  });
  await createInvitation(manager.api, {
    display_name: "Owen Baptiste",
    email: "owen@example.com",
    phone: "602 555 0166",
    role: "manager",
  });
  await shiftTime(manager.company_id, secondsInWeek + 60);
  const { page } = await openPhone(manager, "/team");

  await clickButton(page, "Invite");
  await page.getByRole("textbox", { name: "Name" }).fill("Noor Haddad");
  await page
    .getByRole("textbox", { name: "E-mail address" })
    .fill("noor@example.com");
  await page.getByRole("textbox", { name: "Mobile number" }).fill("555 0177");
  await clickButton(page, "Send invitation");
  await expect(page.getByText("area code")).toBeVisible();
  await captureScreen(page, "team-invite", { allSizes: true });

  await page
    .getByRole("textbox", { name: "Mobile number" })
    .fill("602 555 0177");
  await clickButton(page, "Send invitation");
  await expect(page.getByText("Expires")).toBeVisible();
  await captureScreen(page, "team-invitations", { allSizes: true });
  await clickButton(page, "Actions for Noor Haddad");
  await captureScreen(page, "team-invitation-menu");
});

test("company settings", async ({ seededCompany: { manager }, openPhone }) => {
  const { page, goOffline } = await openPhone(manager, "/company");
  await expect(page.getByText("Storage lots")).toBeVisible();
  await captureScreen(page, "company", { allSizes: true, height: 1500 });

  await page.getByRole("button", { name: "Time zone" }).click();
  await captureScreen(page, "company-time-zone");

  await goOffline();
  await page.getByRole("radio", { name: "Central Time" }).click();
  await clickButton(page, "Save");
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureScreen(page, "company-offline");
});
