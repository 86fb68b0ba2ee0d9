import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import type { ConditionReport } from "@/lib/api/types";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { drawSignature } from "@/test/support/drawSignature";
import { createConditionReportFixture } from "@/test/support/fixtures";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";

const REPORT_ID = "7b0c1f0e-5d52-4c0b-9a55-0d3f6a1c2e01";

function renderStoredReport(
  state: ConditionReport["state"],
  role: "agent" | "manager" = "agent",
) {
  return renderAssignmentScreen(`/report?reportId=${REPORT_ID}`, {
    role,
    getOverrides: (agent, assignment_id) => ({
      condition_reports: [
        createConditionReportFixture({
          id: REPORT_ID,
          assignment_id,
          created_by: agent.id,
          state,
        }),
      ],
    }),
  });
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openReviewStep() {
  await pressButton("Next: Damage");
  await pressButton("Next: Property");
  await pressButton("Next: Review");
}

afterEach(() => jest.restoreAllMocks());

test("an odometer out of range shows its error under the field", async () => {
  await renderAssignmentScreen("/report");

  await enterText("Odometer", "2,000,001");
  await pressButton("Next: Damage");

  expect(
    await within(screen.getByTestId("field:Odometer")).findByText(
      "Enter a mileage between 0 and 2,000,000",
    ),
  ).toBeVisible();
});

test("a step's changes are queued as one operation", async () => {
  await renderAssignmentScreen("/report", { isOffline: true });
  await enterText("Odometer", "84,210");
  await selectOption("Full");
  await selectOption("Yes");

  await pressButton("Next: Damage");
  await pressButton("Next: Property");
  await pressButton("Close");

  expect(
    await screen.findByLabelText("Sync status: Offline · 1 pending"),
  ).toBeVisible();
});

test("releasing the slider at its start records an empty tank", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("/report");

  fireEvent(await screen.findByLabelText("Fuel level"), "slidingComplete", 0);
  await pressButton("Close");

  await waitForServerAssignment({ condition_reports: [{ fuel_pct: 0 }] });
});

test("Can’t read replaces a reading with null", async () => {
  const { waitForServerAssignment } = await renderStoredReport("draft");

  fireEvent.press(await screen.findByLabelText("Can’t read the odometer"));
  await pressButton("Next: Damage");

  await waitForServerAssignment({
    condition_reports: [{ odometer: null, fuel_pct: 50 }],
  });
});

test("typed input survives a restart", async () => {
  const { phone, url } = await renderAssignmentScreen("/report");
  await enterText("Odometer", "842");
  await screen.findByText("Draft saved");

  await phone.restartApp(url);

  expect(await screen.findByLabelText("Odometer")).toHaveDisplayValue("842");
});

test("an open damage sheet survives a restart", async () => {
  const { phone, url } = await renderStoredReport("draft");
  await pressButton("Next: Damage");
  await pressButton("Hood");
  await enterText("Note", "Hail dents");
  await screen.findByDisplayValue("Hail dents");

  await phone.restartApp(url);

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Hail dents");
});

test("a full phone keeps the input and does not claim to have saved it", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { phone } = await renderAssignmentScreen("/report");
  await enterText("Odometer", "84");
  await screen.findByText("Draft saved");
  phone.adapters.storage.isFull = true;

  await enterText("Odometer", "842");
  await pressButton("Close");
  await pressButton("Keep editing");

  expect(await screen.findByText("Not saved")).toBeVisible();
  expect(screen.getByLabelText("Odometer")).toHaveDisplayValue("842");
});

test("input typed before a hold is still saved", async () => {
  const { server, manager, assignmentId, waitForServerAssignment } =
    await renderAssignmentScreen("/report");
  await enterText("Odometer", "842");

  server.updateAssignment(manager, assignmentId, { status: "OnHold" });
  await acknowledgeHoldAlert();
  await screen.findByText("On hold. Do not recover");
  await pressButton("Close");

  await waitForServerAssignment({
    status: "OnHold",
    condition_reports: [{ odometer: 842 }],
  });
});

test("a tapped area is saved with its severity", async () => {
  const { waitForServerAssignment } = await renderStoredReport("draft");
  await pressButton("Next: Damage");

  await pressButton("Left front fender");
  await selectOption("Severe");
  await pressButton("Save damage");
  await pressButton("Next: Property");

  await waitForServerAssignment({
    condition_reports: [
      { damage_items: [{ area: "Left front fender", severity: "severe" }] },
    ],
  });
});

test("a photo picked in the damage sheet is linked to its item", async () => {
  const { waitForServerAssignment } = await renderStoredReport("draft");
  await pressButton("Next: Damage");
  await pressButton("Hood");
  await selectOption("Minor");

  fakeGallery.selectPhotos(1);
  await pressButton("Choose photo");
  await screen.findByLabelText("Remove photo");
  await pressButton("Save damage");
  await pressButton("Next: Property");

  await waitForServerAssignment({
    photos: [{ caption: "Damage · Hood", report_id: REPORT_ID }],
  });
});

test("removed damage leaves the diagram", async () => {
  await renderStoredReport("draft");
  await pressButton("Next: Damage");
  await pressButton("Roof");
  await selectOption("Minor");
  await pressButton("Save damage");

  await pressButton("Roof, Minor damage");
  await pressButton("Remove");
  await pressButton("Remove damage");

  await screen.findByRole("button", { name: "Add other damage" });
  expect(screen.queryAllByLabelText(/Minor/)).toHaveLength(0);
});

