import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";

const FULL_HEIGHT = 1850;

test("a new assignment", async ({ seededCompany: { manager }, openPhone }) => {
  const { assignments } = await manager.pullChanges();
  const { page } = await openPhone(manager, "/assignments/new");
  await expect(
    page.getByRole("textbox", { name: "Case number" }),
  ).toBeVisible();
  await captureScreen(page, "assignment-form-new", {
    allSizes: true,
    height: FULL_HEIGHT,
  });

  await page
    .getByRole("textbox", { name: "Case number" })
    .fill(assignments[0]!.case_number);
  await page.getByRole("textbox", { name: "Coordinates" }).fill("33.3987");
  await page.getByRole("textbox", { name: "VIN" }).fill("1HGCM82633AO04352");
  await page.getByRole("textbox", { name: "Year" }).fill("19");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByRole("textbox", { name: "Case number" }),
  ).toBeFocused();
  await captureScreen(page, "assignment-form-errors", { height: FULL_HEIGHT });
  await page.getByRole("button", { name: /^Assigned agent/ }).click();
  await captureScreen(page, "assignment-form-agents");
});

test("an edit with a concurrent change", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    lat: 39.9612,
    lng: -82.9988,
    plate: "7ABX 219",
  });
  const { page } = await openPhone(manager, `/assignments/${id}/edit`);
  await page
    .getByRole("textbox", { name: "Address" })
    .fill("52 Example Lane, Dayton, OH 45402");
  await page.getByRole("textbox", { name: "VIN" }).fill("1HGCM82633A004353");
  await agent.updateAssignment(id, { notes: "Gate code 4471" });
  await expect(page.getByText(/^Changed since you started/)).toBeVisible();
  await captureScreen(page, "assignment-form-edit", {
    allSizes: true,
    height: FULL_HEIGHT,
  });
});
