import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillFields } from "@/test/support/fillFields";
import { findFieldText } from "@/test/support/findFieldText";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { waitForCode } from "@/test/support/realServer/waitForCode";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { signInDevice } from "@/test/support/signInDevice";
import { submitSignIn } from "@/test/support/submitSignIn";

const NEW_PASSWORD = "replacement 42";

describe("Sign In", () => {
  test("says that it needs a signal, and keeps the input", async () => {
    await renderApp({ server: new FakeServer(), isOffline: true });

    await submitSignIn({ username: "m.okafor", password: NEW_PASSWORD });

    expect(await screen.findByText("Signing in needs a signal")).toBeVisible();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(NEW_PASSWORD);
  });

  test("tells a deactivated user with the right password to call the office", async () => {
    const { server, manager, agent } = await connectToRealServer();
    await manager.api.post(`/team/${agent.id}/deactivate`, {});
    await renderApp({ server });

    await submitSignIn(agent);

    expect(await screen.findByText(/^Call the office/)).toBeVisible();
  });

  test("says that a deactivation ended the session", async () => {
    const { server, manager, agent } = await connectToRealServer();
    await renderApp({ server, user: agent });

    await manager.api.post(`/team/${agent.id}/deactivate`, {});

    expect(
      await screen.findByText("Your account was deactivated"),
    ).toBeVisible();
  });

  test("names a storage failure as the cause", async () => {
    const server = new FakeServer();
    const { adapters } = await renderApp({ server });
    jest
      .spyOn(adapters.storage, "removeItem")
      .mockRejectedValue(new Error("disk I/O error"));

    await submitSignIn(server.createCompany().agent);

    expect(await screen.findByText(/out of space/)).toBeVisible();
  });

  test("spends one of the five tries on a double submission", async () => {
    const { network } = await renderApp({ server: new FakeServer() });
    const deliverResponse = network.delayResponses("/auth/login");

    await submitSignIn({ username: "m.okafor", password: NEW_PASSWORD });
    fireEvent(screen.getByLabelText("Password"), "submitEditing");
    await screen.findByRole("button", { name: "Sign in", busy: true });
    deliverResponse();

    await screen.findByText("Username or password is incorrect");
    expect(network.getRequests("/auth/login")).toHaveLength(1);
  });
});

describe("Reset Password", () => {
  async function renderCodeStep() {
    const phone = await renderApp({
      server: new FakeServer(),
      initialUrl: "/reset-password",
    });
    await fillFields({ "E-mail address": "unknown@example.com" });
    await pressButton("Send code");
    await screen.findByLabelText("6-digit code");
    return phone;
  }

  test("shows the same sentence for an address without an account", async () => {
    await renderCodeStep();

    expect(
      screen.getByText("If an account matches, a code was sent"),
    ).toBeVisible();
  });

  test.each([
    ["E-mail", "E-mail address", /like name@example.com/],
    ["Mobile", "Mobile number", /area code/],
  ])(
    "rejects a username as the %s recipient of an existing code",
    async (channel, label, expectedMessage) => {
      await renderApp({
        server: new FakeServer(),
        initialUrl: "/reset-password",
      });
      await selectOption(channel);
      await fillFields({ [label]: "m.okafor" });

      await pressButton("I already have a code");

      expect(await findFieldText(label, expectedMessage)).toBeVisible();
    },
  );

  test("updates the password rules while typing", async () => {
    await renderCodeStep();

    await fillFields({ "New password": "onlyletters" });

    expect(await screen.findByLabelText("10+ characters: done")).toBeVisible();
    expect(screen.getByLabelText("A digit: still needed")).toBeVisible();
  });

  test("reports a wrong code under its field", async () => {
    await renderCodeStep();
    await fillFields({
      "6-digit code": "000 000",
      "New password": NEW_PASSWORD,
    });

    await pressButton("Set new password");

    expect(
      await findFieldText("6-digit code", /wrong, used or expired/),
    ).toBeVisible();
  });

  test("offers a new code after 30 seconds", async () => {
    const { network } = await renderCodeStep();
    expect(
      screen.getByRole("button", { name: /^Send a new code in/ }),
    ).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton("Send a new code");

    await waitFor(() =>
      expect(network.getRequests("/auth/reset/request")).toHaveLength(2),
    );
  });
});

