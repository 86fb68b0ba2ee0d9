import { fireEvent, screen } from "@testing-library/react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/doubleTapFilter";
import { fillFields } from "@/test/support/fillFields";
import { createTowEventFixture } from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { renderRunList } from "@/test/support/runListScreen";

let timeStamp = 0;

/** Presses with a touch event, `delayMs` after the previous one. */
async function tapControl(
  name: string | RegExp,
  { role = "button", delayMs = DOUBLE_TAP_INTERVAL_MS, pageY = 800 } = {},
) {
  timeStamp += delayMs;
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), {
    timeStamp,
    nativeEvent: { pageX: 300, pageY },
  });
}

async function tapCheckVinWithMismatch() {
  await renderAssignmentScreen("/vin");
  await fillFields({ "VIN on the vehicle": "004353" });
  await tapControl("Check VIN");
}

describe("the second half of a double tap", () => {
  test("does not reach the button below a closed hold alert", async () => {
    const { server, manager, agent } = await renderAssignmentScreen("");
    const { id } = server.addAssignment(agent);
    server.updateAssignment(manager, id, { status: "OnHold" });
    await tapControl("I understand");

    await tapControl("On hook", { delayMs: 200 });

    expect(screen.getByRole("button", { name: "On hook" })).not.toBeBusy();
  });

  test("does not dismiss a VIN mismatch from 30 points away", async () => {
    await tapCheckVinWithMismatch();

    await tapControl("Check again", { delayMs: 200, pageY: 770 });

    expect(screen.getByText("Check again")).toBeOnTheScreen();
  });

  test("does not reach the screen below a saved form", async () => {
    const { url } = await renderAssignmentScreen("", {
      getOverrides: (agent) => ({
        tow_events: [createTowEventFixture({ created_by: agent.id })],
      }),
    });
    await pressButton("Notify police");
    await fillFields({ Agency: "Mesa Police" });
    await tapControl("Save notification");

    await tapControl("Mark Recovered", { delayMs: 200 });

    expect(screen).toHavePathname(url);
  });

  test("does not tick a row of a new screen", async () => {
    await renderRunList([{}], { unlistedAssignments: [{ model: "Civic" }] });
    await tapControl("Add stops");

    await tapControl(/Civic/, { role: "checkbox", delayMs: 200 });

    expect(screen.getByRole("checkbox", { name: /Civic/ })).not.toBeChecked();
  });
});

test.each([
  ["after the interval", { delayMs: DOUBLE_TAP_INTERVAL_MS }],
  ["elsewhere on the screen", { delayMs: 200, pageY: 700 }],
])("a second tap %s is accepted", async (_description, options) => {
  await tapCheckVinWithMismatch();

  await tapControl("Check again", options);

  expect(screen.getByText("Scan barcode")).toBeOnTheScreen();
});

test("a screen reader's activation is accepted right after a tap", async () => {
  await tapCheckVinWithMismatch();

  fireEvent.press(await screen.findByText("Check again"), {
    timeStamp,
    nativeEvent: {},
  });

  expect(screen.getByText("Scan barcode")).toBeOnTheScreen();
});

test("quick taps tick adjacent rows", async () => {
  await renderRunList([{}], {
    unlistedAssignments: [{ model: "Civic" }, { model: "Pilot" }],
  });
  await pressButton("Add stops");

  await tapControl(/Civic/, { role: "checkbox" });
  await tapControl(/Pilot/, { role: "checkbox", delayMs: 200, pageY: 770 });

  expect(screen.getByText("Add 2 stops")).toBeOnTheScreen();
});

test("quick taps on the shutter take a photo each", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("/camera");

  await tapControl("Take photo");
  await screen.findByRole("heading", { name: "Rear" });
  await tapControl("Take photo", { delayMs: 200 });

  await waitForServerAssignment({
    photos: [{ caption: "Front" }, { caption: "Rear" }],
  });
});
