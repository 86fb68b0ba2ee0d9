import { listReadOutItems } from "@/lib/towing/policeNotification";
import {
  createAssignmentFixture,
  createCompanyFixture,
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";

const company = createCompanyFixture({
  time_zone: "America/Phoenix",
  office_phone: "+14805550100",
});
const towEvent = createTowEventFixture({
  at: "2027-01-09T06:42:00Z",
  lat: 33.4152,
  lng: -111.8315,
});

test("the read-out follows the dispatcher's order", () => {
  const items = listReadOutItems(
    createAssignmentFixture(),
    towEvent,
    company,
    new Map(),
  );

  expect(items.map(({ value }) => value)).toEqual([
    createAssignmentFixture().address,
    expect.stringMatching(/^Fri, Jan 8, 2027, 11:42\sPM MST$/),
    "2003 Honda Accord",
    "004352",
    "Dana Whitfield",
    "Example Auto Finance",
    "Example Recovery\n(480) 555-0100",
  ]);
});

test("a hook in California reads out Pacific Time", () => {
  const hook = { ...towEvent, lat: 34.8481, lng: -114.6141 };

  expect(
    listReadOutItems(createAssignmentFixture(), hook, company, new Map())[1]
      ?.value,
  ).toMatch(/10:42\sPM PST$/);
});

test("the recovery's location replaces the tow event's", () => {
  const assignment = createAssignmentFixture({
    recovery: createRecoveryFixture({ location_text: "Main St and 5th" }),
  });

  expect(
    listReadOutItems(assignment, towEvent, company, new Map())[0]?.value,
  ).toBe("Main St and 5th");
});

test("a tow event without a position reads out the address, marked as the assignment's", () => {
  const assignment = createAssignmentFixture();

  expect(
    listReadOutItems(
      assignment,
      createTowEventFixture(),
      company,
      new Map(),
    )[0],
  ).toMatchObject({
    value: assignment.address,
    detail: expect.stringContaining("The address on the order"),
  });
});

test.each([
  [33.4155, "Near 418 Alder Court"],
  [33.45, "About 2.4 mi from 418 Alder Court"],
  [34.5, "Near Mesa"],
])(
  "with the address at latitude %f, the location reads %s",
  (lat, expectedValue) => {
    const assignment = createAssignmentFixture({
      address: "418 Alder Court",
      lat,
      lng: towEvent.lng,
    });

    expect(
      listReadOutItems(assignment, towEvent, company, new Map())[0]?.value,
    ).toBe(expectedValue);
  },
);

test("the serial number replaces a missing VIN", () => {
  const assignment = createAssignmentFixture({
    vin: null,
    serial_number: "SN-20931",
  });

  expect(
    listReadOutItems(assignment, towEvent, company, new Map())[3],
  ).toMatchObject({
    label: "Serial number",
    value: "SN-20931",
  });
});
