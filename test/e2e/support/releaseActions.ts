/** A manager's input on the authorization and handover screens. */
import type { Page } from "@playwright/test";

import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";

export async function fillAuthorization(page: Page, transporterName?: string) {
  await selectOption(page, transporterName ? "Transporter" : "Debtor");
  if (transporterName)
    await fillField(page, "Transport company", transporterName);
  await fillField(page, "Client’s reference", "R-20418");
  await selectOption(page, "7 days");
}

export async function checkVehicle(page: Page, reading: string, label = "VIN") {
  await pressButton(page, "Check the vehicle");
  await fillField(page, `${label} on the vehicle`, reading);
  await pressButton(page, "Compare");
}

export async function checkPhotoId(page: Page, driverName?: string) {
  await pressButton(page, "Check the photo ID");
  await selectOption(page, "Driver’s license");
  if (driverName) await fillField(page, "Driver’s name", driverName);
  await pressButton(page, "ID matches");
}
