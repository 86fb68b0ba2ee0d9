import type { Page } from "@playwright/test";

import { buildCreation } from "@/test/support/operationInputs";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import {
  getMessages,
  rejectMessages,
} from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const CLIENTS = [
  ["Copper State Auto Credit", "copper@example.com"],
  ["Redrock Motor Acceptance", "redrock@example.com"],
  [
    "Saguaro Valley Federal Credit Union of Greater Maricopa County",
    "saguaro@example.com",
  ],
] as const;

function logAttempt({ agent }: TestCompany, assignment_id: string) {
  return agent.pushOperations([
    buildCreation("attempts", {
      assignment_id,
      result: "asset_not_present" as const,
      note: "Gate code 4411",
      at: new Date().toISOString(),
    }),
  ]);
}

async function enableDailyUpdates(page: Page, name: string, address: string) {
  await page.goto("/clients");
  await pressButton(page, new RegExp(`^${name}`));
  await pressButton(page, /^Updates and e-mails/);
  await selectOption(page, "Every day");
  await fillField(page, "Contact e-mail", address);
  await pressButton(page, "Save");
  await expect(page.getByText(address, { exact: true })).toBeVisible();
}

test("a manager sends a day's updates to three clients", async ({
  company,
  openPhone,
}) => {
  await saveCompanySettings(company);
  for (const [index, [client_name]] of [...CLIENTS, CLIENTS[0]].entries()) {
    const { id } = await createTruckAssignment(company, {
      case_number: `27-0114${index}`,
      client_name,
      ...(index > 0 && { vin: null }),
    });
    await logAttempt(company, id);
  }
  const { page } = await openPhone(company.manager, "/updates");
  await expect(page.getByText("Keep your clients informed")).toBeVisible();
  await captureScreen(page, "updates-setup");
  for (const [name, address] of CLIENTS)
    await enableDailyUpdates(page, name, address);
  await captureScreen(page, "updates-client");
  await pressButton(page, /^Updates and e-mails/);
  await captureScreen(page, "updates-settings", { allSizes: true });

  await page.goto("/");
  await pressButton(page, /^4 client updates due/);
  await expect(page.getByText("Drafts (4)")).toBeVisible();
  await captureScreen(page, "updates-drafts", { allSizes: true });
  await pressButton(page, "Edit the update on 27-01143");
  await fillField(
    page,
    "Update",
    "A neighbor says it’s here <b>Sundays</b> & holidays.\nWe go back then.",
  );
  await captureScreen(page, "updates-edit");
  await pressButton(page, "Save");
  await expect(page.getByText("Update saved")).toBeVisible();
  await page.reload();
  await pressButton(page, "Send 4 updates");
  await captureScreen(page, "updates-confirmation");
  await page.getByRole("button", { name: "Approve and send" }).dblclick();

  await expect(page.getByText("Accepted", { exact: true })).toHaveCount(3);
  await captureScreen(page, "updates-accepted", { allSizes: true });
  for (const [, address] of CLIENTS) {
    expect(await getMessages(address)).toEqual([
      expect.objectContaining({
        body: expect.not.stringContaining("Gate code"),
      }),
    ]);
  }
});

test("an outdated edit, a lost response and a rejected address end in one e-mail", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  await rejectMessages("wrong@example.com");
  const { page } = await openPhone(company.manager);
  await enableDailyUpdates(page, "Copper State", "wrong@example.com");
  await pressButton(page, "Go to Updates due");
  await pressButton(page, /^Edit the update/);
  await fillField(page, "Update", "We go out tonight.");
  await logAttempt(company, id);
  await pressButton(page, "Save");
  await expect(
    page.getByText("The order changed after this edit"),
  ).toBeVisible();
  await captureScreen(page, "updates-outdated");
  await pressButton(page, /^Edit the update/);
  await captureScreen(page, "updates-outdated-edit");
  await pressButton(page, "Use this text");
  await pressButton(page, "Save");

  await page.route("**/approvals", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, /^Send the update/);
  await pressButton(page, "Approve and send");
  await expect(page.getByText("1 e-mail to check")).toBeVisible();
  await captureScreen(page, "updates-lost-response");
  await page.goto("/");
  await pressButton(page, /^1 client e-mail to check/);
  await pressButton(page, /^Copper State Auto Credit, Not sent/);
  await expect(page.getByText("550 No such user")).toBeVisible();
  await captureScreen(page, "updates-rejected", { allSizes: true });

  await enableDailyUpdates(page, "Copper State", "right@example.com");
  await page.goto("/updates?view=emails");
  await pressButton(page, /^Copper State Auto Credit, Not sent/);
  await pressButton(page, "Try again");
  await expect(page.getByText(/accepted it for delivery/)).toBeVisible();
  await captureScreen(page, "updates-retried");
  expect(await getMessages("right@example.com")).toHaveLength(1);
});

test("Updates due says that it needs a signal", async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone(company.manager);
  await page.route("**/client-updates", (route) => route.abort());

  await page.goto("/updates");

  await expect(page.getByText("This needs a signal")).toBeVisible();
  await captureScreen(page, "updates-offline");
});
