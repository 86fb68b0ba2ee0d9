import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import type { FakeNetwork } from "@/test/support/FakeNetwork";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { shiftTime } from "@/test/support/realServer/devClient";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { submitSignIn } from "@/test/support/submitSignIn";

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

test("after 5 wrong passwords, sign-in is rejected for 15 minutes", async () => {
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
