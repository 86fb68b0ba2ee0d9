import { addHours } from "date-fns/addHours";

import { captureScreen } from "@/test/e2e/support/captureScreen";
import { submitSignIn, test } from "@/test/e2e/support/fixtures";
import { pressButton } from "@/test/e2e/support/inputActions";
import { createMainLot } from "@/test/e2e/support/lotRecords";
import { createRunList } from "@/test/e2e/support/runLists";
import {
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildCreation,
  buildHookCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";

test("home during a shift", async ({ seededCompany: { agent }, openPhone }) => {
  const { page, goOffline } = await openPhone(agent);
  await page.getByText(/^Next stop ·/).waitFor();
  await captureScreen(page, "home", { allSizes: true });

  await goOffline();
  await page.getByText(/^Offline\./).waitFor();
  await captureScreen(page, "home-offline");
});

test("home of a new agent", async ({ company: { agent }, openPhone }) => {
  const { page } = await openPhone(null);
  let releasePull = () => {};
  const release = new Promise<void>((resolve) => (releasePull = resolve));
  await page.route("**/sync?*", (route) =>
    release.then(() => route.continue()),
  );
  await submitSignIn(page, agent);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "home-first-sync");

  releasePull();
  await page.getByText("No list for today").waitFor();
  await captureScreen(page, "home-no-list");
});

test("home with a finished list and a vehicle on hook", async ({
  company,
  openPhone,
}) => {
  const {
    assignmentIds: [attemptedId, towedId],
    runListId: run_list_id,
  } = await createRunList(company, [{}, { model: "Pilot" }]);
  await company.agent.pushOperations([
    buildAttemptCreation(attemptedId!, { run_list_id }),
    buildCreation("tow_events", {
      assignment_id: towedId!,
      run_list_id,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
    }),
  ]);
  const { page } = await openPhone(company.agent);
  await page.getByText("List finished").waitFor();
  await captureScreen(page, "home-finished");
});

test("home with every kind of work at once", async ({ company, openPhone }) => {
  await createMainLot(company);
  const {
    assignmentIds: [heldId, recoveredId, locatedId],
  } = await createRunList(company, [
    { model: "Pilot" },
    { model: "Civic" },
    { model: "Odyssey" },
    { model: "Ridgeline" },
    {
      assignment_type: "voluntary",
      appointment_at: addHours(Date.now(), 2).toISOString(),
    },
  ]);
  const { evidence, recovery } = buildRecoveryWithEvidence(recoveredId!);
  await company.agent.pushOperations([
    ...evidence,
    recovery,
    buildHookCreation(heldId!),
    buildAttemptCreation(locatedId!, { result: "asset_located" }),
    buildCreation("tow_requests", {
      assignment_id: locatedId!,
      at: new Date().toISOString(),
    }),
  ]);
  const { page } = await openPhone(company.agent);
  await company.manager.pushOperations([
    buildAssignmentUpdate({ id: heldId!, version: 1 }, { status: "OnHold" }),
  ]);
  await pressButton(page, "I understand");
  await page.goto("/");
  await page.getByText(/more to do$/).waitFor();
  await captureScreen(page, "home-everything", { allSizes: true });

  await pressButton(page, /more to do$/);
  await captureScreen(page, "home-everything-expanded");
});
