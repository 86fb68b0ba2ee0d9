import type { Page } from "@playwright/test";

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}
