/** Both phones of 1.0.0 send their queues to the current server, on the migrated database. */
import type { Schemas } from "@/lib/api/types";
import {
  CAPTURE_TIME,
  createReleasedPhone,
  type Role,
} from "@/test/releasedFormats/releasedPhone";
import {
  startServerModule,
  type TemporaryServer,
} from "@/test/support/realServer/temporaryServer";
import type { TestPhone } from "@/test/support/TestPhone";

let server: TemporaryServer | undefined;
let agent: Awaited<ReturnType<typeof sendQueue>>;
let manager: typeof agent;

/** Resolves once each upload has succeeded, or has failed on this server. */
function waitForUploads({ session, state: initialState }: TestPhone) {
  return new Promise<void>((resolve) =>
    session.store.subscribe(({ photoUploads }) => {
      const haveAllFailed = [...photoUploads].every(
        ([id, { attempts }]) =>
          attempts > initialState.photoUploads.get(id)!.attempts,
      );
      if (haveAllFailed) resolve();
    }),
  );
}

/** Returns the phone's state, and what the server then has for its user. */
async function sendQueue(role: Role, apiBaseUrl: string) {
  const phone = createReleasedPhone(role, { apiBaseUrl, httpAdapter: "http" });
  await phone.restartApp();
  const uploadCompletion = waitForUploads(phone);
  phone.network.isOffline = false;
  await phone.session.syncNow();
  await uploadCompletion;
  const { data } =
    await phone.session.api.get<Schemas["PullResponse"]>("/sync?since=0");
  return { state: phone.state, serverRecords: data };
}

function findAssignment(caseNumber: string) {
  return manager.serverRecords.assignments.find(
    ({ case_number }) => case_number === caseNumber,
  );
}

beforeAll(async () => {
  server = await startServerModule("tests.released_formats.serve");
  jest.useFakeTimers({
    now: CAPTURE_TIME,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  agent = await sendQueue("agent", server.url);
  manager = await sendQueue("manager", server.url);
});

afterAll(async () => {
  jest.useRealTimers();
  await server?.stopServer();
});

test("only the operations that were already rejected stay queued", () => {
  const queuedOperations = [
    ...agent.state.queuedOperations,
    ...manager.state.queuedOperations,
  ];

  expect(
    queuedOperations.map(({ subject_label, last_error }) => [
      subject_label,
      last_error?.code,
    ]),
  ).toEqual([
    ["FX-104", "assignment_on_hold"],
    ["FX-105", "not_found"],
    ["FX-103", "duplicate_case_number"],
  ]);
  expect([...agent.state.photoUploads.values()]).toEqual([]);
});

test("a whole recovery arrives with its photo files", () => {
  const assignment = findAssignment("FX-106")!;

  expect(assignment).toMatchObject({
    status: "Recovered",
    assignment_confirmations: [{ contact_name: "Nora Example" }],
    vin_verifications: [{ is_match: true }],
    tow_events: [{ event_type: "hooked" }],
    signatures: [{ signer_name: "Owen Sample" }],
    condition_reports: [
      {
        state: "submitted",
        property_list: "Child seat\nBlue gym bag, 2 phone chargers",
        damage_items: [{ area: "Front bumper", photo_id: expect.any(String) }],
      },
    ],
    recovery: { storage_destination: "Unlisted yard, 5 Sample Way" },
    police_notifications: [{ reference: "PD-4471" }],
  });
  expect(assignment.photos.map(({ upload_state }) => upload_state)).toEqual(
    Array(5).fill("done"),
  );
});

test("the agent's evidence, edits and deletions arrive", () => {
  expect(findAssignment("FX-107")).toMatchObject({
    notes: "Try again after 2 AM.",
    attempts: [{ note: "Lights on, no answer." }],
    photos: [{ caption: "Driveway at night", upload_state: "done" }],
    tow_events: [{ event_type: "hooked" }, { event_type: "released" }],
    condition_reports: [],
  });
  expect(findAssignment("FX-112")?.condition_reports).toMatchObject([
    { state: "draft", odometer: 51000 },
  ]);
});

test("the run list saves and deletion arrive", () => {
  const entries = agent.serverRecords.run_lists.map(({ name, stops }) => [
    name,
    stops.map(
      ({ assignment_id }) =>
        agent.state.assignments.get(assignment_id)?.case_number,
    ),
  ]);

  expect(Object.fromEntries(entries)).toEqual({
    "Mesa late run": ["FX-103", "FX-107", "FX-106"],
    "Tomorrow’s run": ["FX-112", "FX-107"],
  });
});

test("the queued visits arrive with their run list", () => {
  const visit = {
    run_list_id: agent.serverRecords.run_lists.find(
      ({ name }) => name === "Mesa late run",
    )!.id,
  };

  expect(findAssignment("FX-107")?.attempts).toMatchObject([visit]);
  expect(findAssignment("FX-106")?.recovery).toMatchObject(visit);
});

test("the hold alert's acknowledgement arrives", () => {
  expect(manager.serverRecords.hold_alerts).toContainEqual(
    expect.objectContaining({
      case_number: "FX-108",
      acknowledged_at: expect.any(String),
    }),
  );
});

test.each([
  ["release", "FX-108", { status: "Open" }],
  ["hold", "FX-109", { status: "OnHold" }],
  [
    "close",
    "FX-111",
    { status: "Closed", close_reason: "cancelled_by_client" },
  ],
  [
    "edit",
    "FX-114",
    {
      address: "77 Sample Avenue, Tempe, AZ 85281",
      client_name: "Sample Credit Union",
    },
  ],
  ["creation", "FX-117", { client_name: "Invented Leasing" }],
])("the manager's %s of %s arrives", (_, caseNumber, expected) => {
  expect(findAssignment(caseNumber)).toMatchObject(expected);
});

test("the manager's deletion arrives", () => {
  expect(findAssignment("FX-110")).toBeUndefined();
});

test("the manager's flag resolution arrives", () => {
  expect(findAssignment("FX-105")?.timeline_notes).toContainEqual(
    expect.objectContaining({
      kind: "former_agent_operation",
      resolved_by: manager.state.user.id,
    }),
  );
});
