import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  interruptSecondBatch,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { buildCleanCsv, buildUntidyCsv } from "@/test/support/spreadsheets";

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
  await expect(page.getByText("Row 500")).toBeVisible();
  await captureScreen(page, "import-invalid-rows", { allSizes: true });

  await page.getByRole("radio", { name: "495 New" }).click();
  await expect(page.getByText("Row 4", { exact: true })).toBeVisible();
  await captureScreen(page, "import-new-rows");

  await page.getByRole("button", { name: "Continue with" }).click();
  await captureScreen(page, "import-agent");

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
      { ...sheet, name: "Current", hidden_row_count: 12 },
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

  await page.getByRole("button", { name: "Docket: Not imported" }).click();
  await page.getByRole("radio", { name: "Case number" }).click();
  await submitMapping(page);
  await expect(page.getByText("12 hidden rows are left out")).toBeVisible();
  await captureScreen(page, "import-hidden-rows");
});
