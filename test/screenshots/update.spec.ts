import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { saveCompanySettings } from "@/test/e2e/support/towRecords";

const UPGRADE_RESPONSE = {
  status: 426,
  json: { code: "upgrade_required", message: "", fields: {} },
};

test("update required", async ({ company, openPhone }) => {
  await saveCompanySettings(company);
  const { page } = await openPhone(company.agent);
  await page.route(/\/sync\?/, (route) => route.fulfill(UPGRADE_RESPONSE));
  await expect(page.getByText("Update Hookline")).toBeVisible();
  await captureScreen(page, "update-required", { allSizes: true });
  await expect(page.getByText(/^(New holds|Your work is safe)/)).toHaveText([
    /New holds/,
    "Your work is safe",
  ]);
});

test("update required at sign-in", async ({ company, openPhone }) => {
  const { page } = await openPhone(null);
  await page.route("**/auth/login", (route) => route.fulfill(UPGRADE_RESPONSE));
  await submitSignIn(page, company.agent);
  await expect(
    page.getByRole("heading", { name: "Update Hookline" }),
  ).toBeVisible();
  await captureScreen(page, "update-required-signed-out");
});
