import { expect, test } from "@/test/e2e/support/fixtures";
import {
  answerStatus,
  chooseSpreadsheet,
  importMondayFile,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { pressButton } from "@/test/e2e/support/inputActions";
import { TUESDAY_CSV } from "@/test/support/spreadsheets";

test("the next day's file stops orders, alerts their agent and opens no stopped order", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/import");
  await importMondayFile(page);
  const { page: agentPage } = await openPhone(agent);

  async function listOpenCaseNumbers() {
    const { assignments } = await manager.pullChanges();
    return assignments
      .filter(({ status }) => status === "Open")
      .map(({ case_number }) => case_number)
      .sort();
  }

  await test.step("classify the unknown statuses", async () => {
    await chooseSpreadsheet(page, "Tuesday.csv", Buffer.from(TUESDAY_CSV));
    await submitMapping(page);
    await expect(page.getByText("2 you answered before")).toBeVisible();
    await expect(
      page.getByRole("button", { name: "1 left to answer" }),
    ).toBeDisabled();
    await answerStatus(page, "PEND-L2", "Hold");
    await pressButton(page, "Review changes");
  });

  await test.step("review the changes", async () => {
    const getChange = (name: RegExp) => page.getByRole("checkbox", { name });
    await expect(getChange(/Altima.*Hold.*with Marcus Okafor/)).toBeChecked();
    await expect(getChange(/Sorento.*Close/)).toBeChecked();
    await expect(getChange(/Plate BRV 6604, was TMP 1180/)).toBeChecked();
    await expect(getChange(/CR-V.*Release/)).not.toBeChecked();
  });

  await test.step("apply the stops first", async () => {
    const openCaseNumbersByBatch: string[][] = [];
    await page.route("**/imports/*/batches", async (route) => {
      const response = await route.fetch();
      openCaseNumbersByBatch.push(await listOpenCaseNumbers());
      await route.fulfill({ response });
    });
    await pressButton(page, "Apply 4 and add 2");
    await expect(page.getByText("2 assignments imported")).toBeVisible();
    expect(openCaseNumbersByBatch).toEqual([
      ...Array(3).fill(["CS-3", "CS-4", "CS-6", "CS-7"]),
      ["CS-3", "CS-4", "CS-6", "CS-7", "CS-8"],
    ]);
  });

  await expect(agentPage.getByText("2 of your orders")).toBeVisible();
  await pressButton(agentPage, "I understand");
});
