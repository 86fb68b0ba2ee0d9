import { screen } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

test.each([
  ["hold_queue_stalled", /it has stopped sending texts/],
  ["gateway_failing", /the text provider isn’t accepting them/],
  ["default_queue_stalled", /Hold texts still go out/],
])("Dispatch explains the problem %s", async (problem, expectedText) => {
  const server = new FakeServer();
  const { manager } = server.createCompany();
  server.addAssignment(manager);
  server.addRoute("GET /health/texts", () => ({ problems: [problem] }), 503);

  await renderApp({ server, user: manager });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText("All clear")).toBeNull();
});

test("a manager sees an alert's times after the hold was released", async () => {
  const { server, agent, assignmentId } = await renderAssignmentScreen("", {
    role: "manager",
  });

  server.addHoldAlert(agent, {
    assignment_id: assignmentId,
    superseded_at: new Date().toISOString(),
  });

  expect(await screen.findByText("To Alex Agent")).toBeOnTheScreen();
  expect(screen.getByText(/No longer applies/)).toBeOnTheScreen();
});
