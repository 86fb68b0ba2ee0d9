import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  submitMapping,
} from "@/test/e2e/support/importActions";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { createRunList } from "@/test/e2e/support/runLists";
import { buildCreation } from "@/test/support/operationInputs";

const HOME_ADDRESS = "12 Elm St, Mesa, AZ 85204";
const WORK_ADDRESS = "300 Kiln Rd, Tempe, AZ 85281";

test("a sighting and several addresses", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { assignments } = await agent.pullChanges();
  const { id } = assignments.find((row) => row.case_number === "27-01134")!;
  const { page } = await openPhone(agent, `/assignments/${id}`);
  await waitUntilSynced(page);
  await captureScreen(page, "addresses-sighting", { allSizes: true });

  await pressButton(page, /^418 Alder Court/);
  await captureScreen(page, "addresses-sheet", { allSizes: true });
});

test("a very long address", async ({ company, openPhone }) => {
  const address = "The blue trailer past the second cattle guard ".repeat(5);
  const { assignmentIds } = await createRunList(company, [{ address }]);
  const { page } = await openPhone(
    company.agent,
    `/assignments/${assignmentIds[0]}`,
  );
  await waitUntilSynced(page);
  await captureScreen(page, "addresses-long");

  await pressButton(page, /^The blue trailer/);
  await captureScreen(page, "addresses-long-sheet");
  await pressButton(page, "Edit");
  await fillField(page, "Notes", "Gate 4471");
  await pressButton(page, "Save address");
  await expect(page.getByText("Not on the map · Gate 4471")).toBeVisible();
});

test("without signal, an agent replaces a bad address and locates the car", async ({
  company,
  openPhone,
}) => {
  test.slow();
  const { assignmentIds } = await createRunList(company, [
    { address: HOME_ADDRESS },
  ]);
  const { page, goOffline, goOnline } = await openPhone(company.agent);
  await goOffline();
  await pressButton(page, /^Next stop/);
  await pressButton(page, /^12 Elm St/);
  await pressButton(page, "Mark as a bad address");
  await captureScreen(page, "addresses-reason");
  await selectOption(page, "Vacant");
  await expect(page.getByText("No address to drive to")).toBeVisible();
  await captureScreen(page, "addresses-none");

  await pressButton(page, "Add an address");
  await fillField(page, "Address", "12 elm st");
  await pressButton(page, "Save address");
  await expect(page.getByText("already has that address")).toBeVisible();
  await captureScreen(page, "addresses-form", { allSizes: true });
  await fillField(page, "Address", "300 Kiln Rd, Mesa");
  await selectOption(page, "Work");
  await page.getByRole("button", { name: "Save address" }).dblclick();
  await pressButton(page, /^300 Kiln Rd/);
  await captureScreen(page, "addresses-unplaced");
  await pressButton(page, "Set pin here");
  await page.getByText("Pin saved").waitFor();

  await page.reload();
  await pressButton(page, "Log Attempt");
  await page.getByRole("radio", { name: /^Asset located/ }).click();
  await expect(
    page.getByRole("button", { name: /^Address.*300 Kiln Rd/ }),
  ).toBeVisible();
  await fillField(page, "Note", "Behind the tire shop");
  await captureScreen(page, "addresses-attempt");
  await pressButton(page, "Save attempt");
  await goOnline();
  await waitUntilSynced(page);

  const office = await openPhone(
    company.manager,
    `/assignments/${assignmentIds[0]}`,
  );
  await expect(office.page.getByText("Address marked bad")).toBeVisible();
  await expect(
    office.page.getByRole("button", { name: /^300 Kiln Rd.*1 try/ }),
  ).toHaveCount(1);
  await captureScreen(office.page, "addresses-office", { height: 1690 });
});

test("a new stop takes the nearest address, which can be changed", async ({
  company,
  openPhone,
}) => {
  const { manager, agent } = company;
  const { url } = await createRunList(company, [
    { address: "PO Box 7, Mesa, AZ 85204" },
    { address: "Trailer behind the feed store" },
  ]);
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    address: "9 Oak St, Tucson, AZ 85701",
  });
  await manager.pushOperations([
    buildCreation("assignment_addresses", {
      assignment_id: id,
      address_type: "work",
      address_text: WORK_ADDRESS,
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}`);
  await pressButton(page, /^9 Oak St/);
  await pressButton(page, "Set pin here");
  await page.getByText("Are you at this address?").waitFor();
  await captureScreen(page, "addresses-distant-pin");
  await page.reload();
  await pressButton(page, "Add to Run List");
  await pressButton(page, /^Night run/);
  await page.getByText("Added to Night run").waitFor();
  await captureScreen(page, "addresses-stop-destination");

  await page.goto(url);
  await page.getByRole("button", { name: /^Stop 3.*300 Kiln Rd/ }).waitFor();
  await captureScreen(page, "addresses-run-list");
  await pressButton(page, /stop 3$/);
  await pressButton(page, "Change address");
  await captureScreen(page, "addresses-stop-choice");
  await page.getByRole("radio", { name: /^9 Oak St/ }).click();
  await expect(
    page.getByRole("button", { name: /^Stop 3.*9 Oak St/ }),
  ).toBeVisible();

  await page.goto("/assignments");
  await page.getByText("1 more address").waitFor();
  await captureScreen(page, "addresses-list");
});

test("a file adds addresses, and a search finds them", async ({
  company: { manager },
  openPhone,
}) => {
  await manager.createAssignment({
    case_number: "A2",
    client_name: "Sun Valley Credit",
    debtor_name: "Lee Roe",
    address: HOME_ADDRESS,
  });
  const csv = [
    "Account #,Borrower,Address,Address Type",
    `A1,Pat Doe,"${HOME_ADDRESS}",Home`,
    `A1,Pat Doe,"${WORK_ADDRESS}",Work`,
    'A2,Lee Roe,"2210 S Kiln Rd, Mesa, AZ 85210",Work',
  ].join("\n");
  const { page } = await openPhone(manager, "/import");
  await chooseSpreadsheet(page, "Orders.csv", Buffer.from(csv));
  await submitMapping(page);
  await page.getByText("Adds work address").waitFor();
  await captureScreen(page, "addresses-import-changed");
  await page.getByText("New 1").click();
  await page.getByText(`Work · ${WORK_ADDRESS}`).waitFor();
  await captureScreen(page, "addresses-import-new");
  await pressButton(page, "Apply 1 and add 1");
  await page.getByRole("button", { name: "Another file" }).waitFor();

  await page.goto("/assignments");
  await page.getByText("Lee Roe").waitFor();
  await page.getByRole("searchbox").fill("tempe");
  await expect(page.getByText("Lee Roe")).toBeHidden();
  await expect(page.getByText("Pat Doe")).toBeVisible();
});
