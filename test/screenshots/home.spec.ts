import { captureScreen } from "@/test/e2e/support/captureScreen";
import { submitSignIn, test } from "@/test/e2e/support/fixtures";
import { createRunList } from "@/test/e2e/support/runLists";
import {
  buildAttemptCreation,
  buildCreation,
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
