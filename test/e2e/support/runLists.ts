import type { Page } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";
import { MAX_OPERATIONS_PER_BATCH } from "@/constants/limits";
import { test } from "@/test/e2e/support/fixtures";
import {
  buildAssignmentCreation,
  buildRunListCreation,
} from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const DRAG_STEP_COUNT = 24;

/** Today's list for the company's agent, with one new assignment per entry. */
export async function createRunList(
  { manager, agent }: TestCompany,
  assignments: Partial<Schemas["AssignmentPayload"]>[],
  name = "Night run",
) {
  const creations = assignments.map((fields) =>
    buildAssignmentCreation({ agent_id: agent.id, ...fields }),
  );
  for (
    let start = 0;
    start < creations.length;
    start += MAX_OPERATIONS_PER_BATCH
  ) {
    await manager.pushOperations(
      creations.slice(start, start + MAX_OPERATIONS_PER_BATCH),
    );
  }
  const assignmentIds = creations.map(({ record_id }) => record_id);
  const date = new Date().toLocaleDateString("en-CA", {
    timeZone: test.info().project.use.timezoneId,
  });
  const creation = buildRunListCreation(assignmentIds, { name, date });
  await agent.pushOperations([creation]);
  const runListId = creation.record_id;
  return { assignmentIds, runListId, url: `/run-lists/${runListId}` };
}

function getDragHandle(page: Page, position: number) {
  return page.getByLabel(`Drag stop ${position}`, { exact: true });
}

/** Leaves the mouse button down. */
export async function dragStop(
  page: Page,
  fromPosition: number,
  toPosition: number,
) {
  const handle = getDragHandle(page, fromPosition);
  await handle.hover();
  const from = (await handle.boundingBox())!;
  const to = (await getDragHandle(page, toPosition).boundingBox())!;
  await page.mouse.down();
  // The dragged row is drawn larger.
  await test.expect
    .poll(async () => (await handle.boundingBox())!.x)
    .toBeGreaterThan(from.x);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const offset = ((to.y - from.y) * step) / DRAG_STEP_COUNT;
    await page.mouse.move(
      from.x + from.width / 2,
      from.y + from.height / 2 + offset,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
