import type { Page } from "@playwright/test";

import { fillField } from "@/test/e2e/support/inputActions";

export async function fillHoldForm(page: Page, accountOrVin: string) {
  await fillField(page, "Account number or VIN", accountOrVin);
  await fillField(page, "Reason", "Paid in full tonight");
  await fillField(page, "Your name", "Joan Reyes");
}
