import { act, screen, waitFor } from "@testing-library/react-native";

import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

test("the position is watched while an assignment is open", async () => {
  const { phone, url } = await renderAssignmentScreen("", { initialUrl: "/" });
  const { location } = phone.adapters;

  await phone.openUrl(url);
  await waitFor(() => expect(location.watchCount).toBe(1));

  await pressButton("Go back");
  await waitFor(() => expect(location.watchCount).toBe(0));
});

test("a hook without a fix in time records the last known position", async () => {
  const { phone, waitForServerAssignment } = await renderAssignmentScreen("", {
    locationResult: { status: "pending" },
  });
  phone.adapters.location.recentPosition = DEFAULT_COORDINATES;

  await pressButton("On hook");
  await act(() => jest.advanceTimersByTimeAsync(3000));

  await waitForServerAssignment({ tow_events: [DEFAULT_COORDINATES] });
});

test.each([
  ["an assignment", ""],
  ["a location field", "/attempt"],
])("with approximate location, %s offers Settings", async (_, subpath) => {
  await renderAssignmentScreen(subpath, {
    locationResult: { status: "approximate" },
  });
  await screen.findByText(/^Precise location is off/);

  await pressButton("Open settings");

  expect(fakeLinking.getSettingsOpenCount()).toBe(1);
});
