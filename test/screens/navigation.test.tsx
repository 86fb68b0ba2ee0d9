import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking } from "react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { pressButton } from "@/test/support/pressButton";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectDrawerItem } from "@/test/support/selectDrawerItem";
import { submitSignIn } from "@/test/support/submitSignIn";

/** Delivers `url` as the operating system does, to expo-router's own listener. */
async function emitSystemLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

function createCompanyWithAssignment() {
  const server = new FakeServer();
  const company = server.createCompany();
  const { id } = server.addAssignment(company.agent);
  return { server, ...company, assignmentPath: `/assignments/${id}` };
}

function waitForPathname(pathname: string) {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

async function expectOnlyHomeBelow() {
  await act(async () => router.back());
  await waitForPathname("/");
  expect(router.canGoBack()).toBe(false);
}

describe("a link to an assignment", () => {
  test("survives sign-in on a cold start", async () => {
    const { server, agent, assignmentPath } = createCompanyWithAssignment();
    await renderApp({ server, initialUrl: assignmentPath });

    await submitSignIn(agent);

    await waitForPathname(assignmentPath);
    await expectOnlyHomeBelow();
  });

  test("survives sign-in when it arrives while Sign In is open", async () => {
    const { server, agent, assignmentPath } = createCompanyWithAssignment();
    await renderApp({ server });
    await emitSystemLink(`hookline:/${assignmentPath}`);

    await submitSignIn(agent);

    await waitForPathname(assignmentPath);
    await expectOnlyHomeBelow();
  });

  test("opens once on a signed-in cold start", async () => {
    const { server, agent, assignmentPath } = createCompanyWithAssignment();

    await renderApp({ server, user: agent, initialUrl: assignmentPath });

    await waitForPathname(assignmentPath);
    await expectOnlyHomeBelow();
  });

  test("is not opened again for the next user", async () => {
    const { server, agent, otherAgent, assignmentPath } =
      createCompanyWithAssignment();
    await renderApp({ server, user: agent });
    await emitSystemLink(`hookline:/${assignmentPath}`);
    await waitForPathname(assignmentPath);
    server.accounts.revokeSessions(agent.id);

    await submitSignIn(otherAgent);

    await waitUntilSynced();
    expect(screen).toHavePathname("/");
  });
});

test.each([
  ["agent", "/team"],
  ["agent", "/company"],
  ["agent", "/assignments/new"],
  ["manager", "/run-lists"],
] as const)(
  "the %s stays home after a launch link and a later link to %s",
  async (role, path) => {
    const company = createCompanyWithAssignment();
    await renderApp({
      server: company.server,
      user: company[role],
      initialUrl: path,
    });

    await emitSystemLink(`hookline:/${path}`);

    await waitUntilSynced();
    expect(screen).toHavePathname("/");
  },
);

test.each([
  ["agent", "Assignments", "/assignments", "/run-lists"],
  ["agent", "Run Lists", "/run-lists", "/profile"],
  ["agent", "Sync queue", "/sync-queue", "/assignments"],
  ["manager", "Profile", "/profile", "/company"],
  ["manager", "Team", "/team", "/company"],
  ["manager", "Company settings", "/company", "/profile"],
] as const)(
  "the %s's drawer opens %s directly above home",
  async (role, label, expectedPath, initialUrl) => {
    const company = createCompanyWithAssignment();
    await renderApp({
      server: company.server,
      user: company[role],
      initialUrl,
    });

    await selectDrawerItem(label);

    await waitForPathname(expectedPath);
    await expectOnlyHomeBelow();
  },
);

test("the drawer marks the current destination as selected", async () => {
  const { server, agent } = createCompanyWithAssignment();
  await renderApp({ server, user: agent, initialUrl: "/profile" });

  await pressButton("Open menu");

  expect(
    await screen.findByRole("button", { selected: true }),
  ).toHaveAccessibleName("Profile");
});

test("an unknown link leads a signed-out user to Sign In", async () => {
  await renderApp({ server: new FakeServer(), initialUrl: "/no-such-screen" });

  await waitForPathname("/sign-in");
});

test("a hold alert covers the screen of an unknown link", async () => {
  const { server, agent } = createCompanyWithAssignment();
  await renderApp({ server, user: agent, initialUrl: "/no-such-screen" });

  server.addHoldAlert(agent);

  expect(await screen.findByLabelText("Hold alert")).toBeVisible();
});

test("the drawer omits the features that a company does not use", async () => {
  const { server, manager } = createCompanyWithAssignment();
  await renderApp({ server, user: manager });

  await pressButton("Open menu");

  await screen.findByRole("button", { name: "Clients" });
  expect(
    screen.queryByRole("button", { name: /^(Lot|Updates due)$/ }),
  ).toBeNull();
});

test.each([
  ["agent", "Run Lists", "/run-lists"],
  ["manager", "Company settings", "/company"],
] as const)(
  "the %s's drawer opens %s a second time",
  async (role, label, expectedPathname) => {
    const { server, ...users } = createCompanyWithAssignment();
    await renderApp({ server, user: users[role], initialUrl: "/assignments" });
    await selectDrawerItem(label);
    await selectDrawerItem("Assignments");

    await selectDrawerItem(label);

    await waitForPathname(expectedPathname);
  },
);
