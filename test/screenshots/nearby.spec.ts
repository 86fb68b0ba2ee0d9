import { generateStops } from "@/benchmarks/app/routeOptimization";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { buildAssignmentCreation } from "@/test/support/operationInputs";

test("nearby of a working agent", async ({
  seededCompany: { agent },
  openPhone,
}) => {
  const { page } = await openPhone(agent);
  await captureScreen(page, "nearby-on-home", { height: 1200 });
  await pressButton(page, /^Nearby,/);
  await page.getByText(/within \d+ miles/).waitFor();
  await captureScreen(page, "nearby", { allSizes: true });

  await page
    .getByRole("button", { name: /(Open|Located), on the map$/ })
    .first()
    .click();
  await captureScreen(page, "nearby-selected");
  await page.getByTestId("map").click({ position: { x: 30, y: 30 } });
  await page.getByText(/within \d+ miles/).waitFor();
  await pressButton(page, "Hide map");
  await captureScreen(page, "nearby-list");
});

test("a drive without signal", async ({
  company: { manager, agent },
  openPhone,
}) => {
  const { page, context } = await openPhone(agent, "/nearby");
  await page.getByText("No assignments yet").waitFor();
  await captureScreen(page, "nearby-empty");

  const assignments = [
    {
      address:
        "Behind the feed store on the old county road past the second cattle guard",
      make: "Freightliner",
      model: "Cascadia 126 Sleeper Cab with Extended Fairings",
    },
    { address: "PO Box 12, Mesa, AZ 85204" },
    ...["85204", "85204", "85281", "85224"].map((zipCode) => ({
      address: `410 Alder Court, AZ ${zipCode}`,
    })),
    ...generateStops("nearby", 40, "uniform"),
  ];
  await manager.pushOperations(
    assignments.map((fields) =>
      buildAssignmentCreation({ agent_id: agent.id, ...fields }),
    ),
  );
  await page.getByText(/within \d+ miles/).waitFor();
  await captureScreen(page, "nearby-approximate");
  await pressButton(page, "2 not on the map");
  await captureScreen(page, "nearby-unplaced");
  await pressButton(page, "Show all");

  await context.setOffline(true);
  await page.getByRole("button", { name: /^Add the nearest/ }).dblclick();
  await expect(
    page.getByRole("button", { name: "Open tonight’s list" }),
  ).toBeVisible();
  await pressButton(page, "Undo");
  await pressButton(page, /^Add the nearest/);
  await context.setGeolocation({ latitude: 33.48, longitude: -111.98 });
  await page.getByRole("button", { name: /^Add .*to tonight/ }).waitFor();
  await captureScreen(page, "nearby-moved");

  await context.setOffline(false);
  await context.clearPermissions();
  await page.reload();
  await page.getByText("Location is off").waitFor();
  await captureScreen(page, "nearby-denied", { allSizes: true });
});
