import {
  buildCompanyUpdate,
  companySettingsSchema,
  createCompanyFormValues,
  type CompanyFormValues,
} from "@/lib/accounts/companySettings";
import { createTimeZoneOptions } from "@/lib/accounts/timeZones";
import { createCompanyFixture } from "@/test/support/fixtures";

const company = createCompanyFixture({
  office_phone: "+14805550100",
  storage_lots: ["North lot"],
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

test("a blank storage lot is dropped", () => {
  const { data } = parseSettings({
    storage_lots: [{ name: " " }, { name: " South lot " }],
  });

  expect(data?.storage_lots).toEqual(["South lot"]);
});

test("a cleared office phone is sent as null", () => {
  const settings = parseSettings({ office_phone: "" }).data!;

  expect(
    buildCompanyUpdate(settings, company, company).office_phone,
  ).toBeNull();
});

test("an update keeps what another manager saved in the other fields", () => {
  const settings = parseSettings({ address: "12 Quarry Rd" }).data!;
  const concurrentChanges = {
    office_phone: "+16025550111",
    storage_lots: ["East lot"],
  };

  const update = buildCompanyUpdate(settings, company, {
    ...company,
    ...concurrentChanges,
  });

  expect(update).toMatchObject({
    address: "12 Quarry Rd",
    ...concurrentChanges,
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
