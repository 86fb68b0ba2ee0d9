import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { format } from "date-fns/format";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";

test.use({ timezoneId: "America/New_York" });

test("a Phoenix company's late recovery, seen from New York", async ({
  company,
  openPhone,
}) => {
  await saveCompanySettings(company);
  const { id } = await createTruckAssignment(company);
  const localTime = set(subDays(Date.now(), 3), { hours: 23, minutes: 30 });
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  recovery.payload.recovered_at = fromZonedTime(
    localTime,
    "America/Phoenix",
  ).toISOString();
  await company.agent.pushOperations([...evidence, recovery]);

  const { page } = await openPhone(company.manager);
  await expect(
    page.getByLabel(`${format(localTime, "EEEE")}: 1 recovery`),
  ).toBeVisible();

  await page.goto(`/assignments/${id}`);
  await waitForText(page, "11:30 PM MST");
  await captureScreen(page, "assignment-other-time-zone", { height: 1800 });
});
