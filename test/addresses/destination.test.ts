import { findDefaultAddress } from "@/lib/addresses/attemptAddress";
import {
  getDestination,
  getMapDestination,
  getStopDestination,
} from "@/lib/addresses/destination";
import { searchAssignments } from "@/lib/assignments/search";
import { normalizeAssignment } from "@/lib/store/recordNormalization";
import {
  BAD,
  createAddressAttempt,
  createTwoAddressAssignment,
  HOME_POSITION,
  UNLOCATED,
  WORK_POSITION,
} from "@/test/addresses/addressFixtures";
import { createProgress } from "@/test/runLists/runListFixtures";

const SIGHTING_POSITION = { lat: 33.5, lng: -112 };
const sighting = createAddressAttempt("2027-01-08T22:00", {
  result: "asset_located",
  address_id: null,
  ...SIGHTING_POSITION,
});

test.each([
  ["the primary one", {}, "home"],
  ["a verified one", { work: { verification_status: "verified" } }, "work"],
  ["not a bad one", { home: BAD }, "work"],
  ["one that is on the map", { home: UNLOCATED }, "work"],
  ["not a PO box", { home: { address_text: "P.O. Box 7, Mesa" } }, "work"],
  [
    "a street that also has a PO box",
    { home: { address_text: "12 Elm St, PO Box 7, Mesa" } },
    "home",
  ],
] as const)("the best address is %s", (_, fields, expectedId) => {
  const destination = getDestination(createTwoAddressAssignment(fields));

  expect(destination?.address?.id).toBe(expectedId);
});

test("an origin selects the nearest address", () => {
  const assignment = createTwoAddressAssignment();

  expect(getDestination(assignment, WORK_POSITION)?.address?.id).toBe("work");
});

test("an address that cannot be placed is searched for by its text", () => {
  const assignment = createTwoAddressAssignment({ home: BAD, work: UNLOCATED });

  expect(getMapDestination(getDestination(assignment)!)).toEqual({
    address: "300 Kiln Rd, Tempe, AZ 85281",
    lat: null,
    lng: null,
  });
});

test("a sighting leads the map app to its position, past the stop's address", () => {
  const assignment = createTwoAddressAssignment({ attempts: [sighting] });

  expect(getMapDestination(getStopDestination(assignment, "work")!)).toEqual({
    address: "",
    ...SIGHTING_POSITION,
  });
});

test("a sighting that arrives late does not replace a newer one", () => {
  const earlierSighting = createAddressAttempt("2027-01-08T21:00", {
    result: "asset_located",
  });
  const attempts = [sighting, earlierSighting];

  expect(
    getDestination(createTwoAddressAssignment({ attempts }))?.sighting,
  ).toBe(sighting);
});

test.each([
  ["ends a sighting at that site", SIGHTING_POSITION, null],
  ["keeps a sighting elsewhere", HOME_POSITION, sighting],
])("a later absence %s", (_, position, expectedSighting) => {
  const absence = createAddressAttempt("2027-01-08T23:00", {
    result: "asset_not_present",
    ...position,
  });
  const attempts = [sighting, absence];

  expect(
    getDestination(createTwoAddressAssignment({ attempts }))?.sighting,
  ).toBe(expectedSighting);
});

test("a stop leaves its address once that is bad", () => {
  const assignment = createTwoAddressAssignment({ work: BAD });

  expect(getStopDestination(assignment, "work")?.address?.id).toBe("home");
});

test("a stop with only bad addresses is never next", () => {
  const { assignment_addresses } = createTwoAddressAssignment({
    home: BAD,
    work: BAD,
  });

  const { stops } = createProgress({ bad: { assignment_addresses }, good: {} });

  expect(stops.map(({ state }) => state)).toEqual(["unroutable", "next"]);
});

test("a record cached without addresses has its own as the destination", () => {
  const { assignment_addresses, ...cached } = createTwoAddressAssignment();
  const { address_id, ...attempt } = createAddressAttempt("2027-01-08T22:00");
  const record = JSON.parse(JSON.stringify({ ...cached, attempts: [attempt] }));

  expect(getDestination(normalizeAssignment(record))).toMatchObject({
    title: "12 Elm St, Mesa",
    location: HOME_POSITION,
    attempts: [attempt],
  });
});

test.each([
  ["the nearest address", {}, { lat: 33.25 }, "work"],
  ["a good address before a nearer bad one", BAD, { lat: 33.25 }, "home"],
  ["the bad address at which the agent stands", BAD, WORK_POSITION, "work"],
  ["the destination without GPS", {}, { lat: null }, "home"],
])("an attempt defaults to %s", (_, work, position, expectedId) => {
  const assignment = createTwoAddressAssignment({ work });
  const location = { lng: -112, location_text: "", ...position };
  const { address } = getDestination(assignment)!;

  expect(findDefaultAddress(assignment, location, address)?.id).toBe(
    expectedId,
  );
});

test.each([
  ["elm st", 1],
  ["Mesa", 1],
  ["Kiln Rd., Tempe", 1],
  ["85281", 1],
  ["empe", 0],
])("a search for %s finds %i by address", (search, expectedCount) => {
  expect(
    searchAssignments([createTwoAddressAssignment()], search),
  ).toHaveLength(expectedCount);
});
