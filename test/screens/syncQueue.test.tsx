import { screen, waitFor } from "@testing-library/react-native";

import { FAILURE_MESSAGES } from "@/lib/api/failureMessages";
import type { Assignment } from "@/lib/api/types";
import type { UserSession } from "@/lib/session/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import {
  buildAssignmentCreation,
  buildAttemptCreation,
  buildPhotoCreation,
  buildRecoveryCreation,
} from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { captureWarnings } from "@/test/support/TestPhone";

type QueueWork = (
  session: UserSession,
  assignmentId: string,
) => Promise<unknown>;

const queueAttempt: QueueWork = (session, id) =>
  session.enqueueOperations([
    buildAttemptCreation(id, { note: "Dog in the yard" }),
  ]);
const queuePhoto: QueueWork = (session, id) =>
  session.addPhoto("file:///camera.jpg", buildPhotoCreation(id).payload);
const queueRecovery: QueueWork = (session, id) =>
  session.enqueueOperations([buildRecoveryCreation(id)]);

async function renderOfflineQueue(
  queueWork: QueueWork,
  overrides?: Partial<Assignment>,
) {
  const server = new FakeServer();
  const users = server.createCompany();
  const { id } = server.addAssignment(users.agent, {
    case_number: "HL-1",
    ...overrides,
  });
  const phone = await renderApp({
    server,
    user: users.agent,
    initialUrl: "/sync-queue",
    isOffline: true,
    prepareSession: (session) => queueWork(session, id),
  });
  return { ...users, server, phone, id };
}

async function renderQueueAfterReassignment(queueWork: QueueWork) {
  const fixture = await renderOfflineQueue(queueWork);
  const { server, manager, otherAgent, phone, id } = fixture;
  server.updateAssignment(manager, id, { agent_id: otherAgent.id });
  await phone.goOnline();
  await acknowledgeHoldAlert();
  return fixture;
}

test("empties when the signal returns, and says when it last synced", async () => {
  const { phone } = await renderOfflineQueue(queueAttempt);
  await screen.findByText("Needs a signal");

  await phone.goOnline();

  expect(
    await screen.findByText(/has been sent\.\s+Last synced just now/),
  ).toBeOnTheScreen();
});

test("the badge does not say synced behind a Wi-Fi login page, with nothing pending", async () => {
  const { phone } = await renderOfflineQueue(async () => {});
  await phone.goOnline();
  await screen.findByLabelText("Sync status: Synced");

  phone.network.stubResponses("/sync", 200, "<html>Accept the terms</html>");
  await phone.goOnline();

  expect(
    await screen.findByLabelText("Sync status: Offline"),
  ).toBeOnTheScreen();
});

test("shows the reason and next try of a failed item", async () => {
  const { phone } = await renderOfflineQueue(queueAttempt);
  phone.network.stubResponses("/sync/ops", 503);

  await phone.goOnline();

  expect(await screen.findByText(/server is unavailable/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Next try in \d+ sec$/)).toBeOnTheScreen();
});

test("blames status 503 on the server, not on the signal", async () => {
  const { phone } = await renderOfflineQueue(queueAttempt);
  phone.network.stubResponses("/sync", 503);
  phone.network.stubResponses("/sync/ops", 503);
  await phone.goOnline();

  await pressButton("Retry all");

  await screen.findByText(/^Server unavailable\. Your work stays saved/);
  expect(screen.queryAllByText(/signal/).length).toBe(0);
});

test("says that an unanswered item may have been sent before it is discarded", async () => {
  const { phone } = await renderOfflineQueue(queueAttempt);
  phone.network.delayResponses("/sync/ops");
  await phone.goOnline();
  await screen.findByText("No answer");

  await pressButton(/^Discard Attempt/);

  expect(
    await screen.findByText("This may already have been sent"),
  ).toBeOnTheScreen();
  expect(screen.queryAllByText(/won’t be sent/).length).toBe(0);
});

test("lists a draft until it is discarded", async () => {
  await renderOfflineQueue((session, id) =>
    session.drafts.saveDraft(`notes:${id}`, { notes: "Blue tarp", version: 1 }),
  );

  await pressButton("Discard Notes · HL-1");
  await pressButton("Discard");

  expect(await screen.findByText("Nothing to send")).toBeOnTheScreen();
});

test("one Retry sends all the rejected items of an assignment", async () => {
  const { server, manager, agent, id } = await renderQueueAfterReassignment(
    (session, id) =>
      session.enqueueOperations([
        buildAttemptCreation(id),
        buildAttemptCreation(id),
      ]),
  );
  await screen.findByText(/^This assignment isn’t yours now/);
  server.updateAssignment(manager, id, { agent_id: agent.id });
  await screen.findByText(/^This assignment is back in your list/);
  expect(screen.queryAllByRole("button", { name: /^Retry Attempt/ })).toEqual(
    [],
  );

  await pressButton("Retry 2 items · HL-1");

  await waitFor(() =>
    expect(server.getAssignment(id).attempts).toHaveLength(2),
  );
});

