import type { Page } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { createRunList } from "@/test/e2e/support/runLists";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import { shiftTime } from "@/test/support/realServer/devClient";

const VEHICLE = {
  debtor_name: "Juan Gonzalez Lopez",
  plate: "B0X 1I7",
  vin: "1HGCM82633A004352",
};
const SEARCHES = ["BOX1I7", "AOO4352", `I${VEHICLE.vin}`, "Gonzales"];

async function expectSearchesToFindVehicle(page: Page) {
  for (const search of SEARCHES) {
    await page.getByRole("searchbox").fill("ZZZ 999");
    await expect(page.getByText(VEHICLE.debtor_name)).toBeHidden();
    await page.getByRole("searchbox").fill(search);
    await waitForText(page, VEHICLE.debtor_name);
  }
  await waitForText(page, "Similar names");
}

test("misread plates and misspelt names", async ({ company, openPhone }) => {
  const { manager, agent } = company;
  await createTruckAssignment(company, VEHICLE);
  for (const debtor_name of ["DOE PAT G", "Pat Doe I", "Ana De La Cruz"])
    await manager.createAssignment({ debtor_name, vin: null });
  const { url } = await createRunList(company, []);

  const office = await openPhone(manager, "/assignments");
  await waitForText(office.page, "Ana De La Cruz");
  await captureScreen(office.page, "assignments-debtor-names");
  await expectSearchesToFindVehicle(office.page);

  const { page } = await openPhone(agent, `${url}/add-stops`);
  await expectSearchesToFindVehicle(page);
  await captureScreen(page, "add-stops-similar-names", { allSizes: true });
});

test("misread plates and misspelt names in the archive", async ({
  company,
  openPhone,
}) => {
  const { manager } = company;
  const { id } = await createTruckAssignment(company, VEHICLE);
  await manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "paid",
  });
  await shiftTime(manager.company_id, 31 * secondsInDay);

  const { page } = await openPhone(manager, "/assignments");

  await expectSearchesToFindVehicle(page);
  await captureScreen(page, "assignments-archive-similar-names");
});
