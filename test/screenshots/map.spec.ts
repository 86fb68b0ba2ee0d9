import { captureScreen } from "@/test/e2e/support/captureScreen";
import { test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { createRunList } from "@/test/e2e/support/runLists";

/** The latitudes and longitudes of two stops at opposite corners. */
const AREAS = {
  country: [47.6, -117.4, 35.6, -77.4],
  state: [36.9, -114.6, 31.4, -109.1],
  region: [41.6, -75.5, 39.8, -72.8],
  phoenix: [33.75, -112.35, 33.25, -111.7],
  "new-york": [40.85, -74.08, 40.62, -73.86],
  "new-orleans": [30.3, -90.3, 29.85, -89.9],
  rural: [38.9, -99.6, 38.3, -98.9],
  coast: [28.1, -82.85, 27.4, -82.35],
  alaska: [64.8, -153, 59.5, -145],
  hawaii: [21.7, -158.25, 21.27, -157.68],
};

test("the map across the country", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.manager);
  for (const [name, [north, west, south, east]] of Object.entries(AREAS)) {
    const { url } = await createRunList(company, [
      { lat: north, lng: west },
      { lat: south, lng: east },
    ]);
    await page.goto(`${url}/map`);
    await page.getByRole("button", { name: /^Stop 2,/ }).waitFor();
    await captureScreen(page, `map-${name}`);
  }
});

test("a run list's map", async ({ seededCompany: { agent }, openPhone }) => {
  const { page } = await openPhone(agent);
  await pressButton(page, "Run Lists");
  await pressButton(page, /, Today ·/);
  await captureScreen(page, "map-preview");
  await pressButton(page, /^Map of/);
  await captureScreen(page, "map-route", { allSizes: true });

  await page
    .getByRole("button", { name: /on the map$/ })
    .first()
    .hover();
  await page.mouse.down();
  await page.mouse.move(160, 340, { steps: 6 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Recenter map" }).waitFor();
  await pressButton(page, "Zoom in");
  await pressButton(page, "Zoom in");
  await captureScreen(page, "map-district");
  await pressButton(page, "Zoom in");
  await pressButton(page, "Zoom in");
  await captureScreen(page, "map-blocks");
});
