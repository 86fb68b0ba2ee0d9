import { readFile } from "node:fs/promises";

import type { Page, Route } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";

import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import type { Schemas } from "@/lib/api/types";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import { shiftTime } from "@/test/support/realServer/devClient";
import {
  signInUser,
  type TestUser,
} from "@/test/support/realServer/signInUser";
import type { TestCompany } from "@/test/support/realServer/testCompany";

/** Two archived assignments and one on hold. Returns the manager, signed in again. */
async function createAssignments({ server, manager }: TestCompany) {
  for (const [case_number, debtor_name, client_name] of [
    ["C-1", "Ana Delgardo", "Copper State"],
    ["C-2", "Ana Delgado", "Mesa Credit"],
  ]) {
    const { id } = await manager.createAssignment({
      case_number,
      debtor_name,
      client_name,
    });
    await manager.updateAssignment(id, {
      status: "Closed",
      close_reason: "paid",
    });
  }
  const { id } = await manager.createAssignment({
    case_number: "C-3",
    debtor_name: "Ana Delgardo",
    client_name: "Copper State",
  });
  await manager.updateAssignment(id, { status: "OnHold" });
  await shiftTime(manager.company_id, 31 * secondsInDay);
  return signInUser(server, manager);
}

/** The import route reads the workbook. */
async function exportCaseNumbers(page: Page, manager: TestUser) {
  const download = page.waitForEvent("download");
  await pressButton(page, "More");
  await pressButton(page, /^Export this list/);
  const form = new FormData();
  const content = await readFile(await (await download).path());
  form.append("file", new Blob([content]), "export.xlsx");
  const { data } = await manager.api.post<Schemas["ImportFileResponse"]>(
    "/imports",
    form,
  );
  return data.sheets[0]!.columns[0]!.sample_values;
}

test("an export holds what the filters say", async ({ company, openPhone }) => {
  const manager = await createAssignments(company);
  const { page } = await openPhone(manager, "/assignments");
  await expect(page.getByText("Show older closed ones")).toBeVisible();
  await captureScreen(page, "export-unfiltered");

  await test.step("a name search", async () => {
    await page.getByRole("searchbox").fill("Delgado");
    await expect(page.getByText("Closed over 30 days ago")).toBeVisible();
    await expect(page.getByText("Similar names")).toBeVisible();
    await captureScreen(page, "export-similar-names");
    expect(await exportCaseNumbers(page, manager)).toEqual(["C-2"]);
  });

  await test.step("On hold with a search", async () => {
    await page.getByRole("searchbox").fill("Ana");
    await page.getByRole("radio", { name: /^On hold/ }).click();
    await expect(
      page.getByText("2 matches are hidden by filters"),
    ).toBeVisible();
    await captureScreen(page, "export-hidden-archive");
    expect(await exportCaseNumbers(page, manager)).toEqual(["C-3"]);
  });

  await test.step("All for one client", async () => {
    await page.goto("/assignments");
    await pressButton(page, "Filter and sort");
    await pressButton(page, /^Client:/);
    await page.getByRole("radio", { name: /^Copper State/ }).click();
    await pressButton(page, "Show 2 assignments");
    expect(await exportCaseNumbers(page, manager)).toEqual(["C-3", "C-1"]);
  });
});

test.describe(() => {
  test.use({ hasFakeClock: true });

  test("a slow PDF arrives after the request timeout", async ({
    company: { manager, agent },
    openPhone,
  }) => {
    const { id } = await manager.createAssignment({
      agent_id: agent.id,
      notes: "",
    });
    const { evidence, recovery } = buildRecoveryWithEvidence(id);
    await agent.pushOperations([...evidence, recovery]);
    const { page } = await openPhone(manager, `/assignments/${id}`);
    const suspendedRoutes: Route[] = [];
    await page.route(
      /\/recovery-report/,
      (route) => void suspendedRoutes.push(route),
    );
    await pressButton(page, "Share report");
    await expect(page.getByText("Preparing the file…")).toBeVisible();
    await captureScreen(page, "download-preparing", { allSizes: true });
    await pressButton(page, "Cancel");

    await pressButton(page, "Share report");
    await expect.poll(() => suspendedRoutes).toHaveLength(2);
    await page.clock.fastForward(2 * REQUEST_TIMEOUT_MS);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Network.emulateNetworkConditions", {
      offline: false,
      latency: 0,
      downloadThroughput: 3000,
      uploadThroughput: -1,
    });
    const download = page.waitForEvent("download", { timeout: 0 });
    await suspendedRoutes[1]!.continue();

    await expect(page.getByText(/^Downloading…/)).toBeVisible();
    await captureScreen(page, "download-progress");
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });
});
