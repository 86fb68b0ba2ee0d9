import { createReportFormValues } from "@/lib/evidence/reportContent";
import { isLocalDraftOutdated } from "@/lib/evidence/reportDrafts";
import type { QueuedOperation } from "@/lib/store/types";
import {
  createAssignmentFixture,
  createConditionReportFixture,
} from "@/test/support/fixtures";
import { buildReportCreation } from "@/test/support/operationInputs";

const report = createConditionReportFixture({ state: "draft" });
const assignment = createAssignmentFixture({ condition_reports: [report] });
const localValues = createReportFormValues(assignment, report.id);
const changedAssignment = {
  ...assignment,
  condition_reports: [{ ...report, notes: "From the tablet" }],
};

test("a local draft that equals the synced one is current", () => {
  expect(isLocalDraftOutdated(assignment, localValues, [])).toBe(false);
});

test("a change on another device outdates a synced local draft", () => {
  expect(isLocalDraftOutdated(changedAssignment, localValues, [])).toBe(true);
});

test("unqueued input is never outdated", () => {
  expect(
    isLocalDraftOutdated(
      changedAssignment,
      { ...localValues, notes: "From the phone" },
      [],
    ),
  ).toBe(false);
});

test("a draft whose save was rejected is never outdated", () => {
  const rejectedSave: QueuedOperation = {
    operation: {
      ...buildReportCreation(assignment.id),
      id: "operation-id",
      record_id: report.id,
    },
    sequence: 1,
    enqueued_at: report.received_at,
    subject_label: assignment.case_number,
    state: "rejected",
    attempts: 1,
    last_error: null,
  };
  expect(
    isLocalDraftOutdated(changedAssignment, localValues, [rejectedSave]),
  ).toBe(false);
});
