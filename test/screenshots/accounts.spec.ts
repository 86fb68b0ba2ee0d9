import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, submitSignIn, test } from "@/test/e2e/support/fixtures";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { getMessages } from "@/test/support/realServer/devClient";

test("sign in", async ({ company: { agent }, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone(null, "/sign-in");
  await expect(page.getByText("Forgot password")).toBeVisible();
  await captureScreen(page, "sign-in", { allSizes: true });

  await goOffline();
  await submitSignIn(page, agent);
  await expect(page.getByText("Signing in needs a signal")).toBeVisible();
  await captureScreen(page, "sign-in-offline");

  await goOnline();
  const wrongCredentials = { ...agent, password: "incorrect" };
  await submitSignIn(page, wrongCredentials);
  await expect(
    page.getByText("Username or password is incorrect"),
  ).toBeVisible();
  await captureScreen(page, "sign-in-incorrect");

  await expect(async () => {
    await submitSignIn(page, wrongCredentials);
    await expect(page.getByText("Locked until")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, "sign-in-locked");
});

test("reset password", async ({ company: { agent }, openPhone }) => {
  const { page } = await openPhone(null, "/reset-password");
  await page.getByRole("radio", { name: "Mobile" }).click();
  await page.getByRole("textbox", { name: "Mobile number" }).fill(agent.phone);
  await captureScreen(page, "reset-password", { allSizes: true });

  await page.getByRole("button", { name: "Send code" }).click();
  const codeInput = page.getByRole("textbox", { name: "6-digit code" });
  const passwordInput = page.getByRole("textbox", { name: "New password" });
  const submitButton = page.getByRole("button", { name: "Set new password" });
  await codeInput.fill("40817");
  await passwordInput.fill("nightshift");
  await captureScreen(page, "reset-password-code", { allSizes: true });

  await submitButton.click();
  await captureScreen(page, "reset-password-errors");

  await expect.poll(() => getMessages(agent.phone)).toHaveLength(1);
  const [message] = await getMessages(agent.phone);
  await codeInput.fill(message!.body.slice(0, 6));
  await passwordInput.fill("nightshift7");
  await submitButton.click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await captureScreen(page, "sign-in-after-reset");
});

test("accept invitation", async ({ openPhone }) => {
  const { page } = await openPhone(null, "/accept-invitation");
  await expect(page.getByText("Join your team")).toBeVisible();
  await captureScreen(page, "accept-invitation");

  await page
    .getByRole("textbox", { name: "Invitation code" })
    .fill("K7QM2XW9RD");
  await page
    .getByRole("textbox", { name: "Choose a username" })
    .fill("n.haddad");
  await page
    .getByRole("textbox", { name: "Choose a password" })
    .fill("nightshift7");
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByText("wrong, used or expired")).toBeVisible();
  await captureScreen(page, "accept-invitation-error");
});

test("profile", async ({ seededCompany: { agent }, openPhone }) => {
  const { page, goOffline } = await openPhone(agent);
  await page.getByRole("button", { name: "Open menu" }).click();
  await captureScreen(page, "drawer", { allSizes: true });

  await page
    .getByRole("navigation")
    .getByRole("button", { name: "Profile" })
    .click();
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await captureScreen(page, "profile", { allSizes: true });

  await page.getByRole("button", { name: "Change password" }).click();
  await page
    .getByRole("textbox", { name: "Current password" })
    .fill("incorrect");
  await captureScreen(page, "change-password");

  await goOffline();
  await page.getByRole("textbox", { name: "New password" }).fill("nightshift7");
  await page.getByRole("button", { name: "Save new password" }).click();
  await expect(page.getByText("Password not changed")).toBeVisible();
  await captureScreen(page, "change-password-offline");
});

test("end of a session with unsent work", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const { page, goOffline, goOnline } = await openPhone(
    agent,
    `/assignments/${id}/attempt`,
  );
  await goOffline();
  await page.getByRole("radio", { name: "No contact" }).click();
  await page.getByRole("button", { name: "Save attempt" }).click();
  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("1 item not synced")).toBeVisible();
  await captureScreen(page, "sign-out-unsent");

  await agent.api.post("/auth/password", {
    current_password: agent.password,
    new_password: "nightshift7",
  });
  await goOnline();
  await expect(page.getByText("Your session ended")).toBeVisible();
  await captureScreen(page, "sign-in-session-ended");
});

test("a password change whose response is lost", async ({
  company: { agent },
  openPhone,
}) => {
  const { page } = await openPhone(agent, "/change-password");
  await fillField(page, "Current password", agent.password);
  await fillField(page, "New password", "nightshift7");
  await page.route(
    "**/auth/password",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, "Save new password");
  await expect(page.getByText("Your password may have changed")).toBeVisible();
  await captureScreen(page, "change-password-unconfirmed");

  await pressButton(page, "Save new password");
  await expect(page.getByText("Password changed")).toBeVisible();
});

test("an existing reset code needs an address, not a username", async ({
  openPhone,
}) => {
  const { page } = await openPhone(null, "/reset-password");
  await fillField(page, "E-mail address", "m.okafor");
  await pressButton(page, "I already have a code");
  await expect(page.getByText("like name@example.com")).toBeVisible();

  await fillField(page, "E-mail address", "marcus@example.com");
  await pressButton(page, "I already have a code");
  await expect(page.getByText("Enter the code you have")).toBeVisible();
  await captureScreen(page, "reset-existing-code");
});
