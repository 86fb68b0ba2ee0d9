import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import {
  expect,
  submitSignIn,
  test,
  waitUntilSynced,
} from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";

/** Copies a stored photo to a name of version 1.0.0. */
function addReleasedPhotoFile(page: Page, userId: string) {
  return page.evaluate(
    (directory) =>
      new Promise((resolve) => {
        const opening = indexedDB.open("keyval-store");
        opening.onsuccess = () => {
          const transaction = opening.result.transaction("keyval", "readwrite");
          const files = transaction.objectStore("keyval");
          const reading = files.getAll();
          reading.onsuccess = () =>
            files.put(
              reading.result[0],
              `${directory}/${crypto.randomUUID()}.jpg`,
            );
          transaction.oncomplete = () => resolve(null);
        };
      }),
    `photos/${userId}`,
  );
}

function eraseAsyncStorage(page: Page) {
  return page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key !== "preview:api_url") localStorage.removeItem(key);
  });
}

test("photos are sent after the phone has lost its storage", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/camera`);
  await page.route("**/sync/ops", (route) => route.abort());
  await pressShutter(page);
  await pressShutter(page);
  await pressButton(page, /^Done/);
  await page.getByLabel("Sync status: 2 pending").last().waitFor();
  await addReleasedPhotoFile(page, company.agent.id);
  await eraseAsyncStorage(page);
  await page.goto("/");
  await page.unroute("**/sync/ops");
  await submitSignIn(page, company.agent);

  await pressButton(page, "Sync status: 3 to review");
  await waitForText(page, "Photos found (3)");
  await captureScreen(page, "orphaned-photos", { allSizes: true });
  await pressButton(page, "Send 2");
  await pressButton(page, "Choose assignment");
  await page.getByRole("radio").click();
  await captureScreen(page, "orphaned-photo-assignment");
  await pressButton(page, /^Send to/);

  await waitUntilSynced(page);
  const { data } = await company.manager.api.get(`/assignments/${id}`);
  expect(data.photos).toMatchObject(Array(3).fill({ upload_state: "done" }));
});
