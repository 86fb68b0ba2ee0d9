import type { Page } from "@playwright/test";

import {
  RULE_PRESETS,
  saveJurisdictionRule,
} from "@/lib/accounts/jurisdictionRules";
import { createStorageLot } from "@/lib/accounts/storageLots";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import {
  createTruckAssignment,
  saveCompanySettings,
} from "@/test/e2e/support/towRecords";
import {
  buildCreation,
  buildHookCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import type { TestCompany } from "@/test/support/realServer/testCompany";

const NEEDLES = {
  lat: 34.8481,
  lng: -114.6141,
  state_code: "CA",
  time_zone: "America/Los_Angeles",
};
const WORDING = "Fictional wording that stands in for the statute. ".repeat(8);

test.beforeEach(({ company }) => saveCompanySettings(company));

async function createTow(
  company: TestCompany,
  storage_lot_id: string,
  debtor_name: string,
  itemCount: number,
) {
  const { id: assignment_id } = await createTruckAssignment(company, {
    debtor_name,
    case_number: `27-0109${itemCount}`,
  });
  const at = new Date().toISOString();
  const hook = buildHookCreation(assignment_id, { ...NEEDLES, at });
  const { evidence, recovery } = buildRecoveryWithEvidence(assignment_id);
  const tow = { assignment_id, tow_id: hook.record_id };
  await company.agent.pushOperations([
    hook,
    ...evidence,
    recovery,
    buildCreation("police_notifications", {
      ...tow,
      agency: "Needles Police",
      agency_phone: "+17605550142",
      notified_at: at,
    }),
    buildCreation("custody_events", {
      ...tow,
      event_type: "check_in",
      at,
      storage_lot_id,
      key_count: 1,
    }),
    ...Array.from({ length: itemCount }, (_, index) =>
      buildCreation("property_items", {
        assignment_id,
        description: `Moving box ${index + 1}`,
      }),
    ),
    ...(itemCount > 0
      ? [buildCreation("property_inventories", { ...tow, taken_at: at })]
      : []),
  ]);
  return assignment_id;
}

async function savePdf(page: Page, buttonName: RegExp, fileName: string) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  await (await download).saveAs(`screenshots/${fileName}.pdf`);
}

test("a preset, then a hook across the state line without signal", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { page } = await openPhone(company.manager, "/company");
  await pressButton(page, /^Add a state/);
  await page.getByRole("radio", { name: /^California/ }).click();
  await fillField(page, "Call, in minutes", "45");
  await captureScreen(page, "notices-rule", { height: 2000 });
  await pressButton(page, "Confirm these rules");
  await waitForText(page, /Police in 45\smin/);
  await captureScreen(page, "notices-settings", { height: 1400 });

  const agent = await openPhone(company.agent);
  await agent.context.grantPermissions(["geolocation"]);
  await agent.context.setGeolocation({
    latitude: NEEDLES.lat,
    longitude: NEEDLES.lng,
  });
  await agent.page.goto(`/assignments/${id}`);
  await agent.goOffline();
  await pressButton(agent.page, "On hook");
  await pressButton(agent.page, /^Hook without confirmation/);
  await pressButton(agent.page, "Notify police");
  await waitForText(agent.page, /due in 45\smin/);
  await waitForText(agent.page, /M P[SD]T/);
  await fillField(agent.page, "Agency", "Needles Police");
  await fillField(agent.page, "Number you called", "760 555 0142");
  await pressButton(agent.page, "Save notification");
  await agent.goOnline();
  await waitUntilSynced(agent.page);
  await pressButton(agent.page, "View police notification");
  await pressButton(agent.page, "Record another call");
  await waitForText(agent.page, "Called before");
  await captureScreen(agent.page, "notices-police", { height: 1500 });

  await page.goto(`/assignments/${id}`);
  await pressButton(page, /^Taken in California/);
  await captureScreen(page, "notices-state");
  await page
    .getByRole("button", { name: /^Taken in/ })
    .last()
    .click();
  await selectOption(page, "Arizona");
  await pressButton(page, "Apply this state’s rules");
  await waitForText(page, "Rules for Arizona applied to the tow");
  await expect(page.getByText("Seizure notice")).toBeHidden();
});

test("notices are printed, sent and corrected", async ({
  company,
  openPhone,
}) => {
  const { api } = company.manager;
  await api.patch("/company", { address: "9 Yard Rd, Mesa, AZ 85201" });
  await saveJurisdictionRule(api, "CA", {
    ...RULE_PRESETS.CA!.values,
    licence_number: "RA 0000",
    seizure_notice_text: WORDING,
    inventory_notice_text: WORDING,
  });
  const lot = await createStorageLot(api, {
    name: "Main lot",
    address: "2140 E Caliche Ave, Phoenix, AZ 85040",
    hours: "Monday to Friday, 8 AM to 5 PM",
  });
  const id = await createTow(company, lot.id, "Devon Ashby", 14);
  await createTow(
    company,
    lot.id,
    "Maria Guadalupe Fernandez de la Cruz-Villanueva",
    0,
  );
  const { page, goOffline, goOnline } = await openPhone(company.manager);
  await waitForText(page, /notices to mail/);
  await captureScreen(page, "notices-dispatch");
  await page.goto("/lot");
  await waitForText(page, /1 inventory not taken/);
  await captureScreen(page, "notices-lot");

  await pressButton(page, /notices to mail/);
  await pressButton(page, /^Police notice, Devon/);
  await pressButton(page, "Add the address");
  await fillField(page, "Address", "100 Example Ave, Needles, CA 92363");
  await pressButton(page, "Save address");
  await pressButton(page, "Print 5");
  await captureScreen(page, "notices-print");
  await savePdf(page, /^Two-sided/, "notices");
  await waitForText(page, "Mark 5 as sent");
  await page.getByRole("status").waitFor({ state: "hidden" });
  await captureScreen(page, "notices", { allSizes: true });
  await pressButton(page, /^Seizure notice, Devon/);
  await captureScreen(page, "notices-sheet");
  await savePdf(page, /^Print again/, "notice-reprinted");

  await page.reload();
  await waitUntilSynced(page);
  await goOffline();
  await pressButton(page, "Mark 5 as sent");
  await captureScreen(page, "notices-sending");
  await pressButton(page, "Mark 5 notices as sent");
  await captureScreen(page, "notices-offline");
  await goOnline();
  await waitUntilSynced(page);

  await page.goto(`/assignments/${id}`);
  await pressButton(page, /^Seizure notice/);
  await captureScreen(page, "notices-sent");
  await savePdf(page, /^Open the sent file/, "notice-sent");
  await pressButton(page, /^It wasn’t sent/);
  await waitForText(page, "Print again");
  await page.reload();
  await waitForText(page, "Seizure notice due again");
  await captureScreen(page, "notices-assignment", { height: 2000 });
  await pressButton(page, /^Close/);
  await waitForText(page, "1 notice not sent");
  await captureScreen(page, "notices-closing");
});
