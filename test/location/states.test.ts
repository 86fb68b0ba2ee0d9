import { findLocality, findStateLocality } from "@/lib/location/states";

test.each([
  [
    "Kansas City, west of State Line Road",
    39.0571,
    -94.6085,
    "KS",
    "America/Chicago",
  ],
  [
    "Kansas City, east of State Line Road",
    39.0571,
    -94.6062,
    "MO",
    "America/Chicago",
  ],
  [
    "Texarkana, west of State Line Avenue",
    33.4418,
    -94.0441,
    "TX",
    "America/Chicago",
  ],
  [
    "Texarkana, east of State Line Avenue",
    33.4418,
    -94.0419,
    "AR",
    "America/Chicago",
  ],
  ["El Paso", 31.7587, -106.4869, "TX", "America/Denver"],
  ["Sunland Park", 31.7965, -106.58, "NM", "America/Denver"],
  ["Pensacola Beach", 30.3335, -87.1411, "FL", "America/Chicago"],
  ["Blountstown", 30.4435, -85.045, "FL", "America/Chicago"],
  ["Bristol, Florida", 30.4316, -84.9758, "FL", "America/New_York"],
  ["Key West", 24.5551, -81.78, "FL", "America/New_York"],
  ["Lake Havasu City", 34.4717, -114.3476, "AZ", "America/Phoenix"],
  ["Havasu Lake", 34.4822, -114.4138, "CA", "America/Los_Angeles"],
  ["Window Rock", 35.6806, -109.0626, "AZ", "America/Denver"],
  ["Gary", 41.5934, -87.3464, "IN", "America/Chicago"],
  ["Washington", 38.8977, -77.0365, "DC", "America/New_York"],
  ["Manhattan", 40.7061, -74.0169, "NY", "America/New_York"],
  ["Honolulu", 21.3069, -157.8583, "HI", "Pacific/Honolulu"],
])("%s is found", (_, lat, lng, state_code, time_zone) => {
  expect(findLocality({ lat, lng })).toEqual({ state_code, time_zone });
});

test("a position in Canada has no state", () => {
  expect(findLocality({ lat: 43.6532, lng: -79.3832 })).toBeNull();
});

test.each([
  ["TX", "America/Denver", "America/Denver"],
  ["CA", "America/Phoenix", "America/Los_Angeles"],
])("a correction to %s from %s gives %s", (stateCode, timeZone, expected) => {
  expect(findStateLocality(stateCode, timeZone)?.time_zone).toBe(expected);
});
