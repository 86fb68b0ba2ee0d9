import {
  buildCompanyChanges,
  companySettingsSchema,
  createCompanyFormValues,
  type CompanyFormValues,
} from "@/lib/accounts/companySettings";
import { createTimeZoneOptions } from "@/lib/accounts/timeZones";
import { createCompanyFixture } from "@/test/support/fixtures";

const company = createCompanyFixture({
  office_phone: "+14805550100",
});

function parseSettings(changes: Partial<CompanyFormValues>) {
  return companySettingsSchema.safeParse({
    ...createCompanyFormValues(company),
    ...changes,
  });
}

test.each(["", "0", "-5", "1.5", "4321", "2 hours"])(
  "a deadline of %j is rejected with the range",
  (police_deadline_minutes) => {
    expect(
      parseSettings({ police_deadline_minutes }).error?.issues[0]?.message,
    ).toBe("Enter whole minutes between 1 and 4,320");
  },
);

test("a cleared office phone is sent as null, without the other settings", () => {
  const settings = parseSettings({ office_phone: "" }).data!;

  expect(buildCompanyChanges(settings, company)).toEqual({
    office_phone: null,
  });
});

test("an unlisted time zone is offered under its city", () => {
  expect(createTimeZoneOptions("America/Mexico_City")[0]).toEqual({
    value: "America/Mexico_City",
    label: "Mexico City Time",
  });
});

test("every listed time zone is an IANA name", () => {
  const timeZones = createTimeZoneOptions("America/Phoenix").map(
    ({ value }) => value,
  );

  expect(Intl.supportedValuesOf("timeZone")).toEqual(
    expect.arrayContaining(timeZones),
  );
});
