import { createReportFormValues } from "@/lib/evidence/reportContent";
import { restoreReportDraft } from "@/lib/evidence/reportDrafts";
import type { QueuedOperation } from "@/lib/store/types";
import {
  createAssignmentFixture,
  createConditionReportFixture,
  createSignatureFixture,
} from "@/test/support/fixtures";
import { buildReportCreation } from "@/test/support/operationInputs";

const report = createConditionReportFixture({ state: "draft" });
const assignment = createAssignmentFixture({ condition_reports: [report] });
const localValues = createReportFormValues(assignment, report.id);
const changedAssignment = {
  ...assignment,
  condition_reports: [{ ...report, notes: "From the tablet" }],
};

test("a local draft of an unchanged report is restored whole", () => {
  const draft = { ...localValues, odometer: "84k", stepIndex: 1 };

  expect(restoreReportDraft(assignment, draft, [])).toEqual(draft);
});

test("only unqueued input is restored over another device's change", () => {
  const draft = { ...localValues, fuel_pct: 100 };

  expect(restoreReportDraft(changedAssignment, draft, [])).toMatchObject({
    fuel_pct: 100,
    notes: "From the tablet",
  });
});

test("an unqueued signature is not restored over another device's change", () => {
  const signature = createSignatureFixture();
  const draft = { ...localValues, signature_ids: [signature.id] };

  const values = restoreReportDraft(
    { ...changedAssignment, signatures: [signature] },
    draft,
    [],
  );

  expect(values.signature_ids).toEqual([]);
});

test("a draft whose save was rejected is restored whole", () => {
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
    restoreReportDraft(changedAssignment, localValues, [rejectedSave]),
  ).toEqual(localValues);
});
