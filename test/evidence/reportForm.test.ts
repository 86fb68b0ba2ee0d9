import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { normalizeArea } from "@/lib/evidence/damage";
import {
  createReportFormValues,
  getFormContent,
  hasUnqueuedChanges,
} from "@/lib/evidence/reportContent";
import {
  parseOdometer,
  reportFormSchema,
  STEP_INDEXES,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import {
  createAssignmentFixture,
  createConditionReportFixture,
  createSignatureFixture,
} from "@/test/support/fixtures";

const signature = createSignatureFixture();
const assignment = createAssignmentFixture({ signatures: [signature] });
const emptyValues = createReportFormValues(assignment, "report-id");
const basics = { odometer: "84,210", fuel_pct: 50, keys_present: false };

function getInvalidFields(overrides: Partial<ReportFormValues>) {
  const { error } = reportFormSchema.safeParse({
    ...emptyValues,
    ...overrides,
  });
  return [...new Set(error?.issues.map(({ path }) => path.join(".")))];
}

function getContent(overrides: Partial<ReportFormValues>) {
  return getFormContent(assignment, { ...emptyValues, ...overrides });
}

describe("parseOdometer", () => {
  test.each([
    ["84210", 84_210],
    ["84,210", 84_210],
    [" 84 210 ", 84_210],
    ["0", 0],
    ["2,000,000", 2_000_000],
  ])("reads %p", (text, expected) => {
    expect(parseOdometer(text)).toBe(expected);
  });

  test.each(["", "-4", "2000001", "84210.5", "84,21", "84k", "1e5"])(
    "rejects %p",
    (text) => {
      expect(parseOdometer(text)).toBeNull();
    },
  );
});

describe("validation", () => {
  test("the first step requires only its own fields", () => {
    expect(getInvalidFields({})).toEqual([
      "odometer",
      "fuel_pct",
      "keys_present",
    ]);
  });

  test("an unreadable gauge is a valid value", () => {
    expect(
      getInvalidFields({ ...basics, odometer: null, fuel_pct: null }),
    ).toEqual([]);
  });

  test("an asset without a meter needs no reading", () => {
    expect(
      getInvalidFields({ ...basics, odometer: "", odometer_unit: "none" }),
    ).toEqual([]);
  });

  test("found property requires its list", () => {
    expect(
      getInvalidFields({
        ...basics,
        stepIndex: STEP_INDEXES.property,
        personal_property: true,
        property_list: " ",
      }),
    ).toEqual(["property_list"]);
  });

  test("over-long notes cannot be submitted", () => {
    expect(
      getInvalidFields({
        ...basics,
        stepIndex: STEP_INDEXES.review,
        personal_property: false,
        notes: "a".repeat(MAX_NOTE_LENGTH + 1),
      }),
    ).toEqual(["notes"]);
  });
});

describe("content", () => {
  test("a reading of zero is kept", () => {
    expect(getContent({ odometer: "0", fuel_pct: 0 })).toMatchObject({
      odometer: 0,
      fuel_pct: 0,
    });
  });

  test("No meter omits a typed reading", () => {
    expect(
      getContent({ odometer: "412", odometer_unit: "none" }).odometer,
    ).toBeNull();
  });

  test("a correction copies everything but the signatures", () => {
    const item = {
      id: "item-id",
      area: "Hood",
      severity: "minor",
      note: "Hail",
      photo_id: null,
    } as const;
    const fields = {
      odometer: null,
      odometer_unit: "kilometers",
      fuel_pct: null,
      personal_property: true,
      property_list: "Child seat",
    } as const;
    const report = createConditionReportFixture({
      ...fields,
      damage_items: [{ ...item, report_id: "report-id" }],
      signature_ids: [signature.id],
    });

    const values = createReportFormValues(
      { ...assignment, condition_reports: [report] },
      "correction-id",
    );

    expect(values).toMatchObject({
      ...fields,
      damage_items: [item],
      signature_ids: [],
    });
  });

  test("the property list is omitted when none was found", () => {
    expect(
      getContent({ personal_property: false, property_list: "Toolbox" })
        .property_list,
    ).toBe("");
  });

  test("a signature that was never saved is omitted", () => {
    expect(
      getContent({ signature_ids: ["reserved-id", signature.id] })
        .signature_ids,
    ).toEqual([signature.id]);
  });

  test("a deleted photo is unlinked", () => {
    const item = {
      id: "item-id",
      area: "Hood",
      severity: "minor",
      note: "",
      photo_id: "deleted-id",
    } as const;
    expect(getContent({ damage_items: [item] }).damage_items).toEqual([
      { ...item, photo_id: null },
    ]);
  });

  test("a draft's over-long notes are truncated between characters", () => {
    expect(
      getContent({ notes: `a${"🚗".repeat(MAX_NOTE_LENGTH)}` }).notes,
    ).toBe(`a${"🚗".repeat(MAX_NOTE_LENGTH - 1)}`);
  });

  test("opening a synced draft is not a change", () => {
    const report = createConditionReportFixture({ state: "draft" });
    const assignmentWithDraft = { ...assignment, condition_reports: [report] };
    expect(
      hasUnqueuedChanges(
        assignmentWithDraft,
        createReportFormValues(assignmentWithDraft, report.id),
      ),
    ).toBe(false);
  });
});

test("a typed area takes the diagram's spelling", () => {
  expect(normalizeArea("left Front door", "truck")).toBe("Left front door");
});
