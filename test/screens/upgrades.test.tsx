import { screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  createAttemptFixture,
  createConditionReportFixture,
  createConfirmationFixture,
  createPhotoFixture,
  createSignatureFixture,
  createTowEventFixture,
  createVinVerificationFixture,
} from "@/test/support/fixtures";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { submitSignIn } from "@/test/support/submitSignIn";

/** An enum value of a newer server. */
const UNKNOWN = "future_value" as never;
const RAW_VALUE_PATTERN = /future_value|undefined/;

test("status 426 shows Update Hookline with the pending work, until a request succeeds", async () => {
  const { phone } = await renderAssignmentScreen("", {
    isOffline: true,
    prepareSession: ({ store, enqueueOperations }) =>
      enqueueOperations(
        [...store.getState().assignments.keys()].map((id) =>
          buildAttemptCreation(id),
        ),
      ),
  });
  const stubs = ["/sync", "/sync/ops"].map((url) =>
    phone.network.stubResponses(url, 426),
  );

  await phone.goOnline();

  await screen.findByText("Update Hookline");
  expect(
    screen.getByText(/1 pending item will be sent after you update/),
  ).toBeOnTheScreen();

  stubs.forEach((removeStub) => removeStub());
  await pressButton("Check again");
  await waitFor(() =>
    expect(screen.queryByText("Update Hookline")).not.toBeOnTheScreen(),
  );
});

test("status 426 at sign-in shows Update Hookline", async () => {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  const phone = await renderApp({ server });
  phone.network.stubResponses("/auth/login", 426);

  await submitSignIn(agent);

  expect(await screen.findByText("Update Hookline")).toBeOnTheScreen();
});

test("an assignment with unknown enum values shows Do not recover and no raw value", async () => {
  await renderAssignmentScreen("", {
    getOverrides: (agent, assignment_id) => {
      const entry = {
        assignment_id,
        by: agent.id,
        at: new Date().toISOString(),
      };
      const damageItem = {
        id: "damage",
        report_id: "report",
        area: "Hood",
        note: "",
        photo_id: null,
        severity: UNKNOWN,
      };
      return {
        status: UNKNOWN,
        asset_type: UNKNOWN,
        close_reason: UNKNOWN,
        assignment_confirmations: [
          createConfirmationFixture({ result: UNKNOWN }),
        ],
        attempts: [
          createAttemptFixture({ result: UNKNOWN, note: "Gate locked" }),
        ],
        condition_reports: [
          createConditionReportFixture({ state: UNKNOWN }),
          createConditionReportFixture({
            id: "report",
            damage_items: [damageItem],
          }),
        ],
        photos: [
          createPhotoFixture({
            capture_source: UNKNOWN,
            upload_state: UNKNOWN,
          }),
        ],
        signatures: [createSignatureFixture({ signer_role: UNKNOWN })],
        status_events: [
          {
            ...entry,
            id: "event",
            from_status: "Open",
            to_status: UNKNOWN,
            note: "",
          },
        ],
        timeline_notes: [
          {
            ...entry,
            id: "note",
            kind: UNKNOWN,
            entries: [],
            is_flagged: true,
            resolved_at: null,
            resolved_by: null,
            source_record_id: "1",
            source_table: UNKNOWN,
          },
        ],
        tow_events: [createTowEventFixture({ event_type: UNKNOWN })],
        vin_verifications: [createVinVerificationFixture({ method: UNKNOWN })],
      };
    },
  });

  await screen.findAllByText(/Gate locked/);
  expect(screen.getByText("Do not recover")).toBeOnTheScreen();
  expect(screen.queryByText(RAW_VALUE_PATTERN)).not.toBeOnTheScreen();
});

test("an alert with an unknown reason is shown as a hold", async () => {
  const { server, agent } = await renderAssignmentScreen("");

  server.addHoldAlert(agent, { reason: UNKNOWN });

  await screen.findByLabelText("Hold alert");
  expect(
    screen.getByText(/The office put this order on hold/),
  ).toBeOnTheScreen();
});
