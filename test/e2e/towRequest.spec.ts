import { expect, test } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";

test("an agent locates a car offline, and a second agent is sent to it", async ({
  company: { manager, agent, otherAgent },
  openPhone,
}) => {
  for (const fields of [
    { model: "Civic", address: "9 Oak St, Tucson, AZ 85701" },
    { model: "Pilot", address: "12 Elm St, Mesa, AZ 85204" },
  ])
    await manager.createAssignment({ agent_id: agent.id, ...fields });
  const [office, spotter, driver] = await Promise.all([
    openPhone(manager),
    openPhone(agent),
    openPhone(otherAgent),
  ]);
  await pressButton(driver.page, "Start shift");
  await driver.page
    .getByRole("dialog")
    .getByRole("button", { name: "Start shift" })
    .click();

  const { page } = spotter;
  await spotter.goOffline();
  await pressButton(page, /^Nearby,/);
  const nearestRow = page.getByRole("button", { name: / mi · / }).first();
  await expect(nearestRow).toContainText("Pilot");
  await nearestRow.click();
  await pressButton(page, /^12 Elm St/);
  await pressButton(page, "Mark as a bad address");
  await selectOption(page, "Vacant");
  await pressButton(page, "Add an address");
  await fillField(page, "Address", "300 Kiln Rd, Mesa");
  await pressButton(page, "Save address");
  await pressButton(page, "Log Attempt");
  await selectOption(page, "Asset located");
  await pressButton(page, "Save attempt");
  await pressButton(page, "Send a truck");
  await pressButton(page, "Ask the office");
  await expect(page.getByText("Truck request not sent yet")).toBeVisible();
  await spotter.goOnline();

  await pressButton(office.page, /^Truck needed.*Nearest: Tess Rivera/);
  await office.page.getByRole("radio", { name: /^Tess Rivera/ }).click();
  await pressButton(office.page, "Send Tess Rivera");
  const mapRequest = driver.page.waitForRequest(/^https:/);
  await pressButton(driver.page, "Accept and navigate");

  await expect(page.getByText("Tess Rivera is coming")).toBeVisible();
  const [assignment] = (await otherAgent.pullChanges()).assignments;
  const [badAddress, newAddress] = assignment!.assignment_addresses;
  const [sighting] = assignment!.attempts;
  expect((await mapRequest).url()).toContain(String(sighting!.lat));
  expect(badAddress!.verification_status).toBe("bad");
  expect(sighting!.address_id).toBe(newAddress!.id);
  expect((await agent.pullChanges()).hold_alerts).toEqual([]);
});
