import { screen } from "@testing-library/react-native";

import type { Company, User } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const TIMESTAMP = "2027-01-08T12:00:00Z";

function updateCompany(
  server: FakeServer,
  user: User,
  changes: Partial<Company>,
) {
  const database = server.getDatabase(user);
  database.saveCompany({ ...database.company, ...changes });
}

test("an unreviewed restore replaces a valid confirmation with Call the office", async () => {
  const { server, agent } = await renderAssignmentScreen("");
  await pressButton("Confirm order");
  await screen.findByText("Order is active");

  updateCompany(server, agent, { restored_at: TIMESTAMP });

  expect(await screen.findByText("Call the office")).toBeOnTheScreen();
  expect(screen.queryByText("Order is active")).not.toBeOnTheScreen();
});

test("a manager finishes the review from a Dispatch without assignments", async () => {
  const server = new FakeServer();
  const { manager } = server.createCompany({ restored_at: TIMESTAMP });
  server.addRoute("POST /company/restore-review", () =>
    updateCompany(server, manager, { restore_reviewed_at: TIMESTAMP }),
  );
  await renderApp({ server, user: manager });

  await pressButton("Review the restore");
  await pressButton("Finish review");
  await pressButton("Finish");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});
