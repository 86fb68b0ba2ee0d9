import type { Page } from "@playwright/test";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import { buildUntidyCsv } from "@/test/support/spreadsheets";

const STATUS_UPDATE_CSV = [
  "Account #,Status",
  "SV-40001,On hold",
  "SV-40002,On hold",
  "SV-40003,Active",
].join("\n");

async function selectAll(page: Page) {
  await page.getByRole("checkbox", { name: /^Select all/ }).click();
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return (await download).suggestedFilename();
}

test("a manager works 150 assignments on an intermittent connection", async ({
  company: { manager, agent },
  openPhone,
}) => {
  test.slow();
  const { page, goOffline, goOnline } = await openPhone(manager);

  await test.step("import, then assign offline", async () => {
    await pressButton(page, "Import");
    await chooseSpreadsheet(page, "Week 2.csv", buildUntidyCsv(155));
    await submitMapping(page);
    await pressButton(page, "Review changes");
    await pressButton(page, "Import 150 assignments");
    await pressButton(page, "Assign them");
    await page.getByRole("radio", { name: "All 150" }).waitFor();
    await goOffline();
    await selectAll(page);
    await pressButton(page, "Assign");
    await page.getByRole("radio", { name: agent.display_name }).click();
    await pressButton(page, `Assign to ${agent.display_name}`);
    await captureScreen(page, "assignments-assigned-offline");
    await pressButton(page, "Go back");
  });

  await test.step("create offline, with a case number that is taken", async () => {
    await pressButton(page, "New assignment");
    await fillField(page, "Case number", "SV-50001");
    await pressButton(page, "Use client Sun Valley Credit");
    await fillField(page, "Debtor name", "Lee Marsh");
    await fillField(page, "Address", "9 Alder Court, Boston, MA 02134");
    await pressButton(page, "Save");
    await captureScreen(page, "dispatch-pending");
    await manager.createAssignment({ case_number: "SV-50001" });
    await goOnline();
    await page.getByText(/^Already used/).waitFor({ timeout: 60_000 });
    await captureScreen(page, "assignment-form-duplicate");
    await fillField(page, "Case number", "SV-50002");
    await pressButton(page, "Save");
  });

  await test.step("hold what the client's next file stops", async () => {
    await pressButton(page, "Import");
    await chooseSpreadsheet(page, "Week 3.csv", Buffer.from(STATUS_UPDATE_CSV));
    await pressButton(page, "Use client Sun Valley Credit");
    await pressButton(page, "Check rows");
    await pressButton(page, "Review changes");
    await pressButton(page, "Apply 2 changes");
    await pressButton(page, "Done");
    await pressButton(page, /^2 holds not acknowledged/);
    await captureScreen(page, "assignments-unacknowledged");
    await pressButton(page, "Go back");
  });

  await test.step("resolve the flag of a recovery made during a hold", async () => {
    const { assignments } = await agent.pullChanges();
    const { id } = assignments.find(({ status }) => status === "Open")!;
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await manager.updateAssignment(id, { status: "OnHold" });
    await expect(
      agent.pushOperations([...evidence, recovery]),
    ).rejects.toThrow();
    await pressButton(page, /^1 flagged for review/);
    await pressButton(page, /, Flagged,/);
    await captureScreen(page, "assignment-flagged-recovery");
    await pressButton(page, /^Resolve/);
    await pressButton(page, "Mark resolved");
    await pressButton(page, "Go back");
    await captureScreen(page, "assignments-all-clear");
    await pressButton(page, "Go back");
  });

  await test.step("release the holds", async () => {
    await pressButton(page, "3 On hold");
    await pressButton(page, "Select");
    await selectAll(page);
    await pressButton(page, "Release");
    await captureScreen(page, "assignments-bulk-release");
    await pressButton(page, "Release holds");
    await pressButton(page, "Go back");
  });

  await test.step("notify the police, share the report and close", async () => {
    const { assignments } = await agent.pullChanges();
    const { evidence, recovery } = buildRecoveryWithEvidence(
      assignments[0]!.id,
    );
    await agent.pushOperations([...evidence, recovery]);
    await pressButton(page, /^Police not notified/);
    await pressButton(page, /, Recovered,/);
    await pressButton(page, "Notify police");
    await fillField(page, "Agency", "Boston Police Department");
    await pressButton(page, "Save notification");
    expect(await downloadFile(page, "Share report")).toMatch(/\.pdf$/);
    await pressButton(page, "Close");
    await pressButton(page, "Close assignment");
    await pressButton(page, "Go back");
  });

  await test.step("open the hold sheet offline", async () => {
    await pressButton(page, "Remove Police not notified");
    await waitUntilSynced(page);
    await goOffline();
    await pressButton(page, "Select");
    await selectAll(page);
    await pressButton(page, "Hold");
    await page.getByText("No signal", { exact: true }).waitFor();
    await captureScreen(page, "assignments-hold-offline");
    await pressButton(page, "Dismiss");
    await pressButton(page, "Cancel");
  });

  await test.step("export, first without a connection", async () => {
    await pressButton(page, "More");
    await pressButton(page, /^Export this list/);
    await page.getByRole("button", { name: "Try again" }).waitFor();
    await captureScreen(page, "assignments-export-offline");
    await goOnline();
    await pressButton(page, "More");
    expect(await downloadFile(page, /^Export this list/)).toMatch(/\.xlsx$/);
  });
});
