import type { Assignment } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { getUnresolvedFlags } from "@/lib/rules/statusRules";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { buildCreation } from "@/test/support/operationInputs";
import { getRealServerUrl } from "@/test/support/realServer/devClient";
import type { TestUser } from "@/test/support/realServer/signInUser";

const SEEDED_STATES = {
  located: ({ status }) => status === "Located",
  "on-hold": ({ timeline_notes }) =>
    timeline_notes.some(({ kind }) => kind === "conflict"),
  "on-hook": (assignment) =>
    assignment.status !== "OnHold" && getActiveTowEvent(assignment) !== null,
  recovered: ({ status }) => status === "Recovered",
  closed: ({ close_reason }) => close_reason !== null,
  flagged: (assignment) => getUnresolvedFlags(assignment).length > 0,
  unassigned: ({ agent_id }) => agent_id === null,
} satisfies Record<string, (assignment: Assignment) => boolean>;

async function findAssignmentPath(
  user: TestUser,
  state: keyof typeof SEEDED_STATES,
) {
  const { assignments } = await user.pullChanges();
  return `/assignments/${assignments.find(SEEDED_STATES[state])!.id}`;
}

for (const [role, state, options] of [
  ["agent", "located", { allSizes: true, height: 1690 }],
  ["agent", "on-hold", {}],
  ["manager", "recovered", { height: 2540 }],
  ["manager", "closed", {}],
  ["manager", "flagged", { height: 1690 }],
  ["manager", "unassigned", { allSizes: true }],
] as const) {
  test(`assignment ${state} for the ${role}`, async ({
    seededCompany,
    openPhone,
  }) => {
    const user = seededCompany[role];
    const { page } = await openPhone(
      user,
      await findAssignmentPath(user, state),
    );
    await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
    await waitUntilSynced(page);
    await captureScreen(page, `detail-${role}-${state}`, options);
  });
}

test("manager sheets", async ({ seededCompany: { manager }, openPhone }) => {
  const { page } = await openPhone(
    manager,
    await findAssignmentPath(manager, "located"),
  );
  await pressButton(page, "Reassign");
  await page
    .getByRole("radio")
    .filter({ hasNotText: "Current" })
    .first()
    .click();
  await captureScreen(page, "detail-sheet-reassign");
  await pressButton(page, "Dismiss");

  await pressButton(page, "Delete assignment");
  await captureScreen(page, "detail-sheet-delete-rejected");
  await pressButton(page, "Close instead");
  await pressButton(page, "Close assignment");
  await expect(page.getByText("Choose a reason")).toBeVisible();
  await captureScreen(page, "detail-sheet-close", { allSizes: true });

  await page.goto(await findAssignmentPath(manager, "on-hook"));
  await pressButton(page, "Put on hold");
  await expect(page.getByText("1 vehicle is already on hook")).toBeVisible();
  await captureScreen(page, "detail-sheet-hold");
});

test("PDF download and failure", async ({
  seededCompany: { manager },
  openPhone,
}) => {
  const { page, goOffline } = await openPhone(
    manager,
    await findAssignmentPath(manager, "recovered"),
  );
  await waitUntilSynced(page);
  const download = page.waitForEvent("download");
  await pressButton(page, "Share report");
  await pressButton(page, /^Without internal notes/);
  expect((await download).suggestedFilename()).toMatch(
    /^Recovery report .+\.pdf$/,
  );

  await goOffline();
  await pressButton(page, "Share report");
  await pressButton(page, /^Without internal notes/);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "detail-share");
});

test("unsent work and a conflict", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}`,
  );
  await pressButton(page, "Edit notes");
  await goOffline();
  await fillField(page, "Notes", "Gate code 4471, parks in row C.");
  await pressButton(page, "Save notes");
  await pressButton(page, "On hook");
  await pressButton(page, "Hook without confirmation");
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await captureScreen(page, "detail-unsent", { height: 1300 });

  await manager.updateAssignment(id, { colour: "Silver" });
  await goOnline();
  await expect(page.getByRole("status")).toContainText(
    "Updated by someone else",
  );
  await captureScreen(page, "detail-conflict");
});

test("very long text and the notes sheet", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({
    agent_id: agent.id,
    case_number: "SOUTHWEST-COMMERCIAL-2027-000184467-B",
    client_name:
      "Southwest Agricultural and Commercial Equipment Finance Corporation",
    debtor_name: "María de los Ángeles Fernández-Villalobos Landscaping LLC",
    address:
      "Behind the second gate at 18400 West Old Highway Eighty Frontage Road Building 14, Buckeye, AZ 85326",
    asset_type: "equipment",
    make: "Caterpillar",
    model: "299D3 XE Land Management Compact Track Loader",
    vin: null,
    serial_number: "CAT0299DXE00S10004821",
    colour: "Yellow with a black cab",
    lat: 33.37032,
    lng: -112.58378,
    notes:
      "Stored in the equipment yard behind the barn. The foreman leaves at 4 PM and locks the outer gate. Bring the long trailer.",
  });
  const { page } = await openPhone(agent, `/assignments/${id}`);
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await captureScreen(page, "detail-long-text", {
    allSizes: true,
    height: 1690,
  });

  await pressButton(page, "Edit notes");
  await manager.updateAssignment(id, { colour: "Yellow" });
  await expect(page.getByText(/Someone else has updated/)).toBeVisible();
  await captureScreen(page, "detail-sheet-notes");
});

test("Call hands a contact's number to the dialer", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await manager.pushOperations([
    buildCreation("assignment_contacts", {
      assignment_id: id,
      contact_type: "employer",
      name: "Kiln Road Tires",
      phone: "+14805550142",
    }),
  ]);
  const { page } = await openPhone(agent, `/assignments/${id}`);
  const callRequest = page.waitForRequest(/^tel:/);

  await pressButton(page, "Call Kiln Road Tires");

  expect((await callRequest).url()).toBe("tel:+14805550142");
  await captureScreen(page, "detail-contact-call");
});

test("an assignment that is not on the phone", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment();
  const { page, goOffline, goOnline } = await openPhone(agent);
  const requestUrl = `${await getRealServerUrl()}/assignments/${id}`;
  await page.route(requestUrl, () => {});
  await page.goto(`/assignments/${id}`);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "detail-loading");

  await page.unroute(requestUrl);
  await goOffline();
  await page.reload();
  await page.getByText("This needs a signal").waitFor();
  await captureScreen(page, "detail-offline");

  await goOnline();
  await page.reload();
  await page.getByText("Not found").waitFor();
  await captureScreen(page, "detail-not-found");
});
