import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/format/text";
import type { FakeNetwork } from "@/test/support/FakeNetwork";
import { fillFields } from "@/test/support/fillFields";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { shiftTime } from "@/test/support/realServer/devClient";
import { waitForCode } from "@/test/support/realServer/waitForCode";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { submitSignIn } from "@/test/support/submitSignIn";

test("check 10: after a reset by phone, only the new password signs in", async () => {
  const { server, agent } = await connectToRealServer();
  const newPassword = `new-${agent.password}`;
  await renderApp({ server });

  await pressButton("Forgot password");
  await selectOption("Mobile");
  await fillFields({ "Mobile number": formatPhoneNumber(agent.phone) });
  await pressButton("Send code");
  expect(
    await screen.findByText("If an account matches, a code was sent"),
  ).toBeVisible();

  await fillFields({
    "6-digit code": await waitForCode(agent.phone),
    "New password": newPassword,
  });
  await pressButton("Set new password");
  expect(await screen.findByText("Password changed")).toBeVisible();
  expect(screen.getByLabelText("Username")).toHaveDisplayValue(agent.username);

  await submitSignIn(agent);
  expect(
    await screen.findByText("Username or password is incorrect"),
  ).toBeVisible();

  await submitSignIn({ ...agent, password: newPassword });
  await waitUntilSynced();
  expect(screen).toHavePathname("/");
});

/** Delays the response until the previous message has gone, so that it cannot match again. */
async function expectRejection(
  network: FakeNetwork,
  credentials: Schemas["LoginRequest"],
  expectedMessage: string | RegExp,
) {
  const deliverResponse = network.delayResponses("/auth/login");
  await submitSignIn(credentials);
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy(),
  );
  deliverResponse();
  expect(await screen.findByText(expectedMessage)).toBeVisible();
}

test("check 11: after 5 wrong passwords, sign-in is rejected for 15 minutes", async () => {
  const { server, agent } = await connectToRealServer();
  const wrongCredentials = { ...agent, password: `wrong-${agent.password}` };
  const { network } = await renderApp({ server });

  for (let attemptNumber = 1; attemptNumber <= 4; attemptNumber++) {
    await expectRejection(
      network,
      wrongCredentials,
      "Username or password is incorrect",
    );
  }
  await expectRejection(network, wrongCredentials, /^Locked until \d/);

  await shiftTime(agent.company_id, 14 * 60);
  await expectRejection(network, agent, /^Locked until \d/);

  await shiftTime(agent.company_id, 60);
  await submitSignIn(agent);
  await waitUntilSynced();
  expect(screen).toHavePathname("/");
});

test("check 12: a link to another agent's assignment shows Not found", async () => {
  const { server, manager, agent, otherAgent } = await connectToRealServer();
  const { id, case_number } = await manager.createAssignment({
    agent_id: agent.id,
  });

  await renderApp({
    server,
    user: otherAgent,
    initialUrl: `/assignments/${id}`,
  });

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
  expect(
    screen.queryByText(case_number, {
      exact: false,
      includeHiddenElements: true,
    }),
  ).toBeNull();
  await expect(otherAgent.getAssignment(id)).rejects.toMatchObject({
    status: 404,
  });
});
