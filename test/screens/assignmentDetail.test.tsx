import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns/format";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import {
  createAttemptFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { fakeLinking } from "@/test/support/mocks/linking";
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

test("opens the address in the map app", async () => {
  await renderAssignmentScreen("");

  await pressButton("Open in maps");
  await pressButton("Not now");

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
