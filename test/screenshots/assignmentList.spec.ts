import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { buildAssignmentCreation } from "@/test/support/operationInputs";

test("an agent's list and search", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { page } = await openPhone(agent, "/assignments");
  const searchBox = page.getByRole("searchbox");
  await expect(searchBox).toBeVisible();
  await captureScreen(page, "assignments-agent", { allSizes: true });

  await searchBox.fill("Delgardo");
  await expect(page.getByText("Similar names")).toBeVisible();
  await captureScreen(page, "assignments-similar-names");
  await searchBox.fill("ZZZ 999");
  await captureScreen(page, "assignments-no-matches");
  await searchBox.fill("ckt-48");
  await page.getByRole("radio", { name: /^Open/ }).click();
  await captureScreen(page, "assignments-hidden-match");
  await pressButton(page, "Sort");
  await captureScreen(page, "assignments-sort");
});

test("a manager's filters and selection", async ({
  seededCompany: { manager, agent },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/assignments");
  await expect(page.getByRole("searchbox")).toBeVisible();
  await captureScreen(page, "assignments-manager", { allSizes: true });

  await pressButton(page, "Filter and sort");
  await pressButton(page, /^Agent:/);
  await page.getByRole("radio", { name: agent.display_name }).click();
  await pressButton(page, /^Sort:/);
  await page.getByRole("radio", { name: "Latest attempt first" }).click();
  await captureScreen(page, "assignments-filters");
  await pressButton(page, /^Show \d+/);
  await captureScreen(page, "assignments-filtered");
  await pressButton(page, "More");
  await captureScreen(page, "assignments-more");
  await pressButton(page, "Dismiss");
  await pressButton(page, "Select");
  await page.getByRole("checkbox", { name: /F-150/ }).first().click();
  await captureScreen(page, "assignments-selection", { allSizes: true });

  await page.goto("/assignments?actionRequired=flagged");
  await expect(
    page.getByRole("button", { name: "Remove Flagged" }),
  ).toBeVisible();
  await captureScreen(page, "assignments-flagged");
  await page.getByRole("radio", { name: /^Located/ }).click();
  await captureScreen(page, "assignments-nothing-here");
});

test("the archive", async ({ company: { manager }, openPhone }) => {
  const { page, goOffline } = await openPhone(manager, "/assignments");
  await expect(
    page.getByRole("heading", { name: "No assignments yet" }),
  ).toBeVisible();
  await captureScreen(page, "assignments-empty", { allSizes: true });

  const { id } = await manager.createAssignment({
    case_number: "FORWARDER-2027-000000000000184467-SECOND-PLACEMENT",
    debtor_name: "Maximiliana Featherstonehaugh-Cholmondeley",
    make: "Mercedes-Benz",
    model: "Sprinter 3500XD High Roof Extended Cargo Van",
    plate: "TEMP 2027-004418",
    colour: "Selenite grey metallic with a white roof",
  });
  await manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "paid",
  });
  const archived = {
    ...(await manager.getAssignment(id)),
    id: crypto.randomUUID(),
    case_number: "26-00871",
    debtor_name: "Lee Marsh",
    model: "C300",
    plate: "KLM 2041",
    colour: "Blue",
  };
  await page.route("**/archive/**", (route) =>
    route.fulfill({ json: { assignments: [archived], next_cursor: null } }),
  );
  await page.goto("/assignments?status=Closed");
  await expect(page.getByText("Closed over 30 days ago")).toBeVisible();
  await captureScreen(page, "assignments-archive", { allSizes: true });

  await page.route("**/archive/**", () => {});
  await page.getByRole("searchbox").fill("4418");
  await captureScreen(page, "assignments-archive-loading");
  await page.route("**/archive/**", (route) => route.fulfill({ status: 503 }));
  await page.getByRole("searchbox").fill("441");
  await expect(page.getByText("Couldn’t load older ones")).toBeVisible();
  await captureScreen(page, "assignments-archive-error");
  await page.unroute("**/archive/**");
  await goOffline();
  await page.getByRole("searchbox").fill("KLM");
  await expect(page.getByText("Older ones need a signal")).toBeVisible();
  await captureScreen(page, "assignments-archive-offline");
});

test("before the first sync", async ({ company: { manager }, openPhone }) => {
  const { page } = await openPhone(null);
  const isPull = (url: URL) => url.pathname === "/sync";
  await page.route(isPull, () => {});
  await submitSignIn(page, manager);
  await page.getByRole("button", { name: "Sync status: Syncing" }).waitFor();
  await captureScreen(page, "dispatch-loading");
  await page.goto("/assignments");
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await captureScreen(page, "assignments-loading");

  await page.route(isPull, (route) => route.abort());
  await page.reload();
  await expect(
    page.getByRole("heading", { name: "Waiting for a signal" }),
  ).toBeVisible();
  await captureScreen(page, "assignments-offline");
});

test("after the first page of the first sync", async ({
  seededCompany: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(null);
  await page.route(
    (url) => url.pathname === "/sync",
    async (route) => {
      if (new URL(route.request().url()).searchParams.get("since") !== "0")
        return;
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), has_more: true },
      });
    },
  );
  await submitSignIn(page, manager);
  await expect(page.getByText(/^Still downloading/)).toBeVisible();
  await captureScreen(page, "dispatch-downloading");

  await page
    .getByRole("button", { name: /^\d+ Open/ })
    .first()
    .click();
  await expect(page.getByText(/still to download/)).toBeVisible();
  await captureScreen(page, "assignments-downloading");
  await page.getByRole("searchbox").fill("ZZZ 999");
  await captureScreen(page, "assignments-downloading-search");
});

test("500 assignments assigned at once", async ({
  company: { manager, agent },
  openPhone,
}) => {
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    await manager.pushOperations(
      Array.from({ length: 50 }, () => buildAssignmentCreation()),
    );
  }
  const { page } = await openPhone(
    manager,
    "/assignments?actionRequired=unassigned",
  );
  const list = page.getByTestId("assignment-list");
  await page.getByRole("radio", { name: "All 500" }).waitFor();
  await list.evaluate((element) => (element.scrollTop = 60_000));
  await captureScreen(page, "assignments-scrolled");
  await page.getByRole("radio", { name: "Open 500" }).click();
  await expect(list).toHaveJSProperty("scrollTop", 0);

  await pressButton(page, "Select");
  await page.getByRole("checkbox", { name: "Select all 500" }).click();
  await pressButton(page, "Assign");
  await page.getByRole("radio", { name: agent.display_name }).click();
  await captureScreen(page, "assignments-bulk-assign");
  await pressButton(page, `Assign to ${agent.display_name}`);
  await expect(
    page.getByRole("heading", { name: "Nothing here" }),
  ).toBeVisible();
  await captureScreen(page, "assignments-bulk-assigned");
});
