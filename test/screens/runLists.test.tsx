import { act, fireEvent, screen } from "@testing-library/react-native";

import { MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import { getLocalDate } from "@/lib/runLists/shifts";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { pullToRefresh } from "@/test/support/assignmentList";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import {
  endStopDrag,
  startStopDrag,
  renderRunList,
  waitForStopOrder,
} from "@/test/support/runListScreen";

const { lat, lng } = DEFAULT_COORDINATES;
const STOPS = [
  { model: "Accord", lat: lat + 0.3, lng },
  { model: "Civic", lat: lat + 0.1, lng },
  { model: "Pilot", lat: lat + 0.2, lng },
];
const INITIAL_ORDER = ["Accord", "Civic", "Pilot"];

describe("a list", () => {
  test("is renamed and moved to tomorrow offline", async () => {
    const { phone } = await renderRunList(STOPS, { isOffline: true });

    await pressButton("List options");
    await pressButton("Rename or change date");
    fireEvent.changeText(await screen.findByLabelText("Name"), "West side");
    fireEvent.press(screen.getByRole("radio", { name: "Tomorrow" }));
    await pressButton("Save");
    await screen.findByText("List saved");
    await phone.restartApp("/run-lists");

    expect(
      await screen.findByLabelText("West side, Tomorrow · 3 stops"),
    ).toBeOnTheScreen();
  });

  test("is deleted after a confirmation", async () => {
    await renderRunList(STOPS, { isOffline: true, initialUrl: "/run-lists" });

    await pressButton(/^Night run/);
    await pressButton("List options");
    await pressButton("Delete list");
    await pressButton("Delete");

    expect(await screen.findByText("No run lists yet")).toBeOnTheScreen();
  });

  test("from last week is carried to today", async () => {
    const { phone } = await renderRunList(STOPS, {
      isOffline: true,
      runListFields: { date: getLocalDate(Date.now(), -7) },
    });

    await pressButton("Carry over");
    await pressButton("Carry 3 stops");
    await screen.findByText("Go to next stop");
    await phone.restartApp();

    expect(
      await screen.findByLabelText(
        "Today’s run list, Night run, 0 of 3 visited",
      ),
    ).toBeOnTheScreen();
  });

  test("syncs on pull to refresh", async () => {
    const { phone } = await renderRunList(STOPS, {
      isOffline: true,
    });
    await waitForStopOrder(INITIAL_ORDER);
    phone.network.isOffline = false;

    await pullToRefresh();
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByLabelText("Sync status: Synced")).toBeOnTheScreen();
  });

  test("is read-only for a manager", async () => {
    await renderRunList(STOPS, { role: "manager" });

    await waitForStopOrder(INITIAL_ORDER);

    expect(
      screen.queryByLabelText(/options|Drag|Add stops|Best order/i, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test("that is not on the phone shows Not found", async () => {
    await renderRunList([], { initialUrl: "/run-lists/unknown" });

    expect(await screen.findByText("Not found")).toBeOnTheScreen();
  });

  test("skips a held stop on the way to the next one", async () => {
    const { assignmentIds } = await renderRunList([
      { status: "OnHold" },
      { address: "418 Alder Court" },
    ]);

    await pressButton("Go to next stop");
    await pressButton("Not now");

    expect(screen).toHavePathname(`/assignments/${assignmentIds[1]}`);
    expect(fakeLinking.getOpenedUrls()).toEqual([
      expect.stringContaining("418%20Alder%20Court"),
    ]);
  });
});

describe("adding stops", () => {
  test("Select all takes the Open and Located assignments that match the search", async () => {
    const address = "77 Quarry Road, Tempe, AZ 85281";
    await renderRunList([{ model: "Accord", address }], {
      isOffline: true,
      unlistedAssignments: [
        { model: "Pilot", address },
        { model: "Civic", address, status: "Located" },
        { model: "Fit", address, status: "OnHold" },
        { model: "Insight", address, status: "Recovered" },
        { model: "Odyssey" },
      ],
    });

    await pressButton("Add stops");
    fireEvent.changeText(await screen.findByLabelText("Search"), "tempe");
    await pressButton(/^Select all/);
    await pressButton("Add 2 stops");

    await waitForStopOrder(INITIAL_ORDER);
  });

  test("Nearest first sorts the assignments by distance", async () => {
    await renderRunList([], {
      unlistedAssignments: [{ model: "Fit" }, ...STOPS],
    });
    await pressButton("Add stops");

    fireEvent.press(await screen.findByLabelText("Nearest first"));
    await screen.findByRole("checkbox", {
      name: "Nearest first",
      checked: true,
    });
    await pressButton("Select all 4");
    await pressButton("Add 4 stops");

    await waitForStopOrder(["Civic", "Pilot", "Accord", "Fit"]);
  });

  test("Select all stops at the limit and says so", async () => {
    const { phone, url } = await renderRunList(
      Array(MAX_STOPS_PER_RUN_LIST - 1).fill({}),
      { initialUrl: "/run-lists", unlistedAssignments: STOPS },
    );
    await phone.openUrl(`${url}/add-stops`);

    await pressButton(/^Select all/);

    expect(screen.getByText("Add 1 stop")).toBeOnTheScreen();
    expect(
      screen.getByText(/^A list holds 200 stops at most/),
    ).toBeOnTheScreen();
  });

  test("Add to Run List appends the assignment", async () => {
    const { phone, url, unlistedIds } = await renderRunList(STOPS, {
      isOffline: true,
      unlistedAssignments: [{ model: "Fit" }],
    });
    await phone.openUrl(`/assignments/${unlistedIds[0]}`);

    await pressButton("Add to Run List");
    await pressButton(/^Night run/);
    await screen.findByText("Added to Night run");
    await phone.restartApp(url);

    await waitForStopOrder([...INITIAL_ORDER, "Fit"]);
  });

  test("Add to Run List starts a new list when every list is past", async () => {
    const { phone, assignmentIds } = await renderRunList(STOPS, {
      runListFields: { date: getLocalDate(Date.now(), -7) },
    });
    await phone.openUrl(`/assignments/${assignmentIds[1]}`);

    await pressButton("Add to Run List");
    await pressButton("Create list");
    await screen.findByText(/^Added to \w+day run$/);
    await phone.restartApp();

    expect(await screen.findByLabelText(/^Next stop.*Civic/)).toBeOnTheScreen();
  });
});

describe("reordering", () => {
  test("a screen reader's Move up does what a drag does", async () => {
    await renderRunList(STOPS);

    fireEvent(await screen.findByLabelText(/^Stop 3/), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    await waitForStopOrder(["Accord", "Pilot", "Civic"]);
  });

  test.each([
    ["Move down", ["Accord", "Pilot", "Civic"]],
    ["Make next stop", ["Civic", "Accord", "Pilot"]],
  ])("%s in the menu moves the stop", async (label, expectedOrder) => {
    await renderRunList(STOPS);

    await pressButton("Options for stop 2");
    await pressButton(label);

    await waitForStopOrder(expectedOrder);
  });

  test("a drop shows the new order before it is stored", async () => {
    await renderRunList(STOPS);
    await startStopDrag(3);

    endStopDrag(3, 1);

    expect(
      screen.getByLabelText(/^Stop 1, 2003 Honda Pilot/),
    ).toBeOnTheScreen();
  });

  test("a drop that cannot be stored is undone, with a message", async () => {
    const { phone } = await renderRunList(STOPS, { isOffline: true });
    const warning = jest.spyOn(console, "warn").mockImplementation();
    phone.adapters.storage.isFull = true;

    await startStopDrag(3);
    endStopDrag(3, 1);

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    await waitForStopOrder(INITIAL_ORDER);
    warning.mockRestore();
  });

  test("a scroll that starts on a handle cancels the drag", async () => {
    const { server, manager, assignmentIds } = await renderRunList(STOPS);
    await startStopDrag(3);

    fireEvent(screen.getByLabelText(/^Stop 3/), "scrollBeginDrag", {
      nativeEvent: {},
    });
    server.updateAssignment(manager, assignmentIds[0]!, { agent_id: null });
    await acknowledgeHoldAlert();

    await waitForStopOrder(["Civic", "Pilot"]);
  });

  test("a stop reassigned during a drag leaves only after the drop", async () => {
    const { server, manager, otherAgent, assignmentIds } =
      await renderRunList(STOPS);
    await startStopDrag(3);

    server.updateAssignment(manager, assignmentIds[0]!, {
      agent_id: otherAgent.id,
    });
    await acknowledgeHoldAlert();
    await waitForStopOrder(INITIAL_ORDER);
    endStopDrag(3, 1);

    await waitForStopOrder(["Pilot", "Civic"]);
  });
});

describe("removing a stop", () => {
  test("Undo restores its position", async () => {
    await renderRunList(STOPS);
    await pressButton("Options for stop 2");
    await pressButton("Remove from list");
    await waitForStopOrder(["Accord", "Pilot"]);

    await pressButton("Undo");

    await waitForStopOrder(INITIAL_ORDER);
  });

  test("a held stop, which cannot be added again, asks first", async () => {
    await renderRunList([{ status: "OnHold" }, { model: "Civic" }]);

    await pressButton("Options for stop 1");
    await pressButton("Remove from list");
    await pressButton("Remove");

    await waitForStopOrder(["Civic"]);
    expect(screen.queryByText("Undo")).toBeNull();
  });
});

describe("Best order", () => {
  test("reorders from the agent's position offline, and gives the miles saved", async () => {
    await renderRunList(STOPS, { isOffline: true });
    await screen.findByText("3 stops · 41 mi");

    await pressButton("Best order");

    await waitForStopOrder(["Civic", "Pilot", "Accord"]);
    expect(
      await screen.findByText("Saved 20 mi in a straight line."),
    ).toBeOnTheScreen();
    expect(screen.getByText("3 stops · 21 mi")).toBeOnTheScreen();
  });

  test("Undo restores the previous order", async () => {
    await renderRunList(STOPS);
    await pressButton("Best order");

    await pressButton("Undo");

    await waitForStopOrder(INITIAL_ORDER);
  });

  test("starts from the first stop when location is denied, and says so", async () => {
    await renderRunList(STOPS, { locationResult: { status: "denied" } });

    await pressButton("Best order");

    await waitForStopOrder(["Accord", "Pilot", "Civic"]);
    expect(
      await screen.findByText(/starts from your first stop/),
    ).toBeOnTheScreen();
  });

  test("puts a stop without a location last, and says so", async () => {
    await renderRunList([{ model: "Fit" }, ...STOPS]);

    await pressButton("Best order");

    expect(
      await screen.findByText(/1 stop with no location went last/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Stop 4, 2003 Honda Fit.*no location$/),
    ).toBeOnTheScreen();
  });

  test("queues nothing when it finds no shorter order", async () => {
    const { phone } = await renderRunList(STOPS.slice(1));

    await pressButton("Best order");

    await screen.findByText("No shorter order found");
    expect(phone.network.getRequests("/sync/ops")).toHaveLength(0);
  });
});
