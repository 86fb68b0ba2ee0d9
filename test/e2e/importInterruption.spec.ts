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
  await chooseSpreadsheet(page, "orders.csv", Buffer.from(buildCleanCsv(450)));
  await submitMapping(page);

  await page.getByRole("button", { name: "Import 450 assignments" }).click();
  await expect(
    page.getByText("At least 200 of 450 assignments added"),
  ).toBeVisible();
  await restoreConnection();
  await page.getByRole("button", { name: "Assign them" }).click();

  await expect(page.getByRole("radio", { name: "All 450" })).toBeVisible();
});
