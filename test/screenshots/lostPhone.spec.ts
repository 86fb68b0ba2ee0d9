import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import {
  expect,
  submitSignIn,
  test,
  waitUntilSynced,
} from "@/test/e2e/support/fixtures";
import { pressButton, selectOption } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a lost phone is erased, found, and sends its unsent attempt", async ({
  company,
  openPhone,
}) => {
  const { id, debtor_name } = await createTruckAssignment(company);
  const { page: agentPage } = await openPhone(
    company.agent,
    `/assignments/${id}/attempt`,
  );
  const report = agentPage.waitForResponse(/unsent_count=1/);
  await agentPage.route("**/sync/ops", (route) => route.abort());
  await selectOption(agentPage, "No contact");
  await pressButton(agentPage, "Save attempt");
  await report;
  expect(await readStorage(agentPage)).toContain(debtor_name);

  const { page } = await openPhone(company.manager, "/team");
  await pressButton(page, "Actions for Marcus Okafor");
  await captureScreen(page, "lost-phone-menu");
  await pressButton(page, /^Lost phone/);
  await waitForText(page, "1 item not sent yet");
  await captureScreen(page, "lost-phone-sheet", { allSizes: true });
  await pressButton(page, "Sign out and erase");

  await waitForText(agentPage, "A manager signed this phone out");
  await captureScreen(agentPage, "lost-phone-sign-in", { allSizes: true });
  expect(await readStorage(agentPage)).not.toContain(debtor_name);

  await agentPage.unroute("**/sync/ops");
  await submitSignIn(agentPage, company.agent);
  await waitUntilSynced(agentPage);
  await page.goto(`/assignments/${id}`);
  await waitForText(page, "No contact");
});
