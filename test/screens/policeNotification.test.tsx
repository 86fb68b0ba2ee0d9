import { act, fireEvent, screen } from "@testing-library/react-native";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import {
  createPoliceNotificationFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const tow_events = [createTowEventFixture()];
const notification = createPoliceNotificationFixture({
  agency: "Mesa Police",
  officer: "Badge 4471",
  reference: "27-0193",
});

test("a tow event starts the countdown on a phone whose clock is a day off", async () => {
  await renderAssignmentScreen("", { serverClockOffsetMs: millisecondsInDay });

  await pressButton("On hook");

  expect(await screen.findByText("Call due in 60 min")).toBeOnTheScreen();
});

test("a notification saved offline ends the countdown and reaches the server", async () => {
  const { phone, waitForServerAssignment } = await renderAssignmentScreen("", {
    getOverrides: () => ({ tow_events }),
    isOffline: true,
  });
  await pressButton("Notify police");

  fireEvent.changeText(await screen.findByLabelText("Agency"), "Mesa Police");
  fireEvent.changeText(screen.getByLabelText("Officer or badge"), "Badge 4471");
  fireEvent.changeText(screen.getByLabelText("Reference"), "27-0193");
  await pressButton("Save notification");
  await screen.findByLabelText("View police notification");
  await phone.goOnline();

  await waitForServerAssignment({
    police_notifications: [
      { agency: "Mesa Police", officer: "Badge 4471", reference: "27-0193" },
    ],
  });
});

test("a notification is still due after a close, and can be recorded", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("", {
    getOverrides: () => ({ status: "Closed", tow_events }),
  });

  await pressButton("Notify police");
  fireEvent.changeText(await screen.findByLabelText("Agency"), "Mesa Police");
  await pressButton("Save notification");

  await waitForServerAssignment({
    police_notifications: [{ agency: "Mesa Police" }],
  });
});

test("a form opened before the call records the time of saving", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("/police", {
    getOverrides: () => ({ tow_events }),
  });
  fireEvent.changeText(await screen.findByLabelText("Agency"), "Mesa Police");
  const savedAt = new Date(Date.now() + millisecondsInHour);
  jest.setSystemTime(savedAt);

  await act(async () => fireEvent.press(screen.getByText("Save notification")));

  await waitForServerAssignment({
    police_notifications: [{ notified_at: savedAt.toISOString() }],
  });
});

test("a notification needs an agency", async () => {
  await renderAssignmentScreen("/police", {
    getOverrides: () => ({ tow_events }),
  });

  await pressButton("Save notification");

  expect(
    await screen.findByText("Enter the agency you called"),
  ).toBeOnTheScreen();
});

test("a recorded notification is shown", async () => {
  await renderAssignmentScreen("/police", {
    getOverrides: () => ({ tow_events, police_notifications: [notification] }),
  });

  expect(await screen.findByText("Badge 4471")).toBeOnTheScreen();
});

test("a recent agency is entered with one tap", async () => {
  await renderAssignmentScreen("/police", {
    getOverrides: () => ({ tow_events, police_notifications: [notification] }),
  });
  await pressButton("Record another call");

  fireEvent.press(await screen.findByRole("checkbox", { name: "Mesa Police" }));

  expect(screen.getByLabelText("Agency")).toHaveDisplayValue("Mesa Police");
});

test("there is nothing to report before a tow event", async () => {
  await renderAssignmentScreen("/police");

  expect(await screen.findByText("Nothing to report yet")).toBeOnTheScreen();
});
