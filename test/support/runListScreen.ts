import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import type { Assignment, RunList, User } from "@/lib/api/types";
import { getLocalDate } from "@/lib/runLists/shifts";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { renderApp } from "@/test/support/renderApp";

type Options = Omit<Parameters<typeof renderApp>[0], "server"> & {
  role?: User["role"];
  runListFields?: Partial<RunList>;
  unlistedAssignments?: Partial<Assignment>[];
};

/** Opens today's list on the fake server, with one assignment per entry of `stops`. */
export async function renderRunList(
  stops: Partial<Assignment>[],
  {
    role = "agent",
    runListFields,
    unlistedAssignments = [],
    ...options
  }: Options = {},
) {
  const server = new FakeServer();
  const users = server.createCompany();
  const addAssignment = (fields: Partial<Assignment>) =>
    server.addAssignment(users.agent, fields).id;
  const assignmentIds = stops.map(addAssignment);
  const unlistedIds = unlistedAssignments.map(addAssignment);
  const { id } = server.addRunList(users.agent, assignmentIds, {
    date: getLocalDate(Date.now()),
    ...runListFields,
  });
  const url = `/run-lists/${id}`;
  const phone = await renderApp({
    server,
    user: users[role],
    initialUrl: url,
    ...options,
  });
  return { ...users, server, phone, url, assignmentIds, unlistedIds };
}

/** Waits until the rows show these Honda models at positions 1..n. */
export function waitForStopOrder(models: string[]) {
  return waitFor(() => {
    const labels = screen
      .queryAllByLabelText(/^Stop \d/)
      .map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(
      models.map((model, index) =>
        expect.stringContaining(`Stop ${index + 1}, 2003 Honda ${model}`),
      ),
    );
  });
}

export async function startStopDrag(position: number) {
  fireEvent(
    await screen.findByLabelText(`Drag stop ${position}`, {
      includeHiddenElements: true,
    }),
    "pressIn",
  );
}

/** Jest has no layout or worklets, so this emits the event that ends the list's gesture. */
export function endStopDrag(fromPosition: number, toPosition: number) {
  const list = screen.UNSAFE_getByType(DraggableFlatList);
  const [from, to] = [fromPosition - 1, toPosition - 1];
  const data = [...list.props.data];
  data.splice(to, 0, ...data.splice(from, 1));
  fireEvent(list, "dragEnd", { data, from, to });
}
