import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import type { Assignment, User } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { renderApp } from "@/test/support/renderApp";

type Options = Omit<Parameters<typeof renderApp>[0], "server"> & {
  getOverrides?(agent: User, assignmentId: string): Partial<Assignment>;
};

/** Opens `/assignments/<id><subpath>` as the agent of one assignment on the fake server. */
export async function renderAssignmentScreen(
  subpath: string,
  { getOverrides, ...options }: Options = {},
) {
  const server = new FakeServer();
  const users = server.createCompany();
  const id: string = randomUUID();
  server.addAssignment(users.agent, { id, ...getOverrides?.(users.agent, id) });
  const url = `/assignments/${id}${subpath}`;
  const phone = await renderApp({
    server,
    user: users.agent,
    initialUrl: url,
    ...options,
  });

  function waitForServerAssignment(expectedFields: object) {
    return waitFor(() =>
      expect(server.getAssignment(id)).toMatchObject(expectedFields),
    );
  }

  return {
    ...users,
    server,
    phone,
    assignmentId: id,
    url,
    waitForServerAssignment,
  };
}
