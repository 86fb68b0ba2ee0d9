import { secondsInWeek } from "date-fns/constants";

import { createInvitation } from "@/lib/team/invitations";
import { updateContactDetails } from "@/lib/team/teamRequests";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { createCompany, shiftTime } from "@/test/support/realServer/devClient";

test("team", async ({ seededCompany: { manager }, openPhone }) => {
  const { page, goOffline } = await openPhone(manager, "/team");
  await expect(page.getByText("Synced just now").last()).toBeVisible();
  await captureScreen(page, "team", { allSizes: true });

  await pressButton(page, "Actions for Tess Rivera");
  await captureScreen(page, "team-member-menu");
  await pressButton(page, "Edit contact details");
  await captureScreen(page, "team-edit");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Actions for Tess Rivera");
  await pressButton(page, "Deactivate");
  await captureScreen(page, "team-deactivate");
  await pressButton(page, "Dismiss");

  await pressButton(page, `Actions for ${manager.display_name}`);
  await pressButton(page, "Deactivate");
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
    display_name: "Maximiliana Featherstonehaugh-Villanueva de la Cruz",
  });
  await createInvitation(manager.api, {
    display_name: "Owen Baptiste",
    email: "owen@example.com",
    phone: "602 555 0166",
    role: "manager",
  });
  await shiftTime(manager.company_id, secondsInWeek + 60);
  const { page, goOffline } = await openPhone(manager, "/team");

  await pressButton(page, "Invite");
  await page.getByRole("textbox", { name: "Name" }).fill("Noor Haddad");
  await page
    .getByRole("textbox", { name: "E-mail address" })
    .fill("noor@example.com");
  await page.getByRole("textbox", { name: "Mobile number" }).fill("555 0177");
  await pressButton(page, "Send invitation");
  await expect(page.getByText("area code")).toBeVisible();
  await captureScreen(page, "team-invite", { allSizes: true });

  await page
    .getByRole("textbox", { name: "Mobile number" })
    .fill("602 555 0177");
  await pressButton(page, "Send invitation");
  await expect(page.getByText("Expires")).toBeVisible();
  await captureScreen(page, "team-invitations", { allSizes: true });
  await pressButton(page, "Actions for Noor Haddad");
  await captureScreen(page, "team-invitation-menu");

  await goOffline();
  await pressButton(page, /^Resend invitation/);
  await expect(page.getByText("Couldn’t resend it")).toBeVisible();
  await captureScreen(page, "team-request-failed");
});

test("company settings", async ({ seededCompany: { manager }, openPhone }) => {
  const { page, goOffline } = await openPhone(manager, "/company");
  await expect(page.getByText("Storage lots")).toBeVisible();
  await captureScreen(page, "company", { allSizes: true, height: 1500 });

  await page.getByRole("button", { name: "Time zone" }).click();
  await captureScreen(page, "company-time-zone");

  await goOffline();
  await page.getByRole("radio", { name: "Central Time" }).click();
  await pressButton(page, "Save");
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureScreen(page, "company-offline");
});

test("company settings with invalid input", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/company");
  await fillField(page, "Company name", "");
  await fillField(page, "Police call, in minutes", "0");
  await pressButton(page, "Save");
  await expect(page.getByText("Enter your company’s name")).toBeVisible();
  await captureScreen(page, "company-errors", { height: 1300 });
});

test("team and company settings before the first sync", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(null);
  await page.route("**/sync?*", () => {});
  await submitSignIn(page, manager);

  for (const [label, name] of [
    ["Team", "team-loading"],
    ["Company settings", "company-loading"],
  ] as const) {
    await pressButton(page, "Open menu");
    await pressButton(page, label);
    await expect(page.getByRole("heading", { name: label })).toBeVisible();
    await captureScreen(page, name);
  }
});
