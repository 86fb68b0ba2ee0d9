import type { Page } from "@playwright/test";

import {
  createHoldLink,
  fetchHoldLinks,
  revokeHoldLink,
} from "@/lib/holdLinks/requests";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { fillHoldForm } from "@/test/e2e/support/holdLinkActions";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

test.beforeEach(({ company }) => saveCompanySettings(company));

async function placeHold(page: Page, url: string, accountOrVin: string) {
  await page.goto(url);
  await fillHoldForm(page, accountOrVin);
  await pressButton(page, "Place hold");
  await waitForText(page, "Place another hold");
}

test("hold page", async ({ company, page }) => {
  const { api } = company.manager;
  const { id, client_id } = await createTruckAssignment(company);
  const url = await createHoldLink(api, client_id);
  await page.goto(url);
  await captureScreen(page, "hold-page-form", { allSizes: true });

  await fillHoldForm(page, "--");
  await pressButton(page, "Place hold");
  await waitForText(page, "Enter the account number or VIN.");
  await captureScreen(page, "hold-page-invalid");

  await fillField(page, "Account number or VIN", "88-1040");
  await pressButton(page, "Place hold");
  await waitForText(page, "Your hold is kept");
  await captureScreen(page, "hold-page-unmatched");

  await placeHold(page, url, "27-01142");
  await captureScreen(page, "hold-page-waiting", { allSizes: true });

  await page.context().setOffline(true);
  await waitForText(page, "This status may be out of date");
  await createTowEvent(company, id, 2);
  await page.context().setOffline(false);
  await waitForText(page, "already on hook");
  await expect(page.getByRole("alert")).toBeHidden();
  await captureScreen(page, "hold-page-on-hook");

  const [link] = await fetchHoldLinks(api, client_id);
  await revokeHoldLink(api, link!.id);
  await waitForText(page, "This link has been revoked");
  await captureScreen(page, "hold-page-revoked");
});

test("hold page after the agent and the office respond", async ({
  company,
  openPhone,
  page,
}) => {
  const { manager, agent } = company;
  const { id, client_id } = await createTruckAssignment(company);
  const agentPhone = await openPhone(agent);
  await placeHold(
    page,
    await createHoldLink(manager.api, client_id),
    "27-01142",
  );

  await pressButton(agentPhone.page, "I understand");
  await waitForText(page, "On hold and acknowledged");
  await captureScreen(page, "hold-page-acknowledged");

  await manager.updateAssignment(id, { status: "Open" });
  await waitForText(page, "The office has released this hold");
  await captureScreen(page, "hold-page-released");
});

test("hold link creation and revocation", async ({ company, openPhone }) => {
  const { client_id } = await createTruckAssignment(company);
  const { page, context, goOffline } = await openPhone(
    company.manager,
    `/clients/${client_id}`,
  );
  const revokeButtons = page.getByRole("button", { name: /^Revoke the link/ });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);

  await page.getByRole("button", { name: "Create link" }).dblclick();
  const url = await page.getByText("/hold?token=").innerText();
  await captureScreen(page, "hold-link-new", { allSizes: true });
  await pressButton(page, "Share link");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(url);
  await pressButton(page, "Done");
  await expect(revokeButtons).toHaveCount(1);

  await page.route("**/hold-links", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, "Create another link");
  await waitForText(page, "The link didn’t arrive");
  await expect(revokeButtons).toHaveCount(2);
  await revokeButtons.last().click();
  await pressButton(page, "Revoke link");
  await waitForText(page, "Link revoked");
  await expect(revokeButtons).toHaveCount(1);

  await page.unrouteAll();
  await goOffline();
  await page.reload();
  await waitForText(page, "Couldn’t load the links");
  await captureScreen(page, "hold-link-offline");
});

test("holds from clients", async ({ company, openPhone, page: clerkPage }) => {
  const { client_id } = await createTruckAssignment(company);
  const url = await createHoldLink(company.manager.api, client_id);
  const { page } = await openPhone(company.manager);
  await placeHold(clerkPage, url, "27-01142");
  await placeHold(clerkPage, url, "88-1040");

  await waitForText(page, "2 holds from clients");
  await captureScreen(page, "hold-link-dispatch");
  await pressButton(page, /^2 holds from clients/);
  await captureScreen(page, "hold-link-review", { allSizes: true });
  await pressButton(page, "Open 27-01142");
  await waitForText(page, "The client put this order on hold");
  await captureScreen(page, "hold-link-history", { height: 1500 });

  await page.goto(`/clients/${client_id}`);
  await page.getByText("Last used").scrollIntoViewIfNeeded();
  await captureScreen(page, "hold-link-card", { allSizes: true });
  await pressButton(page, /^1 hold waiting for an order/);
  await captureScreen(page, "hold-link-pending");
  await pressButton(page, "Dismiss the hold on 88-1040");
  await pressButton(page, "Dismiss hold");
  await waitForText(clerkPage, "This hold stops none of your orders");
  await expect(page.getByText("waiting for an order")).toHaveCount(0);
});
