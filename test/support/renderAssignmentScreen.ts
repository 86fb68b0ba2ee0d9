import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import type { Assignment, User } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { renderApp } from "@/test/support/renderApp";

export const OFFICE_PHONE = "+14805550100";

type Options = Omit<Parameters<typeof renderApp>[0], "server"> & {
  getOverrides?(agent: User, assignmentId: string): Partial<Assignment>;
  role?: User["role"];
  serverClockOffsetMs?: number;
};

/** Opens `/assignments/<id><subpath>` on the fake server, by default as its agent. */
export async function renderAssignmentScreen(
  subpath: string,
  {
    getOverrides,
    role = "agent",
    serverClockOffsetMs = 0,
    ...options
  }: Options = {},
) {
  const server = new FakeServer();
  server.clockOffsetMs = serverClockOffsetMs;
  const users = server.createCompany({ office_phone: OFFICE_PHONE });
  const id: string = randomUUID();
  server.addAssignment(users.agent, { id, ...getOverrides?.(users.agent, id) });
  const url = `/assignments/${id}${subpath}`;
  const phone = await renderApp({
    server,
    user: users[role],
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
