import { addHours } from "date-fns/addHours";

import {
  restoreRecoveryDraft,
  type RecoveryFormValues,
} from "@/lib/evidence/recoveryForm";
import { getFormContent } from "@/lib/evidence/reportContent";
import { restoreReportDraft } from "@/lib/evidence/reportDrafts";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import {
  CAPTURE_TIME,
  createReleasedPhone,
} from "@/test/releasedFormats/releasedPhone";

const RESTART_TIME = addHours(CAPTURE_TIME, 1);

beforeEach(() => jest.useFakeTimers({ now: RESTART_TIME }));
afterEach(() => jest.useRealTimers());

async function loadDraft<Values>(formName: string, caseNumber: string) {
  const phone = createReleasedPhone("agent");
  await phone.restartApp();
  const assignment = [...phone.state.assignments.values()].find(
    ({ case_number }) => case_number === caseNumber,
  )!;
  const draftKey = `${formName}:${assignment.id}`;
  return {
    assignment,
    draft: phone.session.drafts.getDraft<Values>(draftKey)!,
  };
}

test("a recovery draft of 1.0.0 restores its input without its prefilled time", async () => {
  const { assignment, draft } = await loadDraft<RecoveryFormValues>(
    "recovery",
    "FX-112",
  );

  expect(restoreRecoveryDraft(draft, assignment, [])).toMatchObject({
    storage_destination: "South lot",
    tow_reference: "TOW-18",
    recovered_at: RESTART_TIME.toISOString(),
  });
});

test("a reading in a report draft of 1.0.0 stays in miles", async () => {
  const { assignment, draft } = await loadDraft<ReportFormValues>(
    "new_report",
    "FX-107",
  );
  const boat = { ...assignment, asset_type: "boat" } as const;

  expect(
    getFormContent(boat, restoreReportDraft(boat, draft, [])),
  ).toMatchObject({
    odometer: 12_345,
    odometer_unit: "miles",
    fuel_pct: 25,
  });
});
