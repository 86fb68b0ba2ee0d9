import { SHIFT_CYCLE_INTERVAL_MS } from "@/constants/shifts";
import type { Schemas } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { FakeNetwork } from "@/test/support/FakeNetwork";
import { HeadlessPhone } from "@/test/support/HeadlessPhone";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** A signed-in agent with one Open assignment and no socket, off shift. */
export async function createAgentPhone() {
  const server = new FakeServer();
  const users = server.createCompany();
  const assignment = server.addAssignment(users.agent);
  const network = new FakeNetwork({ httpAdapter: server.httpAdapter });
  const phone = new HeadlessPhone(network);
  const reports: Schemas["ShiftReport"][] = [];
  server.addRoute<Schemas["ShiftReport"]>("PUT /shift", ({ body }) => {
    reports.push(body);
    return { is_active: !body.has_ended };
  });
  await phone.signIn(server.createLogin(users.agent));

  return {
    ...users,
    ...phone.adapters,
    server,
    assignment,
    network,
    phone,
    reports,
    placeHold: () =>
      server.updateAssignment(users.manager, assignment.id, {
        status: "OnHold",
      }),
    /** Moves the clock without running a timer, then runs the location task. */
    runTaskAfter: (delayMs = SHIFT_CYCLE_INTERVAL_MS) => {
      jest.setSystemTime(Date.now() + delayMs);
      return phone.adapters.locationTask.emitUpdate();
    },
  };
}

/** The same agent on shift, in another app. */
export async function createBackgroundShift() {
  const context = await createAgentPhone();
  await context.phone.runtime.shiftManager.startShift();
  context.emitAppState(false);
  await context.runTaskAfter(0);
  return context;
}
