import { secondsInDay } from "date-fns/constants";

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
import { waitForText } from "@/test/e2e/support/pageWaits";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";
import {
  buildAttemptCreation,
  buildCreation,
  buildHookCreation,
  buildRecoveryWithEvidence,
  buildReleaseCreation,
} from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";

async function createRecoveredAssignment(company: TestCompany) {
  const { id } = await createTruckAssignment(company);
  const { evidence, recovery } = buildRecoveryWithEvidence(id);
  await company.agent.pushOperations([
    buildHookCreation(id),
    ...evidence,
    recovery,
  ]);
  return id;
}

async function createClosedAssignment(company: TestCompany) {
  const { id, address } = await createTruckAssignment(company, {
    client_name: "Sun Valley Credit",
  });
  await company.agent.pushOperations([
    buildAttemptCreation(id, { note: "Neighbor says she moved in May" }),
    buildCreation("assignment_addresses", {
      assignment_id: id,
      address_type: "work" as const,
      address_text: "300 Kiln Rd, Tempe, AZ 85281",
    }),
    {
      table: "assignment_addresses",
      op: "update",
      record_id: id,
      payload: {
        assignment_id: id,
        base_text: address,
        verification_status: "bad",
        bad_reason: "moved",
      },
    },
    buildCreation("incidents", {
      assignment_id: id,
      incident_type: "threat" as const,
      description: "Her brother came out with a bat",
      at: new Date().toISOString(),
      address_id: id,
      was_on_hook: false,
    }),
  ]);
  await company.manager.updateAssignment(id, {
    status: "Closed",
    close_reason: "paid",
  });
  return id;
}

test("a flag leads to voiding, and the order is worked again", async ({
  company,
  openPhone,
}) => {
  const id = await createRecoveredAssignment(company);
  await company.agent.pushOperations([buildReleaseCreation(id)]);
  const { page } = await openPhone(company.manager, `/assignments/${id}`);
  await waitForText(page, "It counts as recovered");
  await captureScreen(page, "void-flag");

  await page.getByRole("button", { name: "Void the recovery" }).first().click();
  await pressButton(page, "Void recovery");
  await waitForText(page, "Say whether the vehicle was taken");
  await captureScreen(page, "void-errors");
  await selectOption(page, "Yes, taken");
  await fillField(page, "Reason", "Paid at the curb");
  await captureScreen(page, "void-sheet", { allSizes: true });
  await pressButton(page, "Void recovery");
  await waitForText(page, "Voided recovery");
  await waitUntilSynced(page);
  await captureScreen(page, "void-held");
  await page.getByText("Vehicle taken").scrollIntoViewIfNeeded();
  await captureScreen(page, "void-card");

  expect((await company.manager.getAssignment(id)).status).toBe("OnHold");
});

test("an offline void reaches the agent, who starts again", async ({
  company,
  openPhone,
}) => {
  const id = await createRecoveredAssignment(company);
  const agentPhone = await openPhone(company.agent, `/assignments/${id}`);
  const { page, goOffline, goOnline } = await openPhone(
    company.manager,
    `/assignments/${id}`,
  );
  await goOffline();
  await pressButton(page, "Void the recovery");
  await selectOption(page, "No, never");
  await fillField(page, "Reason", "Wrong order");
  await pressButton(page, "Void recovery");
  await waitForText(page, "Marked recovered (void)");
  await page.getByText("Marked recovered (void)").scrollIntoViewIfNeeded();
  await captureScreen(page, "void-offline");
  await goOnline();

  await waitForText(agentPhone.page, "I understand");
  await captureScreen(agentPhone.page, "void-alert");
  await pressButton(agentPhone.page, "I understand");
  await company.manager.updateAssignment(id, { status: "Open" });
  await waitForText(agentPhone.page, "Tap On hook again");
  await captureScreen(agentPhone.page, "void-agent");
});

test("an archived order is voided and reopened", async ({
  company,
  openPhone,
}) => {
  const { manager } = company;
  const id = await createRecoveredAssignment(company);
  await manager.updateAssignment(id, { status: "Closed" });
  await shiftTime(manager.company_id, 45 * secondsInDay);
  const { page } = await openPhone(manager, `/assignments/${id}`);
  await waitForText(page, "Already recovered");
  await captureScreen(page, "reopen-closed", { allSizes: true });

  await pressButton(page, "Void the recovery");
  await selectOption(page, "Yes, taken");
  await fillField(page, "Reason", "Wrong vehicle");
  await pressButton(page, "Void recovery");
  await waitForText(page, "Voided recovery");
  await pressButton(page, "Reopen");
  await captureScreen(page, "reopen-sheet", { allSizes: true });
  await pressButton(page, "Reopen as a new order");

  await waitForText(page, "Reopened as 27-01142-C2");
});

test("a lost response makes one successor, which warns a new agent offline", async ({
  company,
  openPhone,
}) => {
  const { manager, otherAgent } = company;
  const id = await createClosedAssignment(company);
  const { page } = await openPhone(manager, `/assignments/${id}`);
  await page.route(
    "**/successor",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, "Reopen");
  await pressButton(page, /^Agent for the new order/);
  await page.getByRole("radio", { name: otherAgent.display_name }).click();
  await pressButton(page, "Reopen as a new order");
  await waitForText(page, "It may have been reopened");
  await captureScreen(page, "reopen-unknown");
  await pressButton(page, "Reopen as a new order");
  await waitForText(page, "Reopened account");

  const agentPhone = await openPhone(otherAgent, new URL(page.url()).pathname);
  await waitForText(agentPhone.page, "27-01142-C2");
  await agentPhone.goOffline();
  await waitForText(agentPhone.page, "Threatened an agent");
  await captureScreen(agentPhone.page, "reopen-successor");
  await pressButton(agentPhone.page, /^Reopened account/);
  await waitForText(agentPhone.page, "This needs a signal");
  await captureScreen(agentPhone.page, "reopen-history-offline");
  await agentPhone.goOnline();
  await pressButton(agentPhone.page, "Try again");
  await waitForText(agentPhone.page, "Neighbor says she moved in May");
  await captureScreen(agentPhone.page, "reopen-history", { allSizes: true });
});

test("a file reopens a closed account", async ({ company, openPhone }) => {
  await createClosedAssignment(company);
  const { page } = await openPhone(company.manager, "/import");
  const csv = `Account #,Borrower,Address\n27-01142,Ana Delgado,"77 Elm St, Mesa, AZ 85201"`;

  await chooseSpreadsheet(page, "Monday.csv", Buffer.from(csv));
  await submitMapping(page);
  await page.getByRole("checkbox", { name: /Reopen/ }).click();
  await captureScreen(page, "reopen-import");
  await pressButton(page, "Apply 1 change");

  await waitForText(page, "Another file");
  await captureScreen(page, "reopen-import-result");
});
