import type { Page } from "@playwright/test";

/** A browser's camera reports that it is ready before it has a frame. */
export async function pressShutter(page: Page) {
  await page.waitForFunction(
    () => (document.querySelector("video")?.currentTime ?? 0) > 0.5,
  );
  await page
    .getByRole("dialog", { name: "Camera" })
    .getByLabel("Take photo")
    .click();
}
