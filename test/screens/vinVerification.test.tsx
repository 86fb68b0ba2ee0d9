import { fireEvent, screen } from "@testing-library/react-native";

import { createVinVerificationFixture } from "@/test/support/fixtures";
import { fakeCamera } from "@/test/support/mocks/camera";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const VIN = "1HGCM82633A004352";

async function submitTypedVin(text: string) {
  fireEvent.changeText(
    await screen.findByLabelText("VIN on the vehicle"),
    text,
  );
  await pressButton("Check VIN");
}

async function renderScanner() {
  const context = await renderAssignmentScreen("/vin");
  await pressButton("Scan barcode");
  await screen.findByTestId("camera-view");
  return context;
}

test("a scanned door label is matched and recorded", async () => {
  const { waitForServerAssignment } = await renderScanner();

  await fakeCamera.scanBarcode(`I${VIN}`);

  expect(await screen.findByText("VIN matches")).toBeOnTheScreen();
  await waitForServerAssignment({
    vin_verifications: [
      { method: "scanned", observed_vin: VIN, is_match: true },
    ],
  });
});

test("another barcode leaves the scanner open", async () => {
  await renderScanner();

  await fakeCamera.scanBarcode("42762-SDA-A00");

  expect(screen.getByText(/That barcode isn’t a VIN/)).toBeOnTheScreen();
});

test("the scanner turns the torch on", async () => {
  await renderScanner();

  await pressButton("Turn flashlight on");

  expect(screen.getByTestId("camera-view")).toHaveProp("enableTorch", true);
});

test("the scanner zooms in", async () => {
  await renderScanner();

  await pressButton("Zoom in");

  expect(screen.getByTestId("camera-view").props.zoom).toBeGreaterThan(0);
});

test("a denied camera leads to the settings", async () => {
  fakeCamera.setPermission("denied");
  await renderAssignmentScreen("/vin");

  await pressButton("Scan barcode");
  await pressButton("Open settings");

  expect(fakeLinking.getSettingsOpenCount()).toBe(1);
});

test.each(["004352", "3a004352"])(
  "the typed suffix %s matches offline",
  async (suffix) => {
    await renderAssignmentScreen("/vin", { isOffline: true });

    await submitTypedVin(suffix);

    expect(await screen.findByText("VIN matches")).toBeOnTheScreen();
  },
);

test("a suffix that is too short gets an error and no result", async () => {
  await renderAssignmentScreen("/vin");

  await submitTypedVin("4352");

  expect(
    await screen.findByText("Enter the last 6 or 8 characters"),
  ).toBeOnTheScreen();
});

test("a mismatch stays visible on the assignment", async () => {
  const { phone, assignmentId } = await renderAssignmentScreen("/vin");
  await submitTypedVin("004353");
  await screen.findByText(/Do not take this vehicle/);

  await phone.restartApp(`/assignments/${assignmentId}`);

  expect(
    await screen.findByRole("button", {
      name: /^VIN does not match, Last 6 typed/,
    }),
  ).toBeOnTheScreen();
});

test.each([
  ["004353", 1],
  ["004352", 0],
])(
  "a reading of %s shows %d warnings above the vehicle",
  async (observed_vin, expectedCount) => {
    await renderAssignmentScreen("", {
      getOverrides: () => ({
        vin_verifications: [createVinVerificationFixture({ observed_vin })],
      }),
    });

    await screen.findByText("On hook");

    expect(screen.queryAllByText("This may be the wrong vehicle")).toHaveLength(
      expectedCount,
    );
  },
);

test("an assignment without a VIN lists its serial number instead", async () => {
  await renderAssignmentScreen("/vin", {
    getOverrides: () => ({ vin: null, serial_number: "SN-20931" }),
  });

  expect(await screen.findByText("This order has no VIN")).toBeOnTheScreen();
  expect(screen.getByText("SN-20931")).toBeOnTheScreen();
});
