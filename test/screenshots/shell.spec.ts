import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";

test("unknown link", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.agent, "/no-such-screen");
  await expect(page.getByText("Not found").first()).toBeVisible();
  await captureScreen(page, "unknown-link", { allSizes: true });
});

test("render error", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager);
  await page.route("**/invitations", (route) =>
    route.fulfill({ json: { invitations: [null] } }),
  );
  await page.goto("/team");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "crash");
});
