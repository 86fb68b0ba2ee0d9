import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  chooseSpreadsheet,
  submitMapping,
} from "@/test/e2e/support/importActions";
import { fillField, pressButton } from "@/test/e2e/support/inputActions";
import { buildMetroCsv } from "@/test/support/metroSpreadsheet";
import { createCompany } from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";
import { signInCompany } from "@/test/support/realServer/testCompany";

const TABLET_SIZE = { width: 1180, height: 820 };
const SHORT_PHONE_SIZE = { width: 375, height: 647 };
const BULK_SYNC_TIMEOUT_MS = 90_000;
const AGENT_NAMES = [
  "Marcus Okafor",
  "Tess Rivera",
  "Ben Sato",
  "Cora Lund",
  "Dev Patel",
  "Eli Moss",
  "Faye Quinn",
  "Gus Ortega",
  "Hana Ward",
  "Ivan Roth",
  "June Abara",
  "Kit Navarro",
];

async function createMetroCompany() {
  const { users } = await createCompany({
    users: [
      { role: "manager", display_name: "Dana Price" },
      ...AGENT_NAMES.map(
        (display_name) => ({ role: "agent", display_name }) as const,
      ),
    ],
  });
  const { server, manager } = await signInCompany(users.slice(0, 3));
  const agents = await Promise.all(
    users.slice(1).map((user) => signInUser(server, user)),
  );
  return { manager, agents };
}

async function previewMetroFile(page: Page, rowCount: number, prefix?: string) {
  const content = Buffer.from(buildMetroCsv(rowCount, prefix));
  await chooseSpreadsheet(page, "Orders.csv", content);
  await submitMapping(page);
}

async function pressMesaCluster(page: Page) {
  const clusters = page.getByRole("button", { name: /and \d{3} more, approx/ });
  await clusters.first().click();
}

test.beforeEach(() => test.setTimeout(240_000));

test("a tablet divides 1,800 orders among 12 agents", async ({ openPhone }) => {
  const { manager, agents } = await createMetroCompany();
  for (const [index, agent] of agents.slice(0, 2).entries()) {
    await agent.api.put("/shift", {
      id: randomUUID(),
      age_ms: 3_600_000,
      remaining_ms: 3_600_000,
      has_ended: false,
      can_alert: true,
      position: {
        lat: 33.56 - index / 4,
        lng: -111.85 - index / 3,
        age_ms: 60_000 + index * 1_500_000,
      },
    });
  }
  const { page } = await openPhone(manager, "/import");
  await page.setViewportSize(TABLET_SIZE);
  await previewMetroFile(page, 1800);
  await pressButton(page, "Import 1,800 assignments");
  await pressButton(page, "Assign them");
  await page.getByRole("checkbox", { name: "Select all 1,800" }).waitFor();
  await captureScreen(page, "area-imported", { allSizes: true });
  await page.setViewportSize(TABLET_SIZE);
  await page.getByRole("checkbox", { name: "Select all 1,800" }).click();
  await pressButton(page, "Assign");
  await pressButton(page, /^Divide by area/);
  await captureScreen(page, "area-division", { allSizes: true });
  await page.setViewportSize(TABLET_SIZE);
  await page
    .getByRole("button", { name: "Assign 1,785 to 12 agents" })
    .dblclick();
  await page.getByRole("radio", { name: "All 15" }).waitFor();
  page.setDefaultTimeout(BULK_SYNC_TIMEOUT_MS);
  await page.getByText("1,785 assignments assigned to 12 agents").waitFor();
  await waitUntilSynced(page);
  await captureScreen(page, "area-divided", { allSizes: true });
  await pressButton(page, "Show map");
  await pressButton(page, "2 on shift");
  await captureScreen(page, "area-shifts");

  const counts = [];
  for (const agent of agents) {
    const { assignments } = await agent.pullChanges();
    counts.push(assignments.length);
  }
  expect(counts.reduce((sum, count) => sum + count)).toBe(1785);
  expect(Math.max(...counts) - Math.min(...counts)).toBeLessThan(50);
});

