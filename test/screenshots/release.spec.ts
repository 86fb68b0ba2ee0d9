import { captureScreen } from "@/test/e2e/support/captureScreen";
import { installFakeBarcodeDetector } from "@/test/e2e/support/fakeBarcodeDetector";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { drawSignature } from "@/test/e2e/support/recoveryActions";
import {
  checkPhotoId,
  checkVehicle,
  fillAuthorization,
} from "@/test/e2e/support/releaseActions";
import {
  createMainLot,
  createStoredVehicle,
} from "@/test/e2e/support/lotRecords";
import { buildAuthorizationInput } from "@/test/support/releaseInputs";

const SUBMIT_LABEL = "Hand over and share receipt";

test.beforeEach(({ company }) => createMainLot(company));

test("handover to the debtor survives a restart", async ({
  company,
  openPhone,
}) => {
  const { id } = await createStoredVehicle(company);
  const { page } = await openPhone(company.manager, `/assignments/${id}`);
  await pressButton(page, "Record authorization");
  await pressButton(page, "Save authorization");
  await captureScreen(page, "release-authorization-errors");
  await fillAuthorization(page);
  await captureScreen(page, "release-authorization");
  await page.getByRole("button", { name: "Save authorization" }).dblclick();
  await waitForText(page, /^Client allows release/);
  await captureScreen(page, "release-card", { height: 1300 });
  await page.goto("/lot");
  await selectOption(page, "1 Can leave");
  await captureScreen(page, "release-lot", { allSizes: true });
  await pressButton(page, /^2019 Ford/);
  await pressButton(page, "Hand over");
  await captureScreen(page, "release-handover", { allSizes: true });

  await checkVehicle(page, "C41878");
  await captureScreen(page, "release-vin-mismatch");
  await fillField(page, "VIN on the vehicle", "c41877");
  await pressButton(page, "Compare");
  await checkPhotoId(page);
  await pressButton(page, "Add photos");
  await pressButton(page, "Take photo");
  await pressShutter(page);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await captureScreen(page, "release-photos");
  await pressButton(page, "Done");
  await drawSignature(page);
  await page.reload();
  await waitForText(page, "1 thing left to do");
  await captureScreen(page, "release-handover-signed", { height: 1200 });

  await page.getByRole("button", { name: SUBMIT_LABEL }).dblclick();
  await captureScreen(page, "release-property-warning");
  const download = page.waitForEvent("download");
  await pressButton(page, "Hand over anyway");
  await (await download).saveAs("screenshots/release-receipt-debtor.pdf");
  await captureScreen(page, "release-summary");
  expect(await company.manager.getAssignment(id)).toMatchObject({
    release_authorizations: [{}],
    handovers: [
      { confirmed_at: expect.any(String), photo_ids: [expect.any(String)] },
    ],
    timeline_notes: [],
  });
});

test("an authorization's last day comes from the date picker", async ({
  company,
  openPhone,
}) => {
  const { id } = await createStoredVehicle(company);
  const { page } = await openPhone(company.manager, `/assignments/${id}`);
  await pressButton(page, "Record authorization");
  await fillAuthorization(page);
  await pressButton(page, /^Good through/);
  await page.getByLabel("Selected date").fill("2020-01-12");
  await captureScreen(page, "release-date-picker");
  await pressButton(page, "Done");
  await pressButton(page, "Save authorization");
  await waitForText(page, "Choose today or a later day");
  await captureScreen(page, "release-date-past");

  await pressButton(page, /^Good through/);
  await page.getByLabel("Selected date").fill("2040-01-12");
  await pressButton(page, "Done");
  await pressButton(page, "Save authorization");

  await expect
    .poll(() => company.manager.getAssignment(id))
    .toMatchObject({ release_authorizations: [{ expires_on: "2040-01-12" }] });
});

