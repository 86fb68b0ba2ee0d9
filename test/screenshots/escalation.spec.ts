import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { createRunList } from "@/test/e2e/support/runLists";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import { getMessages, shiftTime } from "@/test/support/realServer/devClient";

async function listHeadings(recipient: string) {
  return (await getMessages(recipient)).map(({ body }) => body.split("\n")[0]);
}

test("an alert's times, from a phone without signal to its acknowledgement", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const id = (await createRunList(company, [{}])).assignmentIds[0]!;
  const agentPhone = await openPhone(agent);
  const { page } = await openPhone(manager, `/assignments/${id}`);
  await agentPhone.goOffline();

  await manager.updateAssignment(id, { status: "OnHold" });
  await waitForText(page, "Text sent at");
  await captureScreen(page, "alert-times-pending", { height: 1300 });

  await shiftTime(manager.company_id, 120);
  await waitForText(page, "Managers texted");
  await agentPhone.goOnline();
  await waitForText(page, "Reached their phone");
  await pressButton(agentPhone.page, "I understand");
  await waitForText(page, "saw the alert");
  await captureScreen(page, "alert-times", { height: 2600 });

  expect(await listHeadings(agent.phone)).toEqual(["Hookline: DO NOT RECOVER"]);
  expect(await listHeadings(manager.phone)).toEqual([
    "Hookline: NOT ACKNOWLEDGED",
  ]);
});

test("Dispatch while texts cannot go out", async ({ company, openPhone }) => {
  await createTruckAssignment(company);
  const { page } = await openPhone(company.manager);

  for (const [problem, text, name] of [
    [
      "hold_queue_stalled",
      "Hold texts aren’t going out",
      "dispatch-texts-stopped",
    ],
    [
      "default_queue_stalled",
      "Hold texts still go out",
      "dispatch-messages-delayed",
    ],
  ] as const) {
    await page.route("**/health/texts", (route) =>
      route.fulfill({ status: 503, json: { problems: [problem] } }),
    );
    await page.reload();
    await waitForText(page, text);
    await captureScreen(page, name);
  }
});
