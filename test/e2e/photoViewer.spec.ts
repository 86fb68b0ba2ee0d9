import { expect, test } from "@/test/e2e/support/fixtures";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { buildPhotoCreation } from "@/test/support/operationInputs";

/** `pauseAt` needs a time that the page's clock has not passed. */
const PAUSE_OFFSET_MS = 60_000;

test("a swipe in the viewer shows the next photo", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await manager.pushOperations(
    ["Front", "Rear"].map((caption) => buildPhotoCreation(id, { caption })),
  );
  const { page } = await openPhone(agent, `/assignments/${id}/photos`);
  await page.getByRole("button", { name: "Photo: Front" }).click();
  await page.getByRole("heading", { name: "1 of 2" }).hover();

  await page.mouse.move(360, 350);
  await page.mouse.down();
  await page.mouse.move(30, 350, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "2 of 2" })).toBeVisible();
});

// A tap must end within 250 ms, so the clock is paused during the gesture.
test.describe("with a fake clock", () => {
  test.use({ hasFakeClock: true });

  test("a double tap zooms a photo that the agent took", async ({
    company: { manager, agent },
    openPhone,
  }) => {
    const { id } = await manager.createAssignment({ agent_id: agent.id });
    const { page } = await openPhone(agent, `/assignments/${id}/camera`);
    await pressShutter(page);
    await page.getByRole("button", { name: "Photos", exact: true }).click();
    await page
      .getByRole("button", { name: "Photo: Front", exact: true })
      .click();
    const image = page.getByRole("dialog").locator("img").last();
    const getImageWidth = async () => (await image.boundingBox())?.width;
    await expect.poll(getImageWidth).toBe(390);
    await page.getByRole("heading", { name: "1 of 1" }).hover();

    await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
    await page.mouse.dblclick(195, 350);
    await page.clock.resume();

    await expect.poll(getImageWidth).toBeGreaterThan(780);
  });
});
