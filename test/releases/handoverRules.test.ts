import { setDisplayTimeZone } from "@/lib/format/displayTimeZone";
import { isIdentifierMatch } from "@/lib/releases/assetCheck";
import {
  createHandoverFormValues,
  idCheckSchema,
  listMissingSteps,
  restoreHandoverDraft,
  type HandoverFormInput,
} from "@/lib/releases/handoverForm";
import { findPropertyWarning } from "@/lib/releases/propertyWarning";
import { getCompanyDate } from "@/lib/rules/releaseState";
import {
  createPropertyItemFixture,
  createTowedAssignmentFixture,
} from "@/test/support/lotFixtures";

const VIN = "1FTEW1EP5KFC41877";
const at = "2027-01-08T03:15:00Z";
const DRAFT: HandoverFormInput = {
  ...createHandoverFormValues("handover", "first"),
  asset_check: { method: "vin_typed", observed_identifier: "C41877", at },
  id_check: { id_document_type: "passport", recipient_name: "Ana Delgado" },
};

afterEach(() => setDisplayTimeZone(undefined));

test("the day of an expiry is the company's", () => {
  setDisplayTimeZone("America/Phoenix");

  expect(getCompanyDate(Date.parse("2027-01-19T06:59:59Z"))).toBe("2027-01-18");
});

test.each([
  [VIN, "S-100200", "C41877", true],
  [VIN, "S-100200", "100200", false],
  [VIN, null, "1877", false],
  [VIN, null, "", false],
  [null, "CAT-S1L 00412", "l00412", true],
  [null, "412", "412", true],
  [null, null, "", true],
])(
  "VIN %s and serial number %s match the reading %j: %s",
  (vin, serial_number, reading, expected) => {
    expect(isIdentifierMatch({ vin, serial_number }, reading)).toBe(expected);
  },
);

test("a VIN edit requires another reading", () => {
  const assignment = createTowedAssignmentFixture([], {
    vin: "1HGCM82633A004352",
  });

  expect(listMissingSteps(assignment, DRAFT)).toContain("asset_check");
});

test("a draft keeps its ID check only under the same authorization", () => {
  expect(restoreHandoverDraft(DRAFT, "first")).toEqual(DRAFT);
  expect(restoreHandoverDraft(DRAFT, "second")).toMatchObject({
    asset_check: DRAFT.asset_check,
    id_check: null,
  });
});

test("a name with an ID number is rejected", () => {
  const idCheck = { ...DRAFT.id_check, recipient_name: "Sam Okoro D04418276" };

  expect(idCheckSchema.safeParse(idCheck).success).toBe(false);
});

test("a vehicle without an inventory may have property inside", () => {
  expect(
    findPropertyWarning(createTowedAssignmentFixture([{}]), "transporter")
      ?.summary,
  ).toBe("Inventory not taken");
});

test.each([
  ["debtor", "14", "1 item in bin 14"],
  ["transporter", "", "1 item not in a bin"],
  ["transporter", "14", undefined],
] as const)(
  "the warning for a %s and an item in bin %j is %s",
  (recipientType, bin, expectedSummary) => {
    const assignment = createTowedAssignmentFixture([{}], {
      property_items: [createPropertyItemFixture({ bin })],
    });
    assignment.property_inventories = [
      { ...assignment.custody_events[0]!, taken_at: at },
    ];

    expect(findPropertyWarning(assignment, recipientType)?.summary).toBe(
      expectedSummary,
    );
  },
);
