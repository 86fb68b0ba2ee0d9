import { expect, test } from "@/test/e2e/support/fixtures";

test("a phone restarted without a connection stays signed in", async ({
  company,
  openPhone,
}) => {
  const { page, goOffline } = await openPhone(company.agent);
  await goOffline();

  await page.reload();

  await expect(page.getByLabel("Sync status: Offline")).toBeVisible();
});

test("a phone syncs by itself when the connection returns", async ({
  company,
  openPhone,
}) => {
  const { page, goOffline, goOnline } = await openPhone(company.agent);
  await goOffline();
  await page.getByLabel("Sync status: Offline").waitFor();

  await goOnline();

  await expect(page.getByLabel("Sync status: Synced")).toBeVisible();
});
