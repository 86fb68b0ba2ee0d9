import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { pressButton } from "@/test/e2e/support/inputActions";
import {
  buildAttemptCreation,
  buildPhotoCreation,
} from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

/** The browser can take seconds to encode each photo on a busy machine. */
const PHOTO_ENCODING_TIMEOUT_MS = 60_000;
const LONG_TEXT =
  "Neighbor says the truck leaves before five and is usually back after midnight, parked behind the locked side gate next to the boat trailer.";

function createTruck({ manager, agent }: TestCompany) {
  return manager.createAssignment({
    agent_id: agent.id,
    case_number: "27-01142",
    address: "418 Alder Court, Mesa, AZ 85204",
    asset_type: "truck",
    year: 2019,
    make: "Ford",
    model: "F-150",
  });
}

async function findPhotographedAssignment({ agent }: TestCompany) {
  const { assignments } = await agent.pullChanges();
  return assignments.find(({ photos }) => photos.length > 7)!;
}

async function downloadSeededPhotos(seededCompany: TestCompany, count: number) {
  const { photos } = await findPhotographedAssignment(seededCompany);
  return Promise.all(
    photos.slice(0, count).map(async ({ id }) => {
      const { data } = await seededCompany.agent.api.get(`/photos/${id}`, {
        responseType: "arraybuffer",
      });
      return Buffer.from(data);
    }),
  );
}

async function pickFromGallery(page: Page, buffers: Buffer[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Gallery");
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: "image/jpeg",
      buffer,
    })),
  );
}

test("log attempt", async ({ company, openPhone }) => {
  const { id } = await createTruck(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/attempt`);
  await expect(page.getByText("GPS", { exact: true })).toBeVisible();
  await pressButton(page, "Save attempt");
  await captureScreen(page, "attempt-error");

  await page.getByRole("radio", { name: "Asset located" }).click();
  await captureScreen(page, "attempt", { allSizes: true });

  await pressButton(page, "Take photo");
  await captureScreen(page, "camera-single-photo");
  await pressShutter(page);
  await page.getByRole("textbox", { name: "Note" }).fill(LONG_TEXT);
  await captureScreen(page, "attempt-filled");
});

test("denied permissions on a held assignment", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruck(company);
  const { page, context } = await openPhone(company.manager);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto(`/assignments/${id}/camera`);
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await captureScreen(page, "camera-denied", { allSizes: true });

  await company.manager.updateAssignment(id, { status: "OnHold" });
  await page.goto(`/assignments/${id}/attempt`);
  await expect(page.getByRole("textbox", { name: "Location" })).toBeVisible();
  await captureScreen(page, "attempt-location-denied");
});

test("camera", async ({ company, openPhone }) => {
  const { id } = await createTruck(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/camera`);
  for (const nextCaption of ["Rear", "Left side"]) {
    await pressShutter(page);
    await page.getByRole("heading", { name: nextCaption }).waitFor();
  }
  await expect(page.getByText(/Saving photo/)).toBeHidden();
  await captureScreen(page, "camera", { allSizes: true });

  await page.getByRole("radio", { name: "Interior" }).click();
  await pressButton(page, "Skip");
  await page.getByRole("switch", { name: "Flashlight" }).click();
  await pickFromGallery(page, [Buffer.from("not an image")]);
  await expect(page.getByText("1 photo not saved")).toBeVisible();
  await captureScreen(page, "camera-not-saved");
});

test("a toast in the camera", async ({ company, openPhone }) => {
  const { id } = await createTruck(company);
  const { page } = await openPhone(company.agent, `/assignments/${id}/camera`);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error("simulated capture failure");
    };
  });
  await pressShutter(page);
  await expect(page.getByRole("dialog", { name: "Camera" })).toContainText(
    "That photo wasn’t taken",
  );
  await captureScreen(page, "camera-toast", { allSizes: true });
});

test("uploaded photos", async ({ seededCompany, openPhone }) => {
  const { id } = await findPhotographedAssignment(seededCompany);
  const { page } = await openPhone(
    seededCompany.agent,
    `/assignments/${id}/photos`,
  );
  await page.getByRole("button", { name: "Photo: Front" }).waitFor();
  await captureScreen(page, "photos", { allSizes: true });

  await pressButton(page, "Photo: Left side");
  await captureScreen(page, "photo-viewer", { allSizes: true });

  await pressButton(page, "Edit caption");
  await captureScreen(page, "photo-caption");

  await page.goto(`/assignments/${id}/attempt`);
  await pressButton(page, "Choose photo");
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "attempt-photo-chooser");
});

test("unsent photos", async ({ company, seededCompany, openPhone }) => {
  const { id } = await createTruck(company);
  const { page, goOffline, goOnline } = await openPhone(
    company.agent,
    `/assignments/${id}/photos`,
  );
  await expect(page.getByText("No photos yet")).toBeVisible();
  await captureScreen(page, "photos-empty");

  const managerPhoto = buildPhotoCreation(id, { caption: LONG_TEXT });
  await company.manager.pushOperations([managerPhoto]);
  await expect(page.getByText("Still to arrive")).toBeVisible();
  await goOffline();
  await pickFromGallery(page, await downloadSeededPhotos(seededCompany, 3));
  await expect(page.getByText("Queued")).toHaveCount(3, {
    timeout: PHOTO_ENCODING_TIMEOUT_MS,
  });
  await captureScreen(page, "photos-offline");

  await page.route(
    ({ pathname }) => pathname === "/photos",
    (route) => route.abort(),
  );
  await goOnline();
  await expect(page.getByText("Failed", { exact: true })).toHaveCount(3);
  await captureScreen(page, "photos-failed", { allSizes: true });

  await page.getByRole("button", { name: "Photo · Failed" }).first().click();
  await captureScreen(page, "photo-viewer-failed");
  await pressButton(page, "Add caption");
  await page.getByRole("textbox", { name: "Caption" }).fill("Front");
  await pressButton(page, "Save caption");
  await expect(
    page.getByRole("dialog", { name: "Photo viewer" }),
  ).toContainText("Caption saved");
  await captureScreen(page, "photo-viewer-toast");

  const { photos } = await company.agent.getAssignment(id);
  await company.agent.pushOperations([
    buildAttemptCreation(id),
    buildAttemptCreation(id, { result: "refused" }),
    buildAttemptCreation(id, {
      result: "asset_not_present",
      location_text: "Alder Court and 8th",
    }),
    buildAttemptCreation(id, {
      result: "asset_located",
      note: LONG_TEXT,
      lat: 33.4,
      lng: -111.8,
      photo_id: photos.at(-1)!.id,
    }),
  ]);
  await page.goto(`/assignments/${id}`);
  await page.getByText("Show all 4 attempts").scrollIntoViewIfNeeded();
  await captureScreen(page, "photos-and-attempts-cards", { height: 1900 });
});
