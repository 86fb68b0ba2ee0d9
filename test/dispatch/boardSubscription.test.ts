import {
  BOARD_THROTTLE_MS,
  subscribeToBoard,
} from "@/lib/dispatch/boardSubscription";
import { createSyncedPhone } from "@/test/support/TestPhone";

jest.useFakeTimers();

async function subscribeManager() {
  const { server, phone, agent } = await createSyncedPhone("manager");
  const openCounts: number[] = [];
  const unsubscribe = subscribeToBoard(phone.session.store, (board) =>
    openCounts.push(board.statusCounts.Open),
  );
  async function pullNewAssignments(pullCount: number) {
    for (let index = 0; index < pullCount; index++) {
      server.addAssignment(agent);
      await phone.session.syncNow();
    }
  }
  return { phone, openCounts, unsubscribe, pullNewAssignments };
}

test("a single change updates the board at once", async () => {
  const { openCounts, pullNewAssignments } = await subscribeManager();

  await pullNewAssignments(1);

  expect(openCounts).toEqual([1, 2]);
});

test("the rest of a burst is computed once, after the throttle interval", async () => {
  const { openCounts, pullNewAssignments } = await subscribeManager();

  await pullNewAssignments(4);
  await jest.advanceTimersByTimeAsync(3 * BOARD_THROTTLE_MS);

  expect(openCounts).toEqual([1, 2, 5]);
});

test("an idle pull computes no board", async () => {
  const { phone, openCounts } = await subscribeManager();

  await phone.session.syncNow();

  expect(openCounts).toEqual([1]);
});

test("unsubscribing cancels a throttled update", async () => {
  const { openCounts, unsubscribe, pullNewAssignments } =
    await subscribeManager();
  await pullNewAssignments(2);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(BOARD_THROTTLE_MS);

  expect(openCounts).toEqual([1, 2]);
});
