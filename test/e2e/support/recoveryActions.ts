/** An agent's input on the report and signature screens. */
import { expect, type Page } from "@playwright/test";

import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";

const SIGNATURE_POINT_COUNT = 60;

export async function fillReportBasics(page: Page) {
  await fillField(page, "Odometer", "84,210");
  await selectOption(page, "3/4 tank");
  await selectOption(page, "No");
}

export async function addDamage(
  page: Page,
  area: string,
  severity: string,
  note: string,
) {
  await pressButton(page, area);
  await selectOption(page, severity);
  await fillField(page, "Note", note);
  await pressButton(page, "Save damage");
}

/** Draws a row of loops that shrink from left to right. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole("img", { name: /^Signature pad/ });
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index++) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * 10 * Math.PI;
    await page.mouse.move(
      x + width * (0.15 + 0.7 * progress + 0.06 * Math.sin(angle)),
      y + height * (0.48 + (0.26 - 0.18 * progress) * Math.cos(angle)),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await expect(pad).toHaveAccessibleName("Signature pad, signed");
}
