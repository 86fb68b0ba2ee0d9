import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { buildAssignmentDeletion } from "@/test/support/operationInputs";
import { createCompany } from "@/test/support/realServer/devClient";
import { signInCompany } from "@/test/support/realServer/testCompany";

test("dispatch board and agent page", async ({
  seededCompany: { manager, agent },
  openPhone,
}) => {
  const { page, goOffline } = await openPhone(manager);
  const agentRow = page.getByRole("button", {
    name: new RegExp(`^${agent.display_name}.*Synced`),
  });
  await expect(agentRow).toBeVisible();
  await captureScreen(page, "dispatch", { allSizes: true });
  await captureScreen(page, "dispatch-whole", { height: 1800 });

  await agentRow.click();
  await expect(page.getByRole("heading", { name: "Run lists" })).toBeVisible();
  await captureScreen(page, "agent", { allSizes: true, height: 1800 });

  await goOffline();
  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByText("You’re offline").scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-offline");
});

test("a manager's drawer and settings", async ({
  seededCompany: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/company");
  await page.getByText("Storage lots").waitFor();
  await captureScreen(page, "company-settings-whole", { height: 1900 });

  await page.getByRole("button", { name: "Open menu" }).last().click();
  await captureScreen(page, "drawer-every-feature");
});

test("dispatch board of a new company", async ({ openPhone }) => {
  const { users } = await createCompany({
    users: [
      { role: "manager" },
      {
        role: "agent",
        display_name: "Maximiliano Featherstonehaugh-Villanueva III",
      },
      { role: "agent", display_name: "Tess Rivera" },
    ],
  });
  const { manager, agent } = await signInCompany(users);
  const { page } = await openPhone(manager);
  await expect(page.getByText("Welcome to Hookline")).toBeVisible();
  await captureScreen(page, "dispatch-first-run", { allSizes: true });

  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await expect(page.getByText("All clear")).toBeVisible();
  await captureScreen(page, "dispatch-all-clear");

  await page.getByRole("button", { name: /^Tess Rivera/ }).click();
  await expect(page.getByText(/^None yet/)).toBeVisible();
  await captureScreen(page, "agent-empty");

  await page.getByRole("button", { name: "Go back" }).click();
  await manager.pushOperations([buildAssignmentDeletion(id)]);
  await page
    .getByRole("button", { name: "1 deletion not acknowledged" })
    .click();
  await captureScreen(page, "dispatch-deleted-assignments");

  await page.goto("/agents/unknown");
  await page.getByText("This agent isn’t on your team.").waitFor();
  await captureScreen(page, "agent-not-found");
});
