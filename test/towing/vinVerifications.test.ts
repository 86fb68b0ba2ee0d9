import { getVinMismatch, typedVinSchema } from "@/lib/towing/vinVerifications";
import {
  createAssignmentFixture,
  createVinVerificationFixture,
} from "@/test/support/fixtures";

const match = createVinVerificationFixture();
const mismatch = createVinVerificationFixture({
  observed_vin: "004353",
  is_match: false,
});

test("typed text is upper-cased and loses its spaces and hyphens", () => {
  expect(typedVinSchema.parse({ observed_vin: " 3a-004 352" })).toEqual({
    observed_vin: "3A004352",
  });
});

test.each([
  ["04352", "Enter the last 6 or 8 characters"],
  ["OO4352", "A VIN never has I, O or Q. Look again for 1 or 0"],
  ["00435é", "Use only letters and digits"],
  ["1HGCM82633A0043521", "A VIN has only 17 characters"],
])("typed text %s is rejected", (observed_vin, expectedMessage) => {
  const { error } = typedVinSchema.safeParse({ observed_vin });
  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test("a later match clears a mismatch", () => {
  const assignment = createAssignmentFixture({
    vin_verifications: [mismatch, match],
  });
  expect(getVinMismatch(assignment)).toBeNull();
});

test("a match becomes a mismatch when the assignment's VIN is edited", () => {
  const assignment = createAssignmentFixture({
    vin: "1M8GDM9AXKP042788",
    vin_verifications: [match],
  });
  expect(getVinMismatch(assignment)).toMatchObject({
    observed_vin: "004352",
    expected_vin: "1M8GDM9AXKP042788",
  });
});
