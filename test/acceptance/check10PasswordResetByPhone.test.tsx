import { screen } from "@testing-library/react-native";

import { formatPhoneNumber } from "@/lib/format/text";
import { fillFields } from "@/test/support/fillFields";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { waitForCode } from "@/test/support/realServer/waitForCode";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { submitSignIn } from "@/test/support/submitSignIn";

test("after a reset by phone, only the new password signs in", async () => {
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
