import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { pressShutter } from "@/test/e2e/support/pressShutter";
import { drawSignature } from "@/test/e2e/support/recoveryActions";
import {
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

/** Saves the file beside the pictures, and returns its request. */
async function downloadFile(page: Page, button: string | RegExp, name: string) {
  const request = page.waitForRequest(/recovery-report|exports/);
  const download = page.waitForEvent("download");
  await pressButton(page, button);
  await (await download).saveAs(`screenshots/${name}`);
  return request;
}

test("a restored recovery draft takes the hook's time and position", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations(buildRecoveryWithEvidence(id).evidence);
  const { page } = await openPhone(agent, `/assignments/${id}/recover`);
  await page.getByText("GPS", { exact: true }).waitFor();
  await fillField(page, "Storage destination", "East lot");
  const hook = { at: new Date().toISOString(), lat: 33.5, lng: -111.9 };
  await agent.pushOperations([
    buildCreation("tow_events", {
      assignment_id: id,
      event_type: "hooked" as const,
      ...hook,
    }),
  ]);

  await page.goto(`/assignments/${id}`);
  await page.getByRole("button", { name: "Release vehicle" }).waitFor();
  await pressButton(page, "Mark Recovered");
  await pressButton(page, "Add a signature (optional)");
  await drawSignature(page);
  await pressButton(page, "Save");
  await page
    .getByText(/^Debtor · /)
    .last()
    .waitFor();
  await captureScreen(page, "recover-debtor-signature", { height: 1150 });
  await pressButton(page, "Confirm recovery");

  const office = await openPhone(manager, `/assignments/${id}`);
  await downloadFile(office.page, "Share report", "debtor-signature.pdf");
  expect((await manager.getAssignment(id)).recovery).toMatchObject({
    storage_destination: "East lot",
    recovered_at: expect.stringContaining(hook.at.slice(0, 19)),
    lat: hook.lat,
  });
});

test("a form's photo survives a restart, and a discarded one is never sent", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}/attempt`);
  for (let index = 0; index < 4; index++) {
    await pressButton(page, "Take photo");
    await pressShutter(page);
    await pressButton(page, "Remove photo");
  }
  await pressButton(page, "Take photo");
  await pressShutter(page);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();

  await page.reload();
  await pressButton(page, "View photo");
  await captureScreen(page, "attempt-photo-viewer");
  await pressButton(page, "Close photo");
  await captureScreen(page, "attempt-restored-photo", { height: 950 });
  await pressButton(page, "Close");
  await pressButton(page, "Discard");
  await waitUntilSynced(page);

  expect((await manager.getAssignment(id)).photos).toEqual([]);
});

test("a withdrawn photo leaves the gallery, and a manager can open it", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page } = await openPhone(agent, `/assignments/${id}/photos`);
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Gallery");
  await (await fileChooser).setFiles("assets/icon.png");

  await pressButton(page, "Photo");
  await pressButton(page, "Withdraw photo");
  await page.getByLabel("Personal photo").click();
  await captureScreen(page, "photo-withdrawal", { allSizes: true });
  await pressButton(page, "Withdraw");

  await expect(page.getByText("No photos yet")).toBeVisible();
  const office = await openPhone(manager, `/assignments/${id}`);
  await office.page.getByText("Photo withdrawn").waitFor();
  await office.page.getByText("1 withdrawn photo").scrollIntoViewIfNeeded();
  await captureScreen(office.page, "photo-withdrawn-card");
  await pressButton(office.page, "1 withdrawn photo");
  await expect(
    office.page.getByText("Withdrawn: Personal photo"),
  ).toBeVisible();
  await captureScreen(office.page, "photo-withdrawn");
});

test("internal notes leave only by a manager's choice", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    notes: "Gate code 4471",
  });
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await agent.pushOperations([...evidence, recovery]);
  const { page } = await openPhone(manager, `/assignments/${id}`);

  await pressButton(page, "Share report");
  await captureScreen(page, "share-internal-notes", { allSizes: true });
  const pdfRequest = await downloadFile(
    page,
    /^With internal notes/,
    "internal-notes.pdf",
  );
  await page.goto("/assignments");
  await pressButton(page, "More");
  await captureScreen(page, "export-internal-notes");
  const exportRequest = await downloadFile(
    page,
    /^Export this list/,
    "export.xlsx",
  );

  expect(pdfRequest.url()).toContain("include_internal_notes=true");
  expect(exportRequest.postDataJSON().include_internal_notes).toBe(false);
});
