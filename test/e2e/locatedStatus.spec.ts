import { expect, test } from "@/test/e2e/support/fixtures";

test("the manager's open list shows Located after the agent's attempt", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id, case_number } = await manager.createAssignment({
    agent_id: agent.id,
  });
  const { page: managerPage } = await openPhone(manager, "/assignments");
  const { page: agentPage } = await openPhone(
    agent,
    `/assignments/${id}/attempt`,
  );
  const row = managerPage.getByRole("button", { name: case_number });
  await expect(row).toContainText("Open");

  await agentPage.getByRole("radio", { name: "Asset located" }).click();
  await agentPage.getByRole("button", { name: "Save attempt" }).click();

  await expect(row).toContainText("Located");
});
