import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  answerStatus,
  chooseSpreadsheet,
  importMondayFile,
  interruptSecondBatch,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { pressButton, selectOption } from "@/test/e2e/support/inputActions";
import {
  buildCleanCsv,
  buildUntidyCsv,
  TUESDAY_CSV,
} from "@/test/support/spreadsheets";

test("import steps", async ({ company: { manager }, openPhone }) => {
  test.slow();
  const { page, goOffline, goOnline } = await openPhone(manager);
  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Choose a file")).toBeVisible();
  await captureScreen(page, "import-file");
  await goOffline();
  await page.getByText("Importing needs a signal").waitFor();
  await captureScreen(page, "import-offline");
  await goOnline();

  await chooseSpreadsheet(page, "Week 2.pdf", Buffer.from("%PDF-1.7"));
  await expect(page.getByText("This is a PDF")).toBeVisible();
  await captureScreen(page, "import-rejected");

  await chooseSpreadsheet(page, "Sun Valley week 2.csv", buildUntidyCsv(500));
  await page.getByText("Match the columns").waitFor();
  await captureScreen(page, "import-mapping", { allSizes: true });

  await page.getByRole("button", { name: "No, fix the spelling" }).click();
  await captureScreen(page, "import-spelling");
  await page.getByRole("button", { name: "Dismiss" }).click();

  await page.getByRole("button", { name: "Days Late: Not imported" }).click();
  await captureScreen(page, "import-column");
  await page.getByRole("radio", { name: /^Notes/ }).click();

  await submitMapping(page);
  await pressButton(page, "Review changes");
  await page.getByRole("radio", { name: "Invalid 3" }).click();
  await expect(page.getByText("Row 501")).toBeVisible();
  await captureScreen(page, "import-invalid-rows", { allSizes: true });

  await selectOption(page, "Left out 3");
  await captureScreen(page, "import-left-out");

  await page.getByRole("radio", { name: "New 495" }).click();
  await expect(page.getByText("Row 4", { exact: true })).toBeVisible();
  await captureScreen(page, "import-new-rows");

  await pressButton(page, /^Agent for new orders/);
  await captureScreen(page, "import-agent");
  await pressButton(page, "Dismiss");

  const { restoreConnection } = await interruptSecondBatch(page);
  await page.getByRole("button", { name: "Import 495 assignments" }).click();
  await expect(page.getByText("Import paused")).toBeVisible();
  await captureScreen(page, "import-paused");

  await restoreConnection();
  await page.getByText("495 assignments imported").waitFor();
  await captureScreen(page, "import-result");
});

test("import of a workbook with hidden content", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager);
  await page.getByRole("button", { name: "Import", exact: true }).click();
  // Describes the CSV file as the server describes such a workbook.
  await page.route("**/imports", async (route) => {
    await captureScreen(page, "import-uploading");
    const form = new FormData();
    form.append("file", new File([buildCleanCsv(40, "Docket")], "orders"));
    const { data: file } = await manager.api.post("/imports", form);
    const [sheet] = file.sheets;
    const sheets = [
      { ...sheet, name: "Current" },
      { ...sheet, name: "Old", is_hidden: true },
    ];
    await route.fulfill({
      json: { ...file, sheets, headerless_sheet_names: ["Cover"] },
      headers: { "Access-Control-Allow-Origin": "*" },
    });
  });
  await chooseSpreadsheet(page, "Orders.xlsx", Buffer.from("PK"));
  await page.getByText("Choose a column for the case number").waitFor();
  await captureScreen(page, "import-missing-column");
});

test("import of a file that changes orders", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/import");
  await importMondayFile(page);
  await chooseSpreadsheet(page, "Tuesday.csv", Buffer.from(TUESDAY_CSV));
  await submitMapping(page);
  await page.getByText("1 left to answer").waitFor();
  await captureScreen(page, "import-statuses", { allSizes: true });

  await answerStatus(page, "PEND-L2", "Hold");
  await pressButton(page, /^Reason for “PEND-L2”/);
  await captureScreen(page, "import-status-reason");
  await page.getByRole("radio", { name: "Other legal" }).click();
  await pressButton(page, "Review changes");
  const release = page.getByRole("checkbox", { name: /CR-V.*Release/ });
  await release.waitFor();
  await captureScreen(page, "import-changes", { allSizes: true });
  await release.click();

  await selectOption(page, "Same 1");
  await captureScreen(page, "import-same");

  await selectOption(page, "Missing 1");
  await expect(page.getByRole("checkbox", { name: /Soul/ })).not.toBeChecked();
  await captureScreen(page, "import-missing");

  const { assignments } = await manager.pullChanges();
  const { id } = assignments.find(({ status }) => status === "OnHold")!;
  await manager.updateAssignment(id, { status: "OnHold" });
  const { restoreConnection } = await interruptSecondBatch(page);
  await pressButton(page, "Apply 5 and add 2");
  await expect(page.getByText("At least 2 of 5 changes applied")).toBeVisible();
  await restoreConnection();
  await expect(page.getByText("1 change couldn’t be applied")).toBeVisible();
  await captureScreen(page, "import-changes-result", { height: 1300 });

  await pressButton(page, /Escape/);
  await expect(page.getByText("Active in client’s file")).toBeVisible();
  await captureScreen(page, "assignment-imported", { height: 1300 });
});
