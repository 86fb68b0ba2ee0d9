import { expect, test } from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  interruptSecondBatch,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { buildCleanCsv } from "@/test/support/spreadsheets";

test("an import that loses a batch's response resumes and adds each assignment once", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/import");
  const { restoreConnection } = await interruptSecondBatch(page);
  await chooseSpreadsheet(page, "orders.csv", Buffer.from(buildCleanCsv(550)));
  await submitMapping(page);

  await page.getByRole("button", { name: "Import 550 assignments" }).click();
  await expect(
    page.getByText("At least 250 of 550 assignments added"),
  ).toBeVisible();
  await restoreConnection();
  await page.getByRole("button", { name: "Assign them" }).click();

  await expect(page.getByRole("radio", { name: "All 550" })).toBeVisible();
});
