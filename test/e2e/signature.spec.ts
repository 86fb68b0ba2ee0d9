import type { Page } from "@playwright/test";

import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { drawSignature } from "@/test/e2e/support/recoveryActions";

function measurePixelRatios(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext("2d")!;
    context.drawImage(bitmap, 0, 0);
    const redValues = context
      .getImageData(0, 0, width, height)
      .data.filter((_, index) => index % 4 === 0);
    return {
      darkRatio:
        redValues.filter((value) => value < 64).length / redValues.length,
      whiteRatio:
        redValues.filter((value) => value > 245).length / redValues.length,
    };
  }, jpeg.toString("base64"));
}

test("a signature drawn in the dark theme is stored as dark ink on white", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}/signature`);
  await page.emulateMedia({ colorScheme: "dark" });

  await drawSignature(page);
  await pressButton(page, "Save");
  await expect(page).not.toHaveURL(/signature/);
  await waitUntilSynced(page);

  const { signatures } = await manager.getAssignment(id);
  const { data } = await manager.api.get(
    `/photos/${signatures[0]!.image_photo_id}`,
    { responseType: "arraybuffer" },
  );
  const { darkRatio, whiteRatio } = await measurePixelRatios(
    page,
    Buffer.from(data),
  );
  expect(darkRatio).toBeGreaterThan(0.01);
  expect(whiteRatio).toBeGreaterThan(0.9);
});