test("a phone draws a zone, then imports by it", async ({ openPhone }) => {
  const { manager, agents } = await createMetroCompany();
  const { page } = await openPhone(manager, "/import");
  await previewMetroFile(page, 1800);
  await pressButton(page, "Import 1,800 assignments");
  await pressButton(page, "Assign them");
  await page.getByRole("checkbox", { name: "Select all 1,800" }).waitFor();
  await page.setViewportSize(SHORT_PHONE_SIZE);
  const seventhRow = page.getByRole("checkbox", { name: /, SV-\d+,/ }).nth(6);
  await expect(seventhRow).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "area-rows", { allSizes: true });
  await pressButton(page, "Cancel");
  await pressButton(page, "Show map");
  await captureScreen(page, "area-map");
  await pressButton(page, "15 not on the map");
  await captureScreen(page, "area-unlocated");
  await pressButton(page, "Zones");
  await captureScreen(page, "area-no-zones");
  await pressButton(page, "Dismiss");

  await page.getByTestId("map").click({ position: { x: 40, y: 90 } });
  await page.getByText(/^Within \d+ miles/).waitFor();
  await pressMesaCluster(page);
  await pressButton(page, "Larger area");
  await captureScreen(page, "area-circle", { allSizes: true });
  await pressButton(page, "Save as a zone");
  await fillField(page, "Zone name", "East Valley");
  await pressButton(page, /^Default agent/);
  await page.getByRole("radio", { name: "Marcus Okafor" }).click();
  await pressButton(page, "Save zone");
  await pressButton(page, /^Assign [\d,]+ unassigned/);
  await captureScreen(page, "area-assign");
  await pressButton(page, /^Assign by zone/);
  await pressButton(page, /^Assign [\d,]+ to 1 agent/);
  await waitUntilSynced(page);

  await manager.api.post("/zones", {
    name: "Central and West Phoenix, with Glendale",
    lat: 33.52,
    lng: -112.14,
    radius_miles: 12,
    agent_id: agents[1]!.id,
  });
  await manager.api.post(`/team/${agents[1]!.id}/deactivate`, {});
  await pressButton(page, "Remove Unassigned");
  await pressButton(page, "Edit zone");
  await captureScreen(page, "area-zone-form");
  await pressButton(page, "Move or resize");
  await pressButton(page, "Larger area");
  await pressButton(page, "Use this area");
  await pressButton(page, "Save zone");
  await page.getByRole("button", { name: "Edit zone" }).waitFor();
  await captureScreen(page, "area-zone", { allSizes: true });
  await pressButton(page, "Zones");
  await captureScreen(page, "area-zones");

  await page.goto("/import");
  await previewMetroFile(page, 300, "SW");
  await page.getByRole("checkbox", { name: /^Assign by zone/ }).click();
  await page.getByText(/150 in a zone with no agent/).waitFor();
  await captureScreen(page, "area-import");
  await pressButton(page, "Import 300 assignments");
  await page.getByRole("button", { name: "Assign the rest" }).waitFor();

  await page.goto("/assignments/new");
  await fillField(page, "Address", "12 Elm St, Mesa, AZ 85204");
  const offer = page.getByRole("button", { name: "Assign to Marcus Okafor" });
  await offer.scrollIntoViewIfNeeded();
  await captureScreen(page, "area-form");
  await offer.click();
  await page.getByText("Assigned to Marcus Okafor").waitFor();

  await page.goto("/assignments");
  await pressButton(page, "Show map");
  await pressButton(page, "Zones");
  await pressButton(page, /^East Valley/);
  await pressButton(page, "Edit zone");
  await pressButton(page, "Delete zone");
  await pressButton(page, "Delete");
  await page.getByText("Zone deleted").waitFor();
});

test("the table of a working company", async ({
  seededCompany: { manager },
  openPhone,
}) => {
  const { page } = await openPhone(manager, "/assignments");
  await page.setViewportSize(TABLET_SIZE);
  await pressButton(page, "Sort by Last try");
  for (const index of [1, 2, 4])
    await page.getByRole("checkbox").nth(index).click();
  await captureScreen(page, "area-table", { allSizes: true });
});
