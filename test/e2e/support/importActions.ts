import type { Page } from "@playwright/test";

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
