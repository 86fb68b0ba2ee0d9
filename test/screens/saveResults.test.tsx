import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { CONFLICT_MESSAGE } from "@/lib/timeline/describeNote";
import { fillAssignmentForm } from "@/test/support/assignmentForm";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
  buildAttemptCreation,
} from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { waitUntilSynced } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";

function renderAsManager(status: "Open" | "OnHold", isOffline = false) {
  return renderAssignmentScreen("", {
    role: "manager",
    getOverrides: () => ({ case_number: "C-1", status }),
    isOffline,
  });
}

test("a hold's toast says that it has no answer, and then that it arrived", async () => {
  const { phone } = await renderAsManager("Open");
  const restoreServer = phone.network.stubResponses("/sync/ops", 503);

  await pressButton("Put on hold");
  await screen.findByLabelText("Note for the agent");
  await pressButton("Put on hold");
  await screen.findByText("Hold for C-1: no answer yet");
  expect(screen.getByText(/Call the agent/)).toBeOnTheScreen();
  restoreServer();

  expect(await screen.findByText("C-1 put on hold")).toBeOnTheScreen();
});

describe("discarding a release", () => {
  async function queueReleaseOffline() {
    const context = await renderAsManager("OnHold", true);
    await pressButton("Release hold");
    await screen.findByText("Release this hold?");
    await pressButton("Release hold");
    await screen.findByLabelText("Sync status: Offline · 1 pending");
    await context.phone.openUrl("/sync-queue");
    return context;
  }

  test("that was never sent keeps the hold", async () => {
    const { server, phone, assignmentId } = await queueReleaseOffline();
    await screen.findByText("Hold release for C-1: not sent yet");

    await pressButton(/^Discard Hold release/);
    await pressButton("Discard");
    await screen.findByText("Nothing to send");
    await phone.goOnline();
    await waitUntilSynced();

    expect(server.getAssignment(assignmentId).status).toBe("OnHold");
  });

  test("that is sent while the prompt is open offers to hold again", async () => {
    const { phone, waitForServerAssignment } = await queueReleaseOffline();
    await pressButton(/^Discard Hold release/);
    await phone.goOnline();
    await waitForServerAssignment({ status: "Open" });

    await pressButton("Discard");
    await pressButton("Hold again");

    await waitForServerAssignment({ status: "OnHold" });
  });

  test("whose response was lost offers to hold again", async () => {
    const { phone, waitForServerAssignment } = await queueReleaseOffline();
    phone.network.delayResponses("/sync/ops");
    await phone.goOnline();
    await waitForServerAssignment({ status: "Open" });

    await pressButton(/^Discard Hold release/);
    await screen.findByText("This release can’t be discarded");
    await pressButton("Hold again");

    await waitForServerAssignment({ status: "OnHold" });
  });
});

describe("a bulk assignment during which an agent locates one asset", () => {
  async function assignWithConflict() {
    const { server, phone, agent, otherAgent, assignmentId } =
      await renderAsManager("Open");
    server.addAssignment(agent, { case_number: "C-2" });
    await phone.openUrl("/assignments");
    await pressButton("Select");
    fireEvent.press(
      await screen.findByRole("checkbox", { name: "Select all 2" }),
    );
    await pressButton("Assign");
    await selectOption(new RegExp(`^${otherAgent.display_name},`));
    server.applyOperations(agent, [
      buildAttemptCreation(assignmentId, { result: "asset_located" }),
    ]);
    await pressButton(`Assign to ${otherAgent.display_name}`);
    return phone;
  }

  test("reports the server's count, and names the case that conflicted", async () => {
    await assignWithConflict();

    expect(
      await screen.findByText(
        "1 of 2 assignments assigned to Blair Backup. C-1 not changed",
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });

  test("keeps the conflict behind the badge until it is dismissed", async () => {
    const phone = await assignWithConflict();
    await screen.findByText(CONFLICT_MESSAGE);
    await phone.restartApp("/assignments");

    await pressButton("Sync status: 1 to review");
    await pressButton("Dismiss Change of agent · C-1");

    await waitUntilSynced();
  });
});

test("an offline deletion yields to an edit that its manager has not seen", async () => {
  const { server, phone, agent, assignmentId } = await renderAsManager(
    "Open",
    true,
  );
  await pressButton("Delete assignment");
  await pressButton("Delete");
  await screen.findByLabelText("Sync status: Offline · 1 pending");
  server.updateAssignment(agent, assignmentId, { notes: "Gate code 4411" });

  await phone.goOnline();

  expect(await screen.findByText("C-1 not changed")).toBeOnTheScreen();
  expect(server.getAssignment(assignmentId).notes).toBe("Gate code 4411");
});

test("a duplicate case number is never announced as created", async () => {
  const { server, phone } = await renderAsManager("Open");
  server.rejectOperations({ table: "assignments" }, "duplicate_case_number");
  await phone.openUrl("/assignments/new");
  await fillAssignmentForm();

  await pressButton("Save");

  await screen.findByText("This case number is taken");
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    "Assignment created",
  );
});

test("correcting a duplicate case number also sends the hold that was rejected with it", async () => {
  const creation = buildAssignmentCreation();
  const hold = buildAssignmentUpdate(
    { id: creation.record_id, version: 1 },
    { status: "OnHold" },
  );
  const { server, phone } = await renderAssignmentScreen("", {
    role: "manager",
    initialUrl: "/sync-queue",
    isOffline: true,
    prepareSession: (session) => session.enqueueOperations([creation, hold]),
  });
  const stopRejecting = server.rejectOperations(
    { table: "assignments", op: "create" },
    "duplicate_case_number",
  );
  await phone.goOnline();
  await pressButton("Fix case number");
  stopRejecting();

  await fillAssignmentForm({ "Case number": "C-9" });
  await pressButton("Save");

  await waitFor(() =>
    expect(server.getAssignment(creation.record_id).status).toBe("OnHold"),
  );
});
