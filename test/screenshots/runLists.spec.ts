import { generateStops } from "@/benchmarks/app/routeOptimization";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { createRunList, dragStop } from "@/test/e2e/support/runLists";
import { buildAttemptCreation } from "@/test/support/operationInputs";

test("run lists of a working agent", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { page } = await openPhone(agent);
  await pressButton(page, "Run Lists");
  await page.getByText("Upcoming").waitFor();
  await captureScreen(page, "run-lists", { allSizes: true });

  await pressButton(page, /, Today ·/);
  await page.getByText("Best order").waitFor();
  await captureScreen(page, "run-list", { allSizes: true });
  await captureScreen(page, "run-list-whole", { height: 1200 });

  await pressButton(page, "Options for stop 6");
  await captureScreen(page, "run-list-stop-menu");
  await pressButton(page, "Dismiss");

  await pressButton(page, "List options");
  await captureScreen(page, "run-list-menu");
  await pressButton(page, /^Carry to a new list/);
  await captureScreen(page, "run-list-carry-over");
  await pressButton(page, "Dismiss");

  await pressButton(page, "List options");
  await pressButton(page, /^Rename/);
  await captureScreen(page, "run-list-edit");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Add stops");
  await page.getByRole("checkbox", { name: ", Open," }).first().click();
  await captureScreen(page, "add-stops", { allSizes: true });
  await page.getByRole("searchbox").fill("Flagstaff");
  await captureScreen(page, "add-stops-no-matches");
});

test("adding an assignment to a run list", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { page } = await openPhone(agent);
  await pressButton(page, /^Next stop/);
  await pressButton(page, "Add to Run List");
  await captureScreen(page, "add-to-run-list");
});

test("a stop after an unsuccessful attempt", async ({ company, openPhone }) => {
  const {
    assignmentIds: [attemptedId],
    runListId: run_list_id,
  } = await createRunList(company, [{}, {}]);
  await company.agent.pushOperations([
    buildAttemptCreation(attemptedId!, { run_list_id }),
  ]);
  const { page } = await openPhone(
    company.agent,
    `/assignments/${attemptedId}`,
  );
  await page
    .getByRole("button", { name: "On hook", disabled: false })
    .waitFor();
  await captureScreen(page, "detail-attempted-stop", { allSizes: true });
});

test("a first run list", async ({ company: { agent }, openPhone }) => {
  const { page } = await openPhone(agent);
  await pressButton(page, "Run Lists");
  await captureScreen(page, "run-lists-empty");
  await pressButton(page, "New list");
  await captureScreen(page, "run-list-new");
  await pressButton(page, "Create list");
  await page.getByRole("heading", { name: "Nothing to add" }).waitFor();
  await page.getByText("List created").waitFor({ state: "hidden" });
  await captureScreen(page, "add-stops-empty");
  await pressButton(page, "Back to the list");
  await captureScreen(page, "run-list-empty");

  await page.goto("/run-lists/unknown");
  await page.getByText("Not found").waitFor();
  await captureScreen(page, "run-list-not-found");
});

test("a run list as a manager sees it", async ({
  seededCompany: { manager, agent },
  openPhone,
}) => {
  const { run_lists } = await agent.pullChanges();
  const { page } = await openPhone(manager, `/run-lists/${run_lists[1]!.id}`);
  await page.getByRole("button", { name: /^Map of/ }).waitFor();
  await captureScreen(page, "run-list-read-only");
});

test("best order of 100 stops", async ({ company, openPhone }) => {
  const { url } = await createRunList(
    company,
    generateStops("screenshot", 100, "uniform"),
  );
  const { page } = await openPhone(company.agent, url);
  await page.getByText("Best order").waitFor();
  await captureScreen(page, "best-order-before");
  await pressButton(page, "Best order");
  await page.getByRole("button", { name: "Undo" }).waitFor();
  await captureScreen(page, "best-order-result");
  await page.getByRole("button", { name: "Undo" }).waitFor({ state: "hidden" });
  await captureScreen(page, "best-order-after");
});

test("stops that share a ZIP centre or have no location", async ({
  company,
  openPhone,
}) => {
  const zipCodes = ["85204", "85204", "85204", "85281", "85224"];
  const assignments = [
    {
      address:
        "Behind the feed store on the old county road past the second cattle guard",
      make: "Freightliner",
      model: "Cascadia 126 Sleeper Cab with Extended Fairings",
    },
    ...Array.from({ length: 14 }, (_, index) => ({
      address: `${410 + index} Alder Court, Mesa, AZ ${zipCodes[index % zipCodes.length]}`,
    })),
  ];
  const { url } = await createRunList(
    company,
    assignments,
    "Far east valley and the county islands, second pass",
  );
  const { page } = await openPhone(company.agent, url);
  await page.getByText("Best order").waitFor();
  await captureScreen(page, "run-list-approximate", { allSizes: true });
});

test("a run list of two stops", async ({ company, openPhone }) => {
  const { url } = await createRunList(
    company,
    generateStops("screenshot", 2, "uniform"),
  );
  const { page } = await openPhone(company.agent, url);
  await page.getByText("Best order").waitFor();
  await captureScreen(page, "run-list-two-stops");

  // Resizing the window moves the dragged stop, so this list must not be the seed's.
  await dragStop(page, 1, 1);
  await captureScreen(page, "run-list-dragging");
});
