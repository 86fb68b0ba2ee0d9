import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createAttemptFixture,
  createConditionReportFixture,
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { createNoteFixture } from "@/test/timeline/timelineFixtures";

describe("a manager", () => {
  test("reassigns, seeing each agent's workload", async () => {
    const { otherAgent, waitForServerAssignment } =
      await renderAssignmentScreen("", { role: "manager" });

    await pressButton("Reassign");
    await screen.findByText("Current · 1 active assignment");
    fireEvent.press(
      screen.getByLabelText("Blair Backup, 0 active assignments"),
    );
    await pressButton("Assign to Blair Backup");

    await waitForServerAssignment({ agent_id: otherAgent.id });
  });

  test("holds with a note", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("", {
      role: "manager",
    });

    await pressButton("Put on hold");
    fireEvent.changeText(
      await screen.findByLabelText("Note for the agent"),
      "Debtor paid",
    );
    await pressButton("Put on hold");

    await waitForServerAssignment({
      status_events: [{ to_status: "OnHold", note: "Debtor paid" }],
    });
  });

  test("sees a release made offline marked as pending", async () => {
    await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({ status: "OnHold" }),
      isOffline: true,
    });

    await pressButton("Release hold");
    await screen.findByText("Release this hold?");
    await pressButton("Release hold");

    await screen.findByText("Hold released, back to Open");
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test.each(["Put on hold", "Close", "Reassign"])(
    "is warned of a hook before “%s”",
    async (label) => {
      await renderAssignmentScreen("", {
        role: "manager",
        getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
      });

      await pressButton(label);

      expect(
        await screen.findByText("1 vehicle is already on hook"),
      ).toBeOnTheScreen();
    },
  );

  test("needs a reason to close without a recovery", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("", {
      role: "manager",
    });
    await pressButton("Close");
    await pressButton("Close assignment");
    await screen.findByText("Choose a reason");

    fireEvent.press(screen.getByLabelText("Paid"));
    await pressButton("Close assignment");

    await waitForServerAssignment({ status: "Closed", close_reason: "paid" });
  });

  test("closes a recovered assignment without a reason", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({
        status: "Recovered",
        recovery: createRecoveryFixture(),
      }),
    });

    await pressButton("Close");
    await pressButton("Close assignment");

    await waitForServerAssignment({ status: "Closed" });
  });

  test("deletes after confirming, and leaves the screen", async () => {
    const { server, manager } = await renderAssignmentScreen("", {
      role: "manager",
    });

    await pressButton("Delete assignment");
    await pressButton("Delete");

    await waitFor(() =>
      expect(server.getDatabase(manager).tables.assignments.size).toBe(0),
    );
    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  test("is offered Close for an assignment with an attempt", async () => {
    await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({ attempts: [createAttemptFixture()] }),
    });

    await pressButton("Delete assignment");
    await pressButton("Close instead");

    expect(await screen.findByText("Close for good")).toBeOnTheScreen();
  });

  test("resolves the flag of a rejected recovery", async () => {
    const { manager, waitForServerAssignment } = await renderAssignmentScreen(
      "",
      {
        role: "manager",
        getOverrides: (_, assignment_id) => ({
          status: "OnHold",
          timeline_notes: [
            createNoteFixture({
              assignment_id,
              kind: "rejected_recovery",
              is_flagged: true,
            }),
          ],
        }),
      },
    );

    await pressButton("Resolve");
    await pressButton("Mark resolved");

    await waitForServerAssignment({
      timeline_notes: [{ resolved_by: manager.id }],
    });
  });

  test("is told why a PDF cannot be shared offline", async () => {
    await renderAssignmentScreen("", {
      role: "manager",
      isOffline: true,
      getOverrides: () => ({
        condition_reports: [createConditionReportFixture()],
      }),
    });

    await pressButton(/^Property inventory/);

    expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
  });
});
