import { expect, type Page } from "@playwright/test";

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function waitUntilToastHidden(page: Page) {
  await page.getByRole("status").waitFor();
  await page.getByRole("status").waitFor({ state: "hidden" });
}