test("a held vehicle's barcode is scanned at the handover", async ({
  company,
  openPhone,
}) => {
  const { id, towId } = await createStoredVehicle(company);
  await company.manager.updateAssignment(id, { status: "OnHold" });
  await company.manager.pushOperations([
    buildAuthorizationInput(id, towId, { known_hold_count: 1 }),
  ]);
  const { page } = await openPhone(
    company.manager,
    `/assignments/${id}/handover`,
  );
  await pressButton(page, "Check the vehicle");
  await installFakeBarcodeDetector(page, "PART-20418");
  await pressButton(page, "Scan VIN");
  await waitForText(page, "That barcode isn’t a VIN");
  await captureScreen(page, "release-scanner");

  await installFakeBarcodeDetector(page, "1HGCM82633A004352");
  await waitForText(page, "VIN does not match");
  await captureScreen(page, "release-scan-mismatch");

  await installFakeBarcodeDetector(page, "1FTEW1EP5KFC41877");
  await pressButton(page, "Scan VIN");
  await waitForText(page, /^Scanned at/);
  await captureScreen(page, "release-held-scanned");
  await expect(
    page.getByText(/^(This order is on hold|Client allows)/),
  ).toHaveText([/on hold/, /Client allows/]);
});

test("offline handover of equipment meets a hold", async ({
  company,
  openPhone,
}) => {
  const { id, towId } = await createStoredVehicle(company, {
    asset_type: "equipment",
    make: "Caterpillar",
    model: "299D3 XE Land Management Compact Track Loader",
    vin: null,
    serial_number: "CAT0299DV-S1L00412",
  });
  await company.manager.pushOperations([
    buildAuthorizationInput(id, towId, {
      recipient_type: "transporter",
      recipient_name: "Sonoran Heavy Haul and Auction Transport of Arizona",
    }),
  ]);
  const { page, goOffline, goOnline } = await openPhone(
    company.manager,
    `/assignments/${id}/handover`,
  );
  await checkVehicle(page, "l00412", "Serial number");
  await checkPhotoId(page, "Sam Okoro D04418276");
  await captureScreen(page, "release-id-number");
  await fillField(page, "Driver’s name", "Sam Okoro");
  await pressButton(page, "ID matches");
  await drawSignature(page);
  await goOffline();
  await company.manager.updateAssignment(id, { status: "OnHold" });
  await pressButton(page, SUBMIT_LABEL);
  await waitForText(page, "Release not confirmed");
  await captureScreen(page, "release-unconfirmed");
  await pressButton(page, "Hand over unconfirmed");
  await waitForText(page, "The PDF receipt needs a connection");
  await captureScreen(page, "release-summary-offline");
  await expect(page.getByText(/^(Not confirmed with|Handed over$)/)).toHaveText(
    [/Not confirmed/, "Handed over"],
  );

  const download = page.waitForEvent("download");
  await goOnline();
  await (await download).saveAs("screenshots/release-receipt-transporter.pdf");
  await page.goto(`/assignments/${id}`);
  await waitForText(page, "Handed over without a valid authorization");
  await captureScreen(page, "release-flagged", { height: 2600 });
});

test("revocation on a second phone stops an open handover", async ({
  company,
  openPhone,
}) => {
  const { id, towId } = await createStoredVehicle(company, { vin: null });
  await company.manager.pushOperations([buildAuthorizationInput(id, towId)]);
  await company.manager.updateAssignment(id, { status: "Closed" });
  const { page } = await openPhone(
    company.manager,
    `/assignments/${id}/handover`,
  );
  await pressButton(page, SUBMIT_LABEL);
  await captureScreen(page, "release-description-check");
  await pressButton(page, "It matches");

  const { page: officePage } = await openPhone(
    company.manager,
    `/assignments/${id}`,
  );
  await pressButton(officePage, "Revoke");
  await selectOption(officePage, "Bankruptcy");
  await fillField(officePage, "Reason", "Chapter 13 filed this morning");
  await captureScreen(officePage, "release-revocation");
  await pressButton(officePage, "Revoke authorization");
  await waitUntilSynced(officePage);

  await expect(
    page.getByRole("button", { name: "Do not hand over" }),
  ).toBeDisabled();
  await captureScreen(page, "release-revoked");
  await captureScreen(officePage, "release-card-revoked", { height: 1300 });
});

test("a manager undoes a mistaken check-in", async ({ company, openPhone }) => {
  const { id } = await createStoredVehicle(company);
  const { page: agentPage } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  const towRelease = agentPage.getByRole("button", { name: "Release vehicle" });
  await waitForText(agentPage, "1 item in bin 14");
  await expect(towRelease).toBeHidden();

  const { page } = await openPhone(company.manager, `/assignments/${id}`);
  await pressButton(page, "Undo check-in");
  await captureScreen(page, "release-undo-check-in");
  await pressButton(page, "It isn’t in this lot");

  await waitForText(agentPage, "Arriving");
  await expect(towRelease).toBeVisible();
});
