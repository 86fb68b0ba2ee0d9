import type { Page } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";

import type { Schemas } from "@/lib/api/types";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton, selectOption } from "@/test/e2e/support/inputActions";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import { buildAssignmentCreation } from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";

const LONG_CLIENT_NAME =
  "Copper State Teachers and Public Employees Federal Credit Union";
const EXPORT_TIMEOUT_MS = 60_000;

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return download;
}

test("a manager exports an audit from the client's page", async ({
  company,
  openPhone,
}) => {
  await createTruckAssignment(company);
  const { page } = await openPhone(company.manager, "/clients");
  await pressButton(page, /^Copper State/);
  await pressButton(page, /^Export an audit/);
  await expect(page.getByText("No exports yet")).toBeVisible();
  await captureScreen(page, "audit-empty");

  await pressButton(page, "New export");
  await selectOption(page, "Last quarter");
  await pressButton(page, "Start export");
  await expect(page.getByText(/had no orders in these dates/)).toBeVisible();
  await captureScreen(page, "audit-form", { allSizes: true });

  await selectOption(page, "This month");
  await page.getByRole("button", { name: "Start export" }).dblclick();
  await expect(page.getByText("Ready", { exact: true })).toHaveCount(1, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  await captureScreen(page, "audit-ready", { allSizes: true });

  const download = await downloadFile(page, "Share ZIP");
  expect(download.suggestedFilename()).toMatch(/^Audit Copper State .+\.zip$/);
});

test("an export started on one phone is canceled on another", async ({
  company: { manager },
  openPhone,
}) => {
  for (const batchName of ["A", "B", "C"]) {
    await manager.pushOperations(
      Array.from({ length: 50 }, (_, index) =>
        buildAssignmentCreation({
          case_number: `${batchName}-${index}`,
          client_name: LONG_CLIENT_NAME,
        }),
      ),
    );
  }
  const firstPhone = await openPhone(manager, "/audit-export");
  await pressButton(firstPhone.page, "New export");
  await pressButton(firstPhone.page, /^Client/);
  await selectOption(firstPhone.page, LONG_CLIENT_NAME);
  await pressButton(firstPhone.page, "Start export");
  await expect(firstPhone.page.getByText(/ of 150 done/)).toBeVisible();
  await firstPhone.page.close();

  const { page } = await openPhone(manager, "/audit-export");
  await expect(page.getByText(/^[1-9]\d* of 150 done/)).toBeVisible();
  await captureScreen(page, "audit-running");
  await pressButton(page, "Cancel");
  await pressButton(page, "Cancel export");

  await expect(page.getByText("No exports yet")).toBeVisible();
});

test("a failed export, and then no signal", async ({ company, openPhone }) => {
  const { id, client_id, created_at } = await createTruckAssignment(company);
  const failedExport: Schemas["AuditExportRecord"] = {
    id,
    client_id,
    start_date: "2026-10-01",
    end_date: "2026-12-31",
    state: "failed",
    total_count: 1240,
    completed_count: 17,
    byte_count: null,
    created_at,
    expires_at: created_at,
  };
  const { page } = await openPhone(company.manager, `/clients/${client_id}`);
  await page.route(/\/audit-exports$/, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { audit_exports: [failedExport] },
    }),
  );
  await pressButton(page, /^Export an audit/);
  await expect(page.getByText("Failed")).toBeVisible();
  await captureScreen(page, "audit-failed");

  await page.unrouteAll();
  await page.context().setOffline(true);
  await pressButton(page, "Try again");
  await pressButton(page, "Start export");
  await expect(page.getByText("Not started")).toBeVisible();
  await captureScreen(page, "audit-offline");
});

test("an archived order has a case file", async ({ company, openPhone }) => {
  const { server, manager } = company;
  const { id } = await createTruckAssignment(company);
  await manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "paid",
  });
  await shiftTime(manager.company_id, 31 * secondsInDay);
  const { page } = await openPhone(
    await signInUser(server, manager),
    `/assignments/${id}`,
  );

  const download = await downloadFile(page, /^Case file/);

  expect(download.suggestedFilename()).toBe("Case file 27-01142.pdf");
  await captureScreen(page, "audit-case-file-row");
});
