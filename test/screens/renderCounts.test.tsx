import { act, screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";
import { router } from "expo-router";

import { Text } from "@/components/ui/Text";
import { PULL_INTERVAL_MS } from "@/constants/sync";
import { formatTime } from "@/lib/format/dates";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

// Every row and screen has text, so the calls of Text show what has rendered.
jest.mock("@/components/ui/Text", () => {
  const textModule = jest.requireActual("@/components/ui/Text");
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

const PROGRESS_INTERVAL_MS = 1_000;
const SCREENS = [
  ["agent", "/"],
  ["agent", "/assignments"],
  ["agent", "/assignments/{id}"],
  ["agent", "/assignments/{id}/attempt"],
  ["agent", "/assignments/{id}/report"],
  ["agent", "/assignments/{id}/recover"],
  ["agent", "/run-lists/{runListId}"],
  ["manager", "/"],
  ["manager", "/assignments/{id}/edit"],
] as const;

async function renderScreen(
  role: "agent" | "manager",
  path: string,
  { hasQueuedPhoto = false } = {},
) {
  const server = new FakeServer();
  const users = server.createCompany();
  const ids = ["Alpha", "Bravo", "Charlie"].map(
    (model) => server.addAssignment(users.agent, { model }).id,
  );
  const id = ids[0]!;
  const runList = server.addRunList(users.agent, ids);
  const phone = await renderApp({
    server,
    user: users[role],
    initialUrl: path.replace("{id}", id).replace("{runListId}", runList.id),
    isOffline: hasQueuedPhoto,
    prepareSession: async (session) =>
      hasQueuedPhoto &&
      session.addPhoto("file:///cache/shot.jpg", {
        assignment_id: id,
        taken_at: new Date().toISOString(),
      }),
  });
  await advanceTime(PULL_INTERVAL_MS);
  const changeModel = (model: string) =>
    server.updateAssignment(users.manager, id, { model });
  return { phone, changeModel };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function recordRenderedTexts(startChange: () => void, durationMs = 0) {
  jest.mocked(Text).mockClear();
  startChange();
  await advanceTime(durationMs);
  return jest.mocked(Text).mock.calls.map(([{ children }]) => String(children));
}

test.each(SCREENS)(
  "an idle pull renders and stores nothing: %s at %s",
  async (role, path) => {
    const { phone } = await renderScreen(role, path);
    await waitUntilSynced();
    phone.network.requests = [];
    phone.adapters.storage.writeCount = 0;

    const texts = await recordRenderedTexts(phone.adapters.emitNetworkChange);

    expect(phone.network.getRequests("/sync")).toHaveLength(1);
    expect(texts).toEqual([]);
    expect(phone.adapters.storage.writeCount).toBe(0);
  },
);

test.each(SCREENS)(
  "upload progress renders only its percentage: %s at %s",
  async (role, path) => {
    const { phone } = await renderScreen(role, path, { hasQueuedPhoto: true });
    phone.network.throttleTransfers("/photos", 20);
    await phone.goOnline();
    await advanceTime(PULL_INTERVAL_MS);

    const texts = await recordRenderedTexts(() => {}, PROGRESS_INTERVAL_MS);

    expect(phone.network.getRequests("/photos")).toHaveLength(1);
    expect(texts.filter((text) => !text.endsWith("%"))).toEqual([]);
  },
);

test.each(["/assignments", "/run-lists/{runListId}"])(
  "one change renders one row at %s",
  async (path) => {
    const { changeModel } = await renderScreen("agent", path);

    const texts = await recordRenderedTexts(() => changeModel("Delta"));

    expect(texts.filter((text) => text.includes("Honda"))).toEqual([
      "2003 Honda Delta",
    ]);
  },
);

test.each([
  "/",
  "/assignments",
  "/assignments/{id}",
  "/assignments/{id}/photos",
  "/run-lists/{runListId}",
])(
  "neither a change nor the clock renders anything while another screen covers %s",
  async (path) => {
    const { phone, changeModel } = await renderScreen("agent", path);
    await phone.openUrl("/profile");
    await advanceTime(PULL_INTERVAL_MS);

    const texts = await recordRenderedTexts(
      () => changeModel("Delta"),
      millisecondsInMinute,
    );

    expect(texts).toEqual([]);
  },
);

test("a navigation renders only the drawer rows that change", async () => {
  await renderScreen("agent", "/assignments");

  const texts = await recordRenderedTexts(() =>
    act(() => router.navigate("/sync-queue")),
  );

  expect(texts).toContain("Assignments");
  expect(texts).not.toContain("Run Lists");
});

test("covering the list renders none of it", async () => {
  await renderScreen("manager", "/assignments");

  const texts = await recordRenderedTexts(() =>
    act(() => router.navigate("/profile")),
  );

  expect(texts).toContain("Profile");
  expect(texts).not.toContain("Select");
});

test("a covered screen shows the change once it has focus again", async () => {
  const { phone, changeModel } = await renderScreen("agent", "/assignments");
  await phone.openUrl("/profile");
  changeModel("Delta");
  await advanceTime(PULL_INTERVAL_MS);

  await act(async () => router.back());

  expect(screen.getByText("2003 Honda Delta")).toBeVisible();
});

test("a covered screen shows the current time once it has focus again", async () => {
  const { phone } = await renderScreen("agent", "/assignments/{id}/attempt");
  await phone.openUrl("/profile");
  await advanceTime(2 * millisecondsInMinute);

  await act(async () => router.back());

  expect(screen.getByText(formatTime(Date.now()))).toBeVisible();
});
