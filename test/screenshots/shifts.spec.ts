import type { Page } from "@playwright/test";

import { SHIFT_LIMITATION_STORAGE_KEY } from "@/dev/preview/storageKeys";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";

const ACTIVE_TEXT = "On shift · holds reach you in any app";

function clickSheetButton(page: Page, name: string) {
  return page.getByRole("dialog").getByRole("button", { name }).click();
}

async function startFirstShift(page: Page) {
  await page.getByRole("button", { name: "Start shift" }).click();
  await clickSheetButton(page, "Start shift");
}

function simulateLimitation(page: Page, limitation: string) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key!, value!),
    [SHIFT_LIMITATION_STORAGE_KEY, limitation],
  );
}

function setVisibility(page: Page, value: "hidden" | "visible") {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);
}

test("a shift from start to end", async ({ company, openPhone }) => {
  const { page, goOffline } = await openPhone(company.agent);
  await captureScreen(page, "shift-off", { allSizes: true });
  await page.getByRole("button", { name: "Start shift" }).click();
  await captureScreen(page, "shift-notice", { allSizes: true });
  await clickSheetButton(page, "Start shift");
  await page.getByText(ACTIVE_TEXT).waitFor();
  await page.reload();
  await page.getByText(ACTIVE_TEXT).waitFor();
  await captureScreen(page, "shift-active", { allSizes: true });

  await goOffline();
  await page.getByText(/holds can’t reach you/).waitFor();
  await captureScreen(page, "shift-offline");
  await page.getByRole("button", { name: "End shift" }).click();
  await captureScreen(page, "shift-end");
  await clickSheetButton(page, "End shift");
  await page.getByText(/^Off shift/).waitFor();
});

test("the offer before the map, without a permission", async ({
  company: { agent, manager },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}`);
  await simulateLimitation(page, "location_denied");
  await page.getByRole("button", { name: "Open in maps" }).click();
  await clickSheetButton(page, "Start shift");
  await page.getByText("Hookline can’t use your location").waitFor();
  await captureScreen(page, "shift-limitation", { allSizes: true });

  await clickSheetButton(page, "Open map");
  await captureScreen(page, "shift-limited", { allSizes: true });
});

test("a hold in the background, then a second phone", async ({
  company: { agent, manager },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent);
  await startFirstShift(page);
  await page.getByText(ACTIVE_TEXT).waitFor();
  await setVisibility(page, "hidden");

  await Promise.all([
    page.waitForEvent("console", (message) =>
      message.text().startsWith("Notification: Do not recover"),
    ),
    manager.updateAssignment(id, { status: "OnHold" }),
  ]);
  await setVisibility(page, "visible");
  await page.getByRole("button", { name: "I understand" }).click();

  await startFirstShift((await openPhone(agent)).page);
  await page.getByText("Your shift has ended").waitFor({ timeout: 50_000 });
  await captureScreen(page, "shift-interrupted");
});

test("agents on shift, for a manager", async ({ company, openPhone }) => {
  const { agent, otherAgent, manager } = company;
  for (const { id } of [agent, otherAgent])
    await manager.createAssignment({ agent_id: id });
  await startFirstShift((await openPhone(agent)).page);
  const { page: limitedPage } = await openPhone(otherAgent);
  await simulateLimitation(limitedPage, "notifications_off");
  await Promise.all([
    limitedPage.waitForResponse("**/shift"),
    startFirstShift(limitedPage),
  ]);
  await setVisibility(limitedPage, "hidden");

  const { page } = await openPhone(manager);
  await expect(page.getByText("Unreachable")).toBeVisible();
  await captureScreen(page, "shift-dispatch", { allSizes: true, height: 1100 });
  await page.getByRole("button", { name: /^Marcus Okafor.*On shift/ }).click();
  await page.getByRole("button", { name: "Show on map" }).waitFor();
  await captureScreen(page, "shift-agent");
});

test.describe("near the idle timeout", () => {
  test.use({ hasFakeClock: true });

  test("the strip offers to stay on", async ({ company, openPhone }) => {
    const { page } = await openPhone(company.agent);
    await startFirstShift(page);
    await page.getByText(ACTIVE_TEXT).waitFor();

    await page.clock.fastForward("11:46:00");
    await page.getByText("Your shift ends soon").waitFor();
    await captureScreen(page, "shift-expiring");
    await page.getByRole("button", { name: "Stay on shift" }).click();
    await page.getByText(ACTIVE_TEXT).waitFor();
  });
});