test("a submitted report links the signature added in its review", async () => {
  const { server, assignmentId, waitForServerAssignment } =
    await renderStoredReport("draft");
  await openReviewStep();
  await pressButton(/^Add a signature/);
  await drawSignature();
  await pressButton("Save");

  await pressButton("Submit report");
  await pressButton("Submit");

  await waitForServerAssignment({
    condition_reports: [{ state: "submitted" }],
  });
  const { condition_reports, signatures } = server.getAssignment(assignmentId);
  expect(condition_reports[0]!.signature_ids).toEqual([signatures[0]!.id]);
});

test("a deleted draft is gone from the phone and the server", async () => {
  const { phone, assignmentId, waitForServerAssignment } =
    await renderStoredReport("draft");
  await enterText("Odometer", "842");

  await pressButton("Delete draft");
  await pressButton("Delete");
  await waitFor(() => expect(screen).toHavePathname("/"));
  await phone.openUrl(`/assignments/${assignmentId}/report`);

  expect(await screen.findByLabelText("Odometer")).toHaveDisplayValue("");
  await waitForServerAssignment({ condition_reports: [] });
});

test("Can’t read is restored on a phone without the local draft", async () => {
  const { server, agent, url, waitForServerAssignment } =
    await renderAssignmentScreen("/report");
  fireEvent.press(await screen.findByLabelText("Can’t read the odometer"));
  await selectOption("Yes");
  await pressButton("Close");
  await waitForServerAssignment({ condition_reports: [{}] });

  screen.unmount();
  await renderApp({ server, user: agent, initialUrl: url });

  expect(await screen.findByLabelText("Can’t read the odometer")).toBeChecked();
  expect(screen.getByLabelText("Can’t read the fuel level")).not.toBeChecked();
});

test("a boat's reading is in hours by default", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("/report", {
    getOverrides: () => ({ asset_type: "boat" }),
  });

  await enterText("Hour meter", "412");
  await pressButton("Close");

  await waitForServerAssignment({
    condition_reports: [{ odometer: 412, odometer_unit: "hours" }],
  });
});

test("a discarded damage sheet leaves no photo", async () => {
  const { server, assignmentId, phone } = await renderStoredReport("draft");
  await pressButton("Next: Damage");
  await pressButton("Hood");
  fakeGallery.selectPhotos(1);
  await pressButton("Choose photo");
  await screen.findByLabelText("Remove photo");

  await pressButton("Dismiss");
  await pressButton("Discard");

  await waitFor(() => expect(phone.adapters.photoFiles.files.size).toBe(0));
  expect(server.getAssignment(assignmentId).photos).toEqual([]);
});

describe("a signed draft", () => {
  async function renderSignedDraft() {
    const context = await renderStoredReport("draft");
    await openReviewStep();
    await pressButton(/^Add a signature/);
    await drawSignature();
    await pressButton("Save");
    return context;
  }

  test("loses its signature after a warning when it changes", async () => {
    const { waitForServerAssignment } = await renderSignedDraft();
    await pressButton("Edit basics");
    await enterText("Odometer", "500");

    await pressButton("Next: Damage");
    await pressButton("Remove signatures");

    await waitForServerAssignment({
      condition_reports: [{ odometer: 500, signature_ids: [] }],
    });
  });

  test("keeps its signature when the change is undone", async () => {
    const { waitForServerAssignment } = await renderSignedDraft();
    await pressButton("Edit basics");
    await enterText("Odometer", "500");

    await pressButton("Undo changes");
    await openReviewStep();

    await waitForServerAssignment({
      condition_reports: [
        { odometer: 84_200, signature_ids: [expect.any(String)] },
      ],
    });
  });

  test("can be submitted without a wrong signature", async () => {
    const { agent, waitForServerAssignment } = await renderSignedDraft();

    await pressButton(new RegExp(`^${agent.display_name}`));
    await pressButton("Remove from report");
    await pressButton("Remove signature");
    await pressButton("Submit report");
    await pressButton("Submit");

    await waitForServerAssignment({
      condition_reports: [{ state: "submitted", signature_ids: [] }],
      signatures: [{ is_for_report: true }],
    });
  });
});

test("an unsaved signature is not restored under changed content", async () => {
  const { phone, url } = await renderStoredReport("draft");
  await openReviewStep();
  await pressButton(/^Add a signature/);
  await drawSignature();
  await phone.restartApp(url);
  await pressButton("Edit basics");
  await enterText("Odometer", "500");

  await openReviewStep();
  await pressButton(/^Add a signature/);

  expect(await screen.findByLabelText("Signature pad, empty")).toBeVisible();
});

test("a correction starts as a copy of the submitted report", async () => {
  await renderStoredReport("submitted");

  await pressButton("Correct this report");

  expect(await screen.findByLabelText("Odometer")).toHaveDisplayValue("84,200");
});

test("another user's draft is read-only", async () => {
  await renderStoredReport("draft", "manager");

  expect(await screen.findByText("84,200 mi")).toBeVisible();
  expect(screen.queryAllByLabelText("Odometer")).toHaveLength(0);
});
