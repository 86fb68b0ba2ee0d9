import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { pressShutter } from "@/test/e2e/support/pressShutter";

test("a threat reported offline reaches the office and warns the next agent", async ({
  company: { manager, agent, otherAgent },
  openPhone,
}) => {
  test.slow();
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    address: "418 Alder Court, Mesa, AZ 85204",
  });
  const phone = await openPhone(agent, `/assignments/${id}`);
  const { page } = phone;
  await waitUntilSynced(page);
  await phone.goOffline();
  await manager.updateAssignment(id, { agent_id: otherAgent.id });
  await pressButton(page, "Log Attempt");
  await selectOption(page, "Refused");
  await fillField(page, "Note", "Came out with a bat and told me to leave.");
  await pressButton(page, "Save attempt");
  await captureScreen(page, "incident-offer");
  await pressButton(page, "Report incident");
  await selectOption(page, "Threat");
  await captureScreen(page, "incident-form", { allSizes: true });
  await fillField(page, "Witnesses (optional)", "Neighbor at 420, Lou Tate");
  for (const expectedCount of [1, 2]) {
    await pressButton(page, "Take photo");
    await pressShutter(page);
    await expect(page.getByLabel("Remove photo")).toHaveCount(expectedCount);
  }
  await page.reload();
  await expect(page.getByLabel("Remove photo")).toHaveCount(2);
  await captureScreen(page, "incident-draft", { height: 1500 });
  await page.getByRole("button", { name: "Save incident" }).dblclick();
  await phone.goOnline();

  const { page: office } = await openPhone(manager);
  await office.getByText("1 incident to resolve").waitFor();
  await captureScreen(office, "incident-dispatch");
  await pressButton(office, /^1 incident to resolve/);
  await pressButton(office, /^Threatened an agent/);
  await captureScreen(office, "incident-office", { allSizes: true });
  await pressButton(office, "Resolve incident");
  await fillField(
    office,
    "What was done?",
    "Told the client. Send two agents.",
  );
  await captureScreen(office, "incident-resolution");
  await pressButton(office, "Mark resolved");
  await office.getByText("Incident resolved").waitFor();

  const { page: nextAgent } = await openPhone(otherAgent, "/nearby");
  await pressButton(nextAgent, /^Add .*to tonight/);
  await captureScreen(nextAgent, "incident-nearby");
  await pressButton(nextAgent, "Open tonight’s list");
  await captureScreen(nextAgent, "incident-stop");
  await pressButton(nextAgent, /^Stop 1, Threatened an agent/);
  await captureScreen(nextAgent, "incident-warning", { height: 1500 });
});
