import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import axios from "axios";

import {
  expect,
  submitSignIn,
  test,
  waitUntilSynced,
} from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  submitMapping,
} from "@/test/e2e/support/importActions";
import {
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import {
  createCompany,
  getMessages,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";
import { buildUntidyCsv } from "@/test/support/spreadsheets";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function acceptInvitation(email: string) {
  await expect.poll(() => getMessages(email)).toHaveLength(1);
  const [message] = await getMessages(email);
  const code = message!.body.match(/code ([A-Z0-9]{10})/)![1];
  const apiBaseUrl = await getRealServerUrl();
  const credentials = {
    username: randomUUID(),
    password: `a1-${randomUUID()}`,
  };
  await axios.post(`${apiBaseUrl}/auth/invitation/accept`, {
    code,
    ...credentials,
  });
  return signInUser({ apiBaseUrl, httpAdapter: "http" }, credentials);
}

test("a manager takes an empty company from a spreadsheet to a shared recovery report", async ({
  openPhone,
}) => {
  test.slow();
  const { users } = await createCompany({ users: [{ role: "manager" }] });
  const { page } = await openPhone(null);
  await submitSignIn(page, users[0]!);
  await waitUntilSynced(page);

  const agent = await test.step("invite an agent", async () => {
    const email = `${randomUUID()}@example.com`;
    await getButton(page, /^Invite an agent/).click();
    await page.getByRole("textbox", { name: "Name" }).fill("Marcus Okafor");
    await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
    await page
      .getByRole("textbox", { name: "Mobile number" })
      .fill("480 555 0142");
    await getButton(page, "Send invitation").click();
    await expect(getButton(page, /1 invitation sent$/)).toBeVisible();
    return acceptInvitation(email);
  });

  await test.step("import an untidy file of 500 rows", async () => {
    await getButton(page, /^Import a spreadsheet/).click();
    await chooseSpreadsheet(page, "Week 2.csv", buildUntidyCsv(500));
    await submitMapping(page);
    await getButton(page, "Review changes").click();
    await expect(page.getByRole("radio")).toContainText([
      "Changed 0",
      "New 495",
      "Invalid 3",
      "Left out 3",
    ]);
    await getButton(page, "Import 495 assignments").click();
    await getButton(page, "Assign them").click();
  });

  await test.step("assign the imported rows in bulk", async () => {
    await page.getByRole("checkbox", { name: "Select all 495" }).click();
    await getButton(page, "Assign").click();
    await page.getByRole("radio", { name: "Marcus Okafor" }).click();
    await getButton(page, "Assign to Marcus Okafor").click();
    await getButton(page, "Go back").click();
    await expect(
      getButton(page, /^Marcus Okafor, 495 open, Synced/),
    ).toBeVisible();
    await waitUntilSynced(page);
  });

  await test.step("follow one assignment to Recovered", async () => {
    const { id } = (await agent.pullChanges()).assignments[0]!;
    await agent.pushOperations([
      buildAttemptCreation(id, { result: "asset_located" }),
    ]);
    await expect(getButton(page, "1 Located")).toBeVisible();
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations([...evidence, recovery]);
    await expect(getButton(page, "1 Recovered")).toBeVisible();
    await expect(
      page.getByRole("img", { name: "Today: 1 recovery" }),
    ).toBeVisible();
  });

  await test.step("share its PDF", async () => {
    await getButton(page, "1 Recovered").click();
    await getButton(page, /SV-\d+, Recovered/).click();
    const download = page.waitForEvent("download");
    await getButton(page, "Share report").click();
    expect(await readFile(await (await download).path(), "latin1")).toMatch(
      /^%PDF-/,
    );
  });
});
