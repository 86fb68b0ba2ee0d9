import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { TextInput } from "@/components/ui/TextInput";
import type { Assignment } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillFields } from "@/test/support/fillFields";
import { createRecoveryFixture } from "@/test/support/fixtures";
import {
  createLotFixture,
  createPropertyItemFixture,
} from "@/test/support/lotFixtures";
import { fakeCamera } from "@/test/support/mocks/camera";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectDrawerItem } from "@/test/support/selectDrawerItem";
import { selectOption } from "@/test/support/selectOption";

jest.mock("@/components/ui/TextInput", () => {
  const inputModule = jest.requireActual("@/components/ui/TextInput");
  return { ...inputModule, TextInput: jest.fn(inputModule.TextInput) };
});

async function renderLotScreen(overrides: Partial<Assignment> = {}) {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany({
    lots: [createLotFixture()],
  });
  const { id, vin } = server.addAssignment(agent, {
    status: "Recovered",
    recovery: createRecoveryFixture({ created_by: agent.id }),
    ...overrides,
  });
  await renderApp({ server, user: manager });
  await selectDrawerItem("Lot");
  return {
    vin,
    waitForServerAssignment: (expectedFields: object) =>
      waitFor(() =>
        expect(server.getAssignment(id)).toMatchObject(expectedFields),
      ),
  };
}

test("a scanned VIN opens the check-in of its vehicle", async () => {
  const { vin, waitForServerAssignment } = await renderLotScreen();
  await pressButton("Check a vehicle in");
  await pressButton("Scan VIN");
  await screen.findByTestId("camera-view");

  await fakeCamera.scanBarcode(`I${vin}`);
  await fillFields({ "Space (optional)": "B4" });
  await selectOption("2");
  await pressButton("Save check-in");

  await waitForServerAssignment({
    custody_events: [{ event_type: "check_in", space: "B4", key_count: 2 }],
  });
});

test("the search in a sheet never reverts a typed character", async () => {
  await renderLotScreen();
  await pressButton("Check a vehicle in");
  const placeholder = "Plate, VIN or name";
  const input = await screen.findByPlaceholderText(placeholder);
  jest.mocked(TextInput).mockClear();

  fireEvent.changeText(input, "H");

  const renderedValues = jest
    .mocked(TextInput)
    .mock.calls.filter(([props]) => props.placeholder === placeholder)
    .map(([props]) => props.value);
  expect(new Set(renderedValues)).toEqual(new Set(["H"]));
});

test("a disposal covers only the items whose retention has ended", async () => {
  const oldItem = createPropertyItemFixture({
    received_at: subDays(Date.now(), 61).toISOString(),
  });
  const { waitForServerAssignment } = await renderLotScreen({
    property_items: [oldItem, createPropertyItemFixture()],
  });
  await pressButton(/^1 order with unclaimed property/);
  await pressButton(/^2003 Honda Accord.*2 items/);
  await pressButton("More");
  await pressButton(/^Dispose of/);

  await pressButton("Save disposal");

  await waitForServerAssignment({
    property_dispositions: [{ outcome: "disposed", item_ids: [oldItem.id] }],
  });
});

test("a company without lots can return the property that it has listed", async () => {
  await renderAssignmentScreen("", {
    role: "manager",
    getOverrides: () => ({
      status: "Recovered",
      recovery: createRecoveryFixture(),
      property_items: [createPropertyItemFixture()],
    }),
  });

  await pressButton(/^Personal property/);

  expect(await screen.findByText("Return property")).toBeOnTheScreen();
});
