import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { saveCompanySettings } from "@/test/e2e/support/towRecords";

test("update required", async ({ company, openPhone }) => {
  await saveCompanySettings(company);
  const { page } = await openPhone(company.agent);
  await page.route(/\/sync\?/, (route) =>
    route.fulfill({
      status: 426,
      json: { code: "upgrade_required", message: "", fields: {} },
    }),
  );
  await expect(page.getByText("Update Hookline")).toBeVisible();
  await captureScreen(page, "update-required", { allSizes: true });
  await expect(page.getByText(/^(New holds|Your work is safe)/)).toHaveText([
    /New holds/,
    "Your work is safe",
  ]);
});
