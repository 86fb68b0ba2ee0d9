import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";

const SCREENS = [
  { name: "attempt", subpath: "/attempt", buttonName: "Save attempt" },
  { name: "recovery", subpath: "/recover", buttonName: "Confirm recovery" },
  { name: "camera", subpath: "/camera", buttonName: "Take photo" },
  { name: "detail", subpath: "", buttonName: "Log Attempt" },
];

for (const { name, subpath, buttonName } of SCREENS) {
  test(`${name} after a reassignment`, async ({
    company: { manager, agent, otherAgent },
    openPhone,
  }) => {
    const { id } = await manager.createAssignment({ agent_id: agent.id });
    const { page } = await openPhone(agent, `/assignments/${id}${subpath}`);
    await page.getByRole("button", { name: buttonName }).waitFor();

    await manager.updateAssignment(id, { agent_id: otherAgent.id });
    await page.getByRole("button", { name: "I understand" }).click();

    await expect(
      page.getByText(/no longer yours/i).filter({ visible: true }),
    ).toBeVisible();
    await captureScreen(page, `removed-assignment-${name}`);
  });
}
