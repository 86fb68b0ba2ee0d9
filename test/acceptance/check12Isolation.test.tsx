import { screen } from "@testing-library/react-native";

import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";

test("a link to another agent's assignment shows Not found", async () => {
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
