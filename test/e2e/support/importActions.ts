import type { Page } from "@playwright/test";

import { pressButton } from "@/test/e2e/support/inputActions";
import { MONDAY_CSV } from "@/test/support/spreadsheets";

export async function chooseSpreadsheet(
  page: Page,
  name: string,
  buffer: Buffer,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (another )?file$/ }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: "text/csv" });
}

export async function submitMapping(page: Page) {
  await page
    .getByRole("textbox", { name: "Client name" })
    .fill("Sun Valley Credit");
  await page.getByRole("button", { name: "Check rows" }).click();
}

export async function answerStatus(page: Page, status: string, answer: string) {
  await page
    .getByRole("radiogroup", { name: status })
    .getByRole("radio", { name: answer })
    .click();
}

/** Assigns the rows to Marcus Okafor, and returns to the first step. */
export async function importMondayFile(page: Page) {
  await chooseSpreadsheet(page, "Monday.csv", Buffer.from(MONDAY_CSV));
  await submitMapping(page);
  await pressButton(page, "Review changes");
  await pressButton(page, /^Agent for new orders/);
  await page.getByRole("radio", { name: "Marcus Okafor" }).click();
  await pressButton(page, "Import 7 assignments");
  await pressButton(page, "Another file");
}

/** The server commits the second batch, but its response and every later request are lost. */
export async function interruptSecondBatch(page: Page) {
  const urlPattern = "**/imports/*/{batches,confirmation}";
  let batchCount = 0;
  await page.route(urlPattern, async (route) => {
    if (batchCount === 2) return route.abort();
    if (route.request().method() === "POST") batchCount += 1;
    const response = await route.fetch();
    return batchCount === 2 ? route.abort() : route.fulfill({ response });
  });
  return { restoreConnection: () => page.unroute(urlPattern) };
}
