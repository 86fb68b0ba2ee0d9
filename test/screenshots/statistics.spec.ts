import type { Page } from "@playwright/test";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { secondsInDay } from "date-fns/constants";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton, selectOption } from "@/test/e2e/support/inputActions";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";

async function pickDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByLabel("Selected date").fill(date);
  await pressButton(page, "Done");
}

test("a manager reads the month's figures, then one client's", async ({
  seededCompany: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager);
  await pressButton(page, "Open menu");
  await pressButton(page, "Reports");
  await expect(page.getByText("All figures")).toBeVisible();
  await captureScreen(page, "statistics", { allSizes: true });
  await page.getByText("Time to acknowledge a hold").scrollIntoViewIfNeeded();
  await captureScreen(page, "statistics-figures", { allSizes: true });

  await selectOption(page, "By agent");
  await expect(page.getByRole("heading", { name: "Agents" })).toBeVisible();
  await captureScreen(page, "statistics-agents");
  await pressButton(page, /^Period/);
  await captureScreen(page, "statistics-period", { allSizes: true });
  await selectOption(page, "Last 7 days");

  await selectOption(page, "By client");
  await pressButton(page, /^Copper State/);
  await expect(page.getByText("Export an audit")).toBeVisible();
  await captureScreen(page, "statistics-client");
  const download = page.waitForEvent("download");
  await pressButton(page, "Export to Excel");
  expect((await download).suggestedFilename()).toMatch(
    /^Report Copper State .+\.xlsx$/,
  );

  await pressButton(page, /^Export an audit/);
  await expect(
    page.getByRole("heading", { name: "Audit exports" }),
  ).toBeVisible();
  await page.goBack();

  await pressButton(page, /^Tows confirmed beforehand/);
  await expect(
    page.getByRole("button", { name: /, Confirmed$/ }).first(),
  ).toBeVisible();
  await captureScreen(page, "statistics-samples", { allSizes: true });
});

test("a figure leads to every archived assignment, page by page", async ({
  company: { manager, server },
  openPhone,
}) => {
  const assignmentIds: string[] = [];
  for (const batchName of ["A", "B"]) {
    const creations = Array.from({ length: 30 }, (_, index) =>
      buildAssignmentCreation({
        case_number: `${batchName}-${index}`,
        client_name:
          "Copper State Teachers and Public Employees Federal Credit Union",
      }),
    );
    assignmentIds.push(...creations.map(({ record_id }) => record_id));
    await manager.pushOperations(creations);
    await manager.pushOperations(
      creations.map(({ record_id }) =>
        buildAssignmentUpdate(
          { id: record_id, version: 1 },
          { status: "Closed", close_reason: "paid" },
        ),
      ),
    );
  }
  await shiftTime(manager.company_id, 100 * secondsInDay);
  const user = await signInUser(server, manager);
  const { created_at } = await user.getAssignment(assignmentIds[0]!);
  const { page } = await openPhone(user, "/statistics");
  await expect(page.getByText("Nothing in this period")).toBeVisible();
  await captureScreen(page, "statistics-empty");

  await pressButton(page, /^Period/);
  await selectOption(
    page,
    formatInTimeZone(
      created_at,
      (await user.pullChanges()).company!.time_zone,
      "MMM yyyy",
    ),
  );
  await expect(page.getByText("0% recovery rate · 60 received")).toBeVisible();
  await captureScreen(page, "statistics-long-name");
  await pressButton(page, /^Recovery rate/);
  await expect(page.getByText(/^B-29 /)).toBeVisible();
  await captureScreen(page, "statistics-samples-archived");
  await expect(async () => {
    await page
      .getByRole("button", { name: /Not recovered$/ })
      .last()
      .scrollIntoViewIfNeeded();
    expect(await page.getByText(/^A-0 /).count()).toBe(1);
  }).toPass();
  await pressButton(page, /, A-0 /);
  await expect(page.getByText("Closed", { exact: true }).first()).toBeVisible();
});

test("a manager corrects a report's custom dates", async ({
  company: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/statistics");
  const orderError = page.getByText("The last day can’t be before the first");
  await pressButton(page, /^Period/);
  await pressButton(page, "Choose other dates");
  await pickDate(page, "Last day", "2025-02-14");
  await pressButton(page, "Show report");
  await expect(orderError).toBeVisible();
  await captureScreen(page, "statistics-dates-error");

  await pickDate(page, "First day", "2024-11-20");
  await expect(orderError).toBeHidden();
  await pressButton(page, "Show report");

  await expect(page).toHaveURL(/startDate=2024-11-20&endDate=2025-02-14/);
  await expect(page.getByText("Nov 20, 2024 – Feb 14, 2025")).toBeVisible();
  await captureScreen(page, "statistics-custom-period");
});

test("statistics need a connection", async ({
  company: { manager },
  openPhone,
}) => {
  const { page, goOffline, goOnline } = await openPhone(manager, "/statistics");
  await pressButton(page, /^Period/);
  await pressButton(page, "Choose other dates");
  await captureScreen(page, "statistics-dates");
  await pressButton(page, "Show report");
  await goOffline();
  await pressButton(page, /^Period/);
  await selectOption(page, "Last year");
  await expect(page.getByText("This needs a signal")).toBeVisible();
  await captureScreen(page, "statistics-offline");

  await goOnline();
  await pressButton(page, "Try again");
  await pressButton(page, /^Received/);
  await expect(page.getByText("No orders to list")).toBeVisible();
  await captureScreen(page, "statistics-samples-empty");
});
