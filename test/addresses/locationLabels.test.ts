import {
  describeLocationAtAddress,
  describePosition,
} from "@/lib/addresses/locationLabels";
import type { AssignmentAddress } from "@/lib/api/types";
import { createAssignmentFixture } from "@/test/support/fixtures";

function createAddressFixture(overrides: Partial<AssignmentAddress>) {
  return {
    ...createAssignmentFixture().assignment_addresses[0]!,
    ...overrides,
  };
}

const POSITION = { lat: 33.9686, lng: -112.7296 };
const address_text = "418 Alder Court, Wickenburg, AZ 85390";
const pinnedAddress = createAddressFixture({
  address_text,
  ...POSITION,
  coordinate_precision: "pin",
});

test("a position at an address is named after it", () => {
  expect(describePosition(POSITION, [pinnedAddress])).toBe(
    "Near 418 Alder Court, Wickenburg",
  );
});

test("a position at a ZIP code's centroid is not named after the address", () => {
  const address = createAddressFixture({
    address_text,
    lat: null,
    lng: null,
    centroid_lat: POSITION.lat,
    centroid_lng: POSITION.lng,
    coordinate_precision: "zip_code",
  });

  expect(describePosition(POSITION, [address])).toBe("Near Wickenburg");
});

test.each([
  [34.012, -112.7296, "3.0 mi N of Wickenburg"],
  [33.9252, -112.7296, "3.0 mi S of Wickenburg"],
  [33.9686, -112.782, "3.0 mi W of Wickenburg"],
  [33.9993, -112.6926, "3.0 mi NE of Wickenburg"],
  [30, -140, "30.00000, -140.00000"],
])("%d, %d is described as %s", (lat, lng, expected) => {
  expect(describePosition({ lat, lng }, [pinnedAddress])).toBe(expected);
});

test("a record at its own address names that address once", () => {
  const location = { ...POSITION, location_text: "" };

  expect(
    describeLocationAtAddress(location, [pinnedAddress], address_text),
  ).toBe("Near 418 Alder Court, Wickenburg");
});
