import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { pressShutter } from "@/test/e2e/support/pressShutter";

async function recordFieldWork(page: Page) {
  await pressButton(page, "Edit notes");
  await page
    .getByRole("textbox", { name: "Notes" })
    .fill("Gate code 4471, parks in row C.");
  await pressButton(page, "Save notes");
  await pressButton(page, "On hook");
  await pressButton(page, "Hook without confirmation");
  await pressButton(page, "Add Photos");
  await pressShutter(page);
  await pressButton(page, "Done");
  await pressButton(page, "Sync status: Offline · 3 pending");
}

test("empty sync queue", async ({ company: { agent }, openPhone }) => {
  const { page } = await openPhone(agent, "/sync-queue");
  await expect(page.getByText("Nothing to send")).toBeVisible();
  await captureScreen(page, "sync-queue-empty");
});

test("waiting, failed and rejected work", async ({
  company: { manager, agent, otherAgent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    case_number: "27-01142",
  });
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await goOffline();
  await recordFieldWork(page);
  await expect(page.getByRole("status")).toBeHidden();
  await captureScreen(page, "sync-queue-waiting", { allSizes: true });

  await page.route("**/sync/ops", (route) => route.fulfill({ status: 503 }));
  await goOnline();
  await expect(page.getByText(/server is unavailable/).first()).toBeVisible();
  await captureScreen(page, "sync-queue-failed");

  await manager.updateAssignment(id, { agent_id: otherAgent.id });
  await pressButton(page, "I understand");
  await page.unroute("**/sync/ops");
  await page.reload();
  await pressButton(page, "Show 2 items");
  await captureScreen(page, "sync-queue-rejected", {
    allSizes: true,
    height: 1200,
  });
});
