import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test } from "@/test/e2e/support/fixtures";

const STREET = "12840 North Thunderbird Mountain Parkway, Apartment 2214";
const CITY = "Fountain Hills, AZ 85268";

test("a pasted address wraps, and the toast covers nothing", async ({
  company: { manager },
  openPhone,
}) => {
  const { id } = await manager.createAssignment({});
  const { page } = await openPhone(manager, `/assignments/${id}/edit`);
  const addressInput = page.getByRole("textbox", { name: "Address" });
  await addressInput.fill(`${STREET}\n${CITY}`);
  await expect(addressInput).toHaveValue(`${STREET}, ${CITY}`);
  await captureScreen(page, "controls-long-address", { subject: addressInput });

  await page.getByRole("button", { name: /^Save/ }).click();
  await page.getByRole("status").waitFor();
  await captureScreen(page, "controls-toast");
});

test("a long sheet has a scroll cue", async ({
  company: { manager },
  openPhone,
}) => {
  await manager.createAssignment({});
  const { page } = await openPhone(manager, "/assignments");
  const filterButton = page.getByRole("button", { name: /^Filter/ });
  await filterButton.waitFor();
  await captureScreen(page, "controls-bottom-bar", { allSizes: true });

  await filterButton.click();
  await captureScreen(page, "controls-scroll-cue", { height: 480 });
});
