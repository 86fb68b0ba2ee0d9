import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import {
  createTowEvent,
  createTruckAssignment,
} from "@/test/e2e/support/towRecords";

test("an edit and a merge reach the agent's police read-out", async ({
  company,
  openPhone,
}) => {
  await createTruckAssignment(company);
  const { id } = await createTruckAssignment(company, {
    case_number: "27-01143",
    client_name: "Copper St. Auto",
    vin: null,
  });
  await createTowEvent(company, id, 2);
  const { page } = await openPhone(company.manager, "/clients");
  await expect(page.getByText("Copper St. Auto")).toBeVisible();
  await captureScreen(page, "clients");

  await pressButton(page, /^Copper St\. Auto/);
  await pressButton(page, "Edit");
  await fillField(
    page,
    "Legal owner’s address",
    "88 Fictional Plaza, Suite 400, Phoenix, AZ 85004",
  );
  await fillField(page, "Legal owner’s phone", "555");
  await pressButton(page, "Save");
  await expect(page.getByText(/^Enter the full number/)).toBeVisible();
  await captureScreen(page, "client-form", { allSizes: true });
  await fillField(page, "Legal owner’s phone", "602 555 0188");
  await pressButton(page, "Save");

  await pressButton(page, /^Merge into another client/);
  await pressButton(page, /^Client to keep/);
  await page.getByRole("radio", { name: /^Copper State/ }).click();
  await page.route(
    "**/merge",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, "Merge");
  await expect(page.getByText("They may have been merged")).toBeVisible();
  await captureScreen(page, "client-merge");
  await pressButton(page, "Merge");
  await expect(
    page.getByText("Merged into Copper State Auto Credit"),
  ).toBeVisible();
  await expect(page.getByText("Active · 2 current orders")).toBeVisible();
  await captureScreen(page, "client", { allSizes: true });

  const { page: agentPage } = await openPhone(
    company.agent,
    `/assignments/${id}/police`,
  );
  await expect(agentPage.getByText("Copper State Auto Credit")).toBeVisible();
  await expect(
    agentPage.getByText(/88 Fictional Plaza.*\(602\) 555-0188/),
  ).toBeVisible();
});

test("the first client is added once the connection returns", async ({
  company,
  openPhone,
}) => {
  const { page, goOffline, goOnline } = await openPhone(
    company.manager,
    "/clients",
  );
  await expect(page.getByText("No clients yet")).toBeVisible();
  await captureScreen(page, "clients-empty");

  await pressButton(page, "New client");
  await fillField(page, "Name", "North Bank");
  await goOffline();
  await pressButton(page, "Add client");
  await expect(page.getByText("Not saved")).toBeVisible();
  await goOnline();
  await pressButton(page, "Add client");

  await expect(page.getByRole("button", { name: /^North Bank/ })).toBeVisible();
});