test("an expanded group states a reason that its items share once", async () => {
  await renderQueueAfterReassignment((session, id) =>
    session.enqueueOperations([
      buildAttemptCreation(id),
      buildAttemptCreation(id),
    ]),
  );

  await pressButton("Show 2 items");

  expect(
    await screen.findAllByRole("button", { name: /^Discard Attempt/ }),
  ).toHaveLength(2);
  expect(screen.getAllByText(/^This assignment isn’t yours now/)).toHaveLength(
    1,
  );
});

test("an expanded group states the reason of an item that differs", async () => {
  const { server, phone } = await renderOfflineQueue((session, id) =>
    session.enqueueOperations([
      buildAttemptCreation(id),
      buildRecoveryCreation(id),
    ]),
  );
  server.rejectOperations(
    { table: "attempts", op: "create" },
    "assignment_closed",
  );
  server.rejectOperations(
    { table: "recoveries", op: "create" },
    "already_recovered",
  );
  await phone.goOnline();
  await pressButton("Got it");

  await pressButton("Show 2 items");

  expect(
    await screen.findByText(FAILURE_MESSAGES.assignment_closed),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(FAILURE_MESSAGES.already_recovered)).toHaveLength(
    1,
  );
});

test("shows a rejected item's input after its assignment left the phone", async () => {
  await renderQueueAfterReassignment(queueAttempt);

  expect(await screen.findByText(/Note: “Dog in the yard”/)).toBeOnTheScreen();
});

test("shows a rejected photo's thumbnail after its assignment left the phone", async () => {
  await renderQueueAfterReassignment(queuePhoto);

  await screen.findByText("Rejected");
  expect(screen.getByTestId("photo-thumbnail")).toBeOnTheScreen();
});

test("announces a batch of rejections in one message", async () => {
  await renderQueueAfterReassignment((session, id) =>
    session.enqueueOperations(
      Array.from({ length: 60 }, () => buildAttemptCreation(id)),
    ),
  );

  expect(
    await screen.findByText(/^60 items for HL-1 weren’t accepted\. Not found/),
  ).toBeOnTheScreen();
});

test("Retry sends rejected work once the assignment is given back", async () => {
  const { server, manager, agent, id } =
    await renderQueueAfterReassignment(queueAttempt);
  await screen.findByText("Rejected");
  server.updateAssignment(manager, id, { agent_id: agent.id });

  await pressButton(/^Retry Attempt/);

  await waitFor(() =>
    expect(server.getAssignment(id).attempts).toHaveLength(1),
  );
});

test.each([
  ["Keep", 1],
  ["Discard", 0],
])(
  "answering %s to the discard prompt leaves %i operations",
  async (answer, expectedCount) => {
    const { phone } = await renderOfflineQueue(queueAttempt);

    await pressButton(/^Discard Attempt/);
    await pressButton(answer);

    await screen.findByRole("heading", { name: "Sync queue" });
    expect(phone.adapters.storage.findKeys(":operations:")).toHaveLength(
      expectedCount,
    );
  },
);

test("lists an unreadable item until it is discarded", async () => {
  captureWarnings();
  const { phone } = await renderOfflineQueue(queueAttempt);
  const { storage } = phone.adapters;
  storage.values.set(storage.findKeys(":operations:")[0]!, "{");
  await phone.restartApp("/sync-queue");
  await screen.findByText("Unreadable");

  await pressButton("Discard A saved change");
  await pressButton("Discard");

  expect(await screen.findByText("Nothing to send")).toBeOnTheScreen();
});

test("leads from a duplicate case number to the form with its input", async () => {
  const server = new FakeServer();
  const { manager } = server.createCompany();
  server.rejectOperations({ table: "assignments" }, "duplicate_case_number", [
    "case_number",
  ]);
  const duplicate = buildAssignmentCreation({
    debtor_name: "Ana Delgado",
  });
  await renderApp({
    server,
    user: manager,
    initialUrl: "/sync-queue",
    prepareSession: (session) => session.enqueueOperations([duplicate]),
  });

  await pressButton("Fix case number");

  expect(await screen.findByDisplayValue("Ana Delgado")).toBeOnTheScreen();
});

test("mounts only the visible rows of 500 items", async () => {
  await renderOfflineQueue((session, id) =>
    session.enqueueOperations(
      Array.from({ length: 500 }, () => buildAttemptCreation(id)),
    ),
  );

  await screen.findByText("Waiting to send (500)");
  expect(screen.getAllByText("Attempt (no contact)").length).toBeLessThan(50);
});

describe("the alert of a rejected recovery", () => {
  async function renderRejectedRecovery() {
    const { server, phone } = await renderOfflineQueue(queueRecovery, {
      status: "Closed",
    });
    server.rejectOperations({ table: "recoveries" }, "assignment_closed");
    await phone.goOnline();
    await screen.findByText("Recovery not accepted");
    return phone;
  }

  test("returns with its reason after a restart", async () => {
    const phone = await renderRejectedRecovery();

    await phone.restartApp();

    expect(
      await screen.findByText("This assignment was closed. Do not recover."),
    ).toBeOnTheScreen();
  });

  test("stays closed after a restart once acknowledged", async () => {
    const phone = await renderRejectedRecovery();
    await pressButton("Got it");

    await phone.restartApp();

    expect(
      await screen.findByLabelText("Sync status: 1 rejected"),
    ).toBeOnTheScreen();
    expect(screen.queryAllByText("Recovery not accepted").length).toBe(0);
  });
});
