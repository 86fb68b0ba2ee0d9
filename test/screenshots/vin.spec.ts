import { captureScreen } from "@/test/e2e/support/captureScreen";
import { installFakeBarcodeDetector } from "@/test/e2e/support/fakeBarcodeDetector";
import { test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

test.beforeEach(({ company }) => saveCompanySettings(company));

test("VIN match", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/vin`);
  await waitForText(page, "VIN on the vehicle");
  await captureScreen(page, "vin-entry", { allSizes: true });

  await installFakeBarcodeDetector(page);
  await pressButton(page, "Scan barcode");
  await waitForText(page, "Line up the barcode");
  await captureScreen(page, "vin-scanner", { allSizes: true });
  await pressButton(page, "Type it instead");

  await fillField(page, "VIN on the vehicle", "KFC41S77");
  await pressButton(page, "Check VIN");
  await captureScreen(page, "vin-mismatch", { allSizes: true });

  await pressButton(page, "Check again");
  await fillField(page, "VIN on the vehicle", "C41877");
  await pressButton(page, "Check VIN");
  await captureScreen(page, "vin-match");
});

test("VIN missing from the assignment", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company, {
    asset_type: "equipment",
    make: "Bobcat",
    model: "S650",
    vin: null,
    plate: null,
    serial_number: "ALJ820931",
  });
  const { page } = await openPhone(company.agent, `/assignments/${id}/vin`);
  await waitForText(page, "This order has no VIN");
  await captureScreen(page, "vin-missing");
});

test("VIN scanner without camera access", async ({ company, openPhone }) => {
  const { id } = await createTruckAssignment(company);
  const { page, context } = await openPhone(
    company.agent,
    `/assignments/${id}/vin`,
  );
  await context.clearPermissions();
  await installFakeBarcodeDetector(page);
  await pressButton(page, "Scan barcode");
  await waitForText(page, "Camera access is off");
  await captureScreen(page, "vin-scanner-denied");
});
