import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import {
  createAttemptFixture,
  createConditionReportFixture,
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { fakeLinking } from "@/test/support/mocks/linking";
import { buildRecoveryCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const FIELD_ACTION_PATTERN =
  /Log Attempt|Add Photos|Condition Report|Add to Run List|Mark Recovered|On hook/;

async function typeNotes(text: string) {
  await pressButton("Edit notes");
  fireEvent.changeText(await screen.findByLabelText("Notes"), text);
}

function countButtons(name: RegExp) {
  return screen.queryAllByRole("button", { name }).length;
}

test.each(["OnHold", "Closed"] as const)(
  "offers no field action when %s",
  async (status) => {
    await renderAssignmentScreen("", { getOverrides: () => ({ status }) });

    await screen.findByText("Do not recover");
    expect(countButtons(FIELD_ACTION_PATTERN)).toBe(0);
  },
);

test("leads from a held assignment to the next stop", async () => {
  const { server, agent, assignmentId } = await renderAssignmentScreen("", {
    getOverrides: () => ({ status: "OnHold" }),
  });
  const nextAssignment = server.addAssignment(agent);
  server.addRunList(agent, [assignmentId, nextAssignment.id], {
    date: format(new Date(), "yyyy-MM-dd"),
  });

  await pressButton(/^Go to next stop/);

  await waitFor(() =>
    expect(screen).toHavePathname(`/assignments/${nextAssignment.id}`),
  );
});

test("hands the address to the map app", async () => {
  await renderAssignmentScreen("");

  await pressButton("Open in maps");

  expect(fakeLinking.getOpenedUrls()).toEqual([
    expect.stringContaining("100%20Example%20Street"),
  ]);
});

test("opens an archived assignment read-only", async () => {
  const { phone, assignmentId } = await renderAssignmentScreen("", {
    role: "manager",
    getOverrides: () => ({
      status: "Closed",
      closed_at: "2020-01-05T00:00:00Z",
      tow_events: [createTowEventFixture()],
    }),
  });

  await screen.findByText("History");
  expect(phone.adapters.storage.findKeys(assignmentId)).toEqual([]);
  expect(
    countButtons(/^(Edit|Reassign|Release|Delete|Close$|Put on hold|Notify)/),
  ).toBe(0);
});

test("collapses a long history until asked", async () => {
  await renderAssignmentScreen("", {
    getOverrides: () => ({
      attempts: Array.from({ length: 8 }, () => createAttemptFixture()),
    }),
  });
  await screen.findByText("History");
  expect(screen.queryAllByText(/^Created/).length).toBe(0);

  await pressButton("Show earlier (5)");

  expect(
    await screen.findByText("Created and assigned to Alex Agent"),
  ).toBeOnTheScreen();
});

describe("notes", () => {
  test("are saved", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("");

    await typeNotes("Dog in the yard ");
    await pressButton("Save notes");

    await waitForServerAssignment({ notes: "Dog in the yard" });
  });

  test("keep their typed text when a hold arrives", async () => {
    const { server, manager, assignmentId } = await renderAssignmentScreen("");
    await typeNotes("Dog in the yard");

    server.updateAssignment(manager, assignmentId, {
      status: "OnHold",
      notes: "Paid",
    });
    await acknowledgeHoldAlert();

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue(
      "Dog in the yard",
    );
  });

  test("do not overwrite an edit that arrived while typing", async () => {
    const { server, manager, assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen("");
    await typeNotes("Dog in the yard");
    server.updateAssignment(manager, assignmentId, { notes: "Call first" });
    await screen.findByText(/Someone else has updated/);

    await pressButton("Save notes");

    await screen.findByText("Notes: “Dog in the yard”");
    await waitForServerAssignment({ notes: "Call first" });
  });

  test("keep their draft across a restart", async () => {
    const { phone, assignmentId } = await renderAssignmentScreen("");
    await typeNotes("Dog in the yard");

    await phone.restartApp(`/assignments/${assignmentId}`);
    await screen.findByText("Unsaved draft");
    await pressButton("Edit notes");

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue(
      "Dog in the yard",
    );
  });
});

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

  test("sees a release made offline marked as unsent", async () => {
    await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({ status: "OnHold" }),
      isOffline: true,
    });

    await pressButton("Release hold");
    await screen.findByText("Release this hold?");
    await pressButton("Release hold");

    await screen.findByText("Hold released, back to Open");
    expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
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

  test("resolves the flag of a refused recovery", async () => {
    const { server, agent, manager, assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen("", {
        role: "manager",
        getOverrides: () => ({ status: "OnHold" }),
      });
    expect(() =>
      server.applyOperations(agent, [buildRecoveryCreation(assignmentId)]),
    ).toThrow("assignment_on_hold");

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
