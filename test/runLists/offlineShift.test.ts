import { getRunListProgress } from "@/lib/runLists/progress";
import { getLocalDate } from "@/lib/runLists/shifts";
import { indexById } from "@/test/runLists/runListFixtures";
import {
  buildAttemptCreation,
  buildRunListCreation,
} from "@/test/support/operationInputs";
import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";

test("after one batch on the real server, an attempt counts only on the list made before it", async () => {
  const { manager, agent } = await createCompanyOnRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const nowMs = Date.parse((await agent.pullChanges()).server_time);
  const date = getLocalDate(nowMs);

  await agent.pushOperations([
    buildRunListCreation([id], { name: "before", date }),
    buildAttemptCreation(id),
    buildRunListCreation([id], { name: "after", date }),
  ]);

  const { run_lists, assignments } = await agent.pullChanges();
  const states = run_lists.map((runList) => [
    runList.name,
    getRunListProgress(runList, indexById(assignments), nowMs).stops[0]?.state,
  ]);
  expect(Object.fromEntries(states)).toEqual({
    before: "attempted",
    after: "next",
  });
});
