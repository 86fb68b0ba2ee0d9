import {
  getCoordinatesWarning,
  getVinWarning,
} from "@/lib/assignments/formSchema";
import { createFormValues } from "@/lib/assignments/formValues";
import { createAssignmentFixture } from "@/test/support/fixtures";

test.each([
  ["1hgcm82633a004353", true],
  ["1HGCM82633A004352", false],
  ["1HGCM8", false],
])("VIN %s has a check digit warning: %s", (vin, hasWarning) => {
  expect(getVinWarning(vin) !== undefined).toBe(hasWarning);
});

test.each([
  [{}, false],
  [{ address: "9 Example Lane" }, true],
  [{ address: "9 Example Lane", lat: 34 }, false],
])("the changes %j warn of outdated coordinates: %s", (changes, hasWarning) => {
  const assignment = createAssignmentFixture({ lat: 33.4, lng: -111.8 });

  expect(
    getCoordinatesWarning(
      createFormValues(assignment.id, assignment, changes),
    ) !== undefined,
  ).toBe(hasWarning);
});
