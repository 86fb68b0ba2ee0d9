import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  buildAttemptCreation,
  buildCreation,
} from "@/test/support/operationInputs";
import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";
import { signInDevice } from "@/test/support/signInDevice";
import { TestPhone } from "@/test/support/TestPhone";

async function createAgentPhone() {
  const { server, manager, agent, otherAgent } =
    await createCompanyOnRealServer();
  const own = await manager.createAssignment({ agent_id: agent.id });
  const other = await manager.createAssignment({ agent_id: otherAgent.id });
  const phone = new TestPhone({ ...server, subscribeToLiveUpdates: undefined });
  await phone.signIn((await signInDevice(server, agent)).login);

  async function changeRole(role: string) {
    await manager.api.put(`/team/${agent.id}/role`, { role });
    phone.network.isOffline = false;
    await phone.session.syncNow();
  }
  return { phone, manager, ownId: own.id, otherId: other.id, changeRole };
}

test("a promoted agent's phone receives the other agents' assignments", async () => {
  const { phone, ownId, otherId, changeRole } = await createAgentPhone();

  await changeRole("manager");

  expect(phone.state.user.role).toBe("manager");
  expect([...phone.state.assignments.keys()]).toEqual([ownId, otherId]);
});

test("a demoted manager's phone keeps only their own assignments", async () => {
  const { phone, ownId, changeRole } = await createAgentPhone();
  await changeRole("manager");

  await changeRole("agent");

  expect([...phone.state.assignments.keys()]).toEqual([ownId]);
});

test("a demoted manager keeps the assignment whose vehicle they have", async () => {
  const { phone, otherId, changeRole } = await createAgentPhone();
  await changeRole("manager");
  await phone.session.enqueueOperations([
    buildCreation("tow_events", {
      assignment_id: otherId,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
    }),
  ]);
  await phone.session.syncNow();

  await changeRole("agent");

  expect(phone.state.assignments.has(otherId)).toBe(true);
});

test("work queued before a role change is delivered", async () => {
  const { phone, manager, ownId, changeRole } = await createAgentPhone();
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([buildAttemptCreation(ownId)]);

  await changeRole("manager");

  expect((await manager.getAssignment(ownId)).attempts).toHaveLength(1);
});

test("a sign-in after a demotion hides the other assignments before any pull", async () => {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  server.addAssignment(agent);
  const phone = new TestPhone(server);
  await phone.signIn(server.createLogin(manager));
  phone.network.isOffline = true;
  await phone.adapters.tokenStore.deleteToken();
  await phone.restartApp();
  const { token, user } = server.createLogin(manager);

  await phone.signIn({ token, user: { ...user, role: "agent" } });

  expect(phone.state.assignments.size).toBe(0);
});
