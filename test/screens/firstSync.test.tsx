import { act, screen, waitFor } from "@testing-library/react-native";
import type { AxiosAdapter } from "axios";

import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  enterSearch,
  getListedCaseNumbers,
} from "@/test/support/assignmentList";
import { settleRequest } from "@/test/support/httpResponses";
import { pressButton } from "@/test/support/pressButton";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

/** The first page has C-1 and C-2, which are closed. The last has C-3 and a run list. */
async function renderFirstPage(role: "manager" | "agent", initialUrl: string) {
  const server = new FakeServer();
  const users = server.createCompany();
  const { agent } = users;
  const [assignment] = ["C-1", "C-2"].map((case_number) =>
    server.addAssignment(agent, { case_number, status: "Closed" }),
  );
  const { id } = server.addAssignment(agent, { case_number: "C-3" });
  server.addRunList(agent, [id]);
  server.pullPageSize = 2;
  server.addRoute("GET /shifts", () => ({ shifts: [] }));
  server.addRoute("GET /archive/assignments", () => ({
    assignments: [],
    next_cursor: null,
  }));

  let isAppOpen = false;
  let releaseLastPage = () => {};
  const lastPageRelease = new Promise<void>(
    (resolve) => (releaseLastPage = resolve),
  );
  const httpAdapter: AxiosAdapter = async (config) => {
    if (config.url === "/sync") {
      if (!isAppOpen) return settleRequest(config, 503, "");
      if (config.params.since > 0) await lastPageRelease;
    }
    return server.httpAdapter(config);
  };
  await renderApp({
    server: { httpAdapter },
    user: users[role],
    initialUrl,
    prepareSession: async () => (isAppOpen = true),
  });
  await screen.findByLabelText("Sync status: Syncing");

  async function completeSync() {
    await act(async () => releaseLastPage());
    await waitUntilSynced();
  }
  return { assignment: assignment!, completeSync };
}

test("the list shows the first page, and says that more will follow", async () => {
  await renderFirstPage("manager", "/assignments");

  await screen.findByText("More assignments are still to download");

  expect(getListedCaseNumbers().sort()).toEqual(["C-1", "C-2"]);
});

test("a card of the first page opens its assignment", async () => {
  const { assignment } = await renderFirstPage("manager", "/assignments");

  await pressButton(/, C-1,/);

  expect(screen).toHavePathname(`/assignments/${assignment.id}`);
});

test("a search finds an assignment of the first page", async () => {
  await renderFirstPage("manager", "/assignments");

  await enterSearch("C-2");

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-2"]));
});

test.each([
  ["No matches", "/assignments?search=ZZZ999"],
  ["All clear", "/assignments?actionRequired=flagged"],
  ["Nothing here", "/assignments?status=Located"],
])("the list says %s only after the last page", async (text, url) => {
  const { completeSync } = await renderFirstPage("manager", url);
  await screen.findByText("More assignments are still to download");
  expect(screen.queryByText(text)).toBeNull();

  await completeSync();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("Dispatch says All clear only after the last page", async () => {
  const { completeSync } = await renderFirstPage("manager", "/");
  await screen.findByText("Still downloading. These numbers will grow.");
  expect(screen.queryByText("All clear")).toBeNull();

  await completeSync();

  expect(await screen.findByText("All clear")).toBeOnTheScreen();
});

test.each([
  ["No list for today", "/"],
  ["Nothing left to find", "/nearby"],
])("an agent does not read %s after the first page", async (text, url) => {
  await renderFirstPage("agent", url);

  await screen.findByText("Still downloading");

  expect(screen.queryByText(text)).toBeNull();
});
