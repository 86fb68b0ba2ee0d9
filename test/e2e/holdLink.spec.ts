import { createHoldLink } from "@/lib/holdLinks/requests";
import { expect, test } from "@/test/e2e/support/fixtures";
import { fillHoldForm } from "@/test/e2e/support/holdLinkActions";
import { pressButton } from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTowEvent,
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";

test("a hold from the page alerts the agent, then shows as acknowledged", async ({
  company,
  openPhone,
  page: clerkPage,
}) => {
  await saveCompanySettings(company);
  const { client_id } = await createTruckAssignment(company, {
    client_reference: "0048-2210",
  });
  const { page: agentPage } = await openPhone(company.agent);
  const { page: managerPage } = await openPhone(
    company.manager,
    `/clients/${client_id}`,
  );
  await pressButton(managerPage, "Create link");
  await clerkPage.goto(await managerPage.getByText("/hold?token=").innerText());

  await fillHoldForm(clerkPage, "48 2210");
  await clerkPage.getByRole("button", { name: "Place hold" }).dblclick();
  await waitForText(clerkPage, "waiting for the agent");
  await clerkPage.reload();
  await expect(agentPage.getByRole("alertdialog")).toContainText(
    /The client put this order on hold.*Paid in full tonight/s,
  );

  await pressButton(agentPage, "I understand");
  await waitForText(clerkPage, "On hold and acknowledged");
  await expect(clerkPage.locator("body")).not.toContainText(/Delgado|Okafor/);

  await managerPage.goto("/");
  await pressButton(managerPage, /^1 hold from a client/);
  await pressButton(managerPage, "Mark as seen");
  await waitForText(managerPage, "All clear");
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("the page places a hold and updates its status", async ({
    company,
    page,
  }) => {
    const { id, client_id, vin } = await createTruckAssignment(company);
    await page.goto(await createHoldLink(company.manager.api, client_id));
    await fillHoldForm(page, vin!);
    await pressButton(page, "Place hold");
    await waitForText(page, "waiting for the agent");

    await createTowEvent(company, id, 2);

    await waitForText(page, "The vehicle is already on hook");
  });
});