describe("Accept invitation", () => {
  async function renderWithInvitation() {
    const { server, manager } = await connectToRealServer();
    const email = `invitee.${manager.email}`;
    await manager.api.post("/invitations", {
      display_name: "Noor Haddad",
      email,
      phone: "602 555 0177",
      role: "agent",
    });
    await renderApp({ server });
    await pressButton("Enter your invitation code");
    await fillFields({
      "Invitation code": (await waitForCode(email)).toLowerCase(),
      "Choose a username": `invitee.${manager.username}`,
      "Choose a password": NEW_PASSWORD,
    });
    return manager;
  }

  test("creates the account and opens Home", async () => {
    await renderWithInvitation();

    await pressButton("Create account");

    await waitUntilSynced();
    expect(screen).toHavePathname("/");
  });

  test("reports a taken username under its field", async () => {
    const manager = await renderWithInvitation();
    await fillFields({ "Choose a username": manager.username });

    await pressButton("Create account");

    expect(await findFieldText("Choose a username", /is taken/)).toBeVisible();
  });
});

describe("Profile", () => {
  test("changes the password", async () => {
    const { server, agent } = await connectToRealServer();
    await renderApp({ server, user: agent, initialUrl: "/profile" });
    await pressButton("Change password");
    await fillFields({
      "Current password": agent.password,
      "New password": NEW_PASSWORD,
    });

    await pressButton("Save new password");

    await waitFor(() => expect(screen).toHavePathname("/profile"));
    const { user } = await signInDevice(server, {
      ...agent,
      password: NEW_PASSWORD,
    });
    expect(user.id).toBe(agent.id);
  });

  describe("after the response to a password change is lost", () => {
    async function losePasswordChangeResponse() {
      const { server, agent } = await connectToRealServer();
      const phone = await renderApp({
        server,
        user: agent,
        initialUrl: "/change-password",
      });
      await fillFields({
        "Current password": agent.password,
        "New password": NEW_PASSWORD,
      });
      phone.network.loseNextResponse("/auth/password");
      await pressButton("Save new password");
      await screen.findByText("Your password may have changed");
      return phone;
    }

    test("saving again confirms it", async () => {
      await losePasswordChangeResponse();

      await pressButton("Save new password");

      expect(await screen.findByText("Password changed")).toBeVisible();
    });

    test("an unsent repeat does not deny it", async () => {
      const phone = await losePasswordChangeResponse();
      await phone.goOffline();

      await pressButton("Save new password");

      await screen.findByText(/^Can’t reach the server/);
      expect(screen.getByText("Your password may have changed")).toBeVisible();
    });
  });

  test("reports a wrong current password under its field", async () => {
    const { server, agent } = await connectToRealServer();
    await renderApp({ server, user: agent, initialUrl: "/change-password" });
    await fillFields({
      "Current password": "incorrect",
      "New password": NEW_PASSWORD,
    });

    await pressButton("Save new password");

    expect(
      await findFieldText("Current password", /isn’t your current/),
    ).toBeVisible();
  });

  test("applies the chosen theme to system dialogs", async () => {
    const server = new FakeServer();
    const { agent } = server.createCompany();
    const { adapters } = await renderApp({
      server,
      user: agent,
      initialUrl: "/profile",
    });

    await selectOption("Dark");

    expect(adapters.setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  test("keeps the chosen theme after a restart", async () => {
    const server = new FakeServer();
    const phone = await renderApp({
      server,
      user: server.createCompany().agent,
      initialUrl: "/profile",
    });

    await selectOption("Dark");
    await phone.restartApp("/profile");

    expect(
      await screen.findByRole("radio", { name: "Dark", checked: true }),
    ).toBeVisible();
  });
});
