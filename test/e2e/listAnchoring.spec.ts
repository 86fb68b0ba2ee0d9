import type { Page } from "@playwright/test";

import { expect, test as base } from "@/test/e2e/support/fixtures";
import { buildAssignmentCreation } from "@/test/support/operationInputs";

/** FlashList chooses its anchor once scrolling has stopped for 100 ms. */
const SCROLL_END_DELAY_MS = 1_000;

const test = base.extend<{ listPage: Page }>({
  listPage: async ({ company: { manager }, openPhone }, provideFixture) => {
    await manager.pushOperations(
      Array.from({ length: 50 }, (_, index) =>
        buildAssignmentCreation({ case_number: `C-${100 + index}` }),
      ),
    );
    const { page } = await openPhone(manager, "/assignments");
    await page.getByRole("radio", { name: "All 50" }).waitFor();
    await getCard(page, "C-1\\d+").first().waitFor();
    await provideFixture(page);
  },
});

test.use({ hasFakeClock: true });

function getCard(page: Page, caseNumberPattern: string) {
  return page.getByRole("button", {
    name: new RegExp(`, ${caseNumberPattern},`),
  });
}

/** Probes two points, since one may fall between cards. */
function getLabelsAtCenter(page: Page) {
  return page.evaluate(() =>
    [420, 460].map((y) =>
      document
        .elementFromPoint(195, y)
        ?.closest("[role=button]")
        ?.getAttribute("aria-label"),
    ),
  );
}

async function waitForCardAtCenter(page: Page) {
  await expect
    .poll(() => getLabelsAtCenter(page))
    .toContainEqual(expect.stringContaining("C-1"));
}

test("an assignment added above the viewport moves no visible card", async ({
  company: { manager },
  listPage: page,
}) => {
  await page
    .getByTestId("assignment-list")
    .evaluate((element) => (element.scrollTop = 3_000));
  await waitForCardAtCenter(page);
  await page.clock.runFor(SCROLL_END_DELAY_MS);
  const expectedLabels = await getLabelsAtCenter(page);

  await manager.createAssignment({ case_number: "C-200" });
  await page.getByRole("radio", { name: "All 51" }).waitFor();
  await page.clock.runFor(SCROLL_END_DELAY_MS);

  expect(await getLabelsAtCenter(page)).toEqual(expectedLabels);
});

test("a list at its top shows a new assignment", async ({
  company: { manager },
  listPage: page,
}) => {
  await manager.createAssignment({ case_number: "C-200" });

  await expect(getCard(page, "C-200")).toBeInViewport({ ratio: 1 });
});

test("clearing a search returns to the top", async ({ listPage: page }) => {
  await page.getByRole("searchbox").fill("C-125");
  await page.getByRole("radio", { name: "All 1", exact: true }).waitFor();

  await page.getByRole("searchbox").clear();
  await page.getByRole("radio", { name: "All 50" }).waitFor();
  await waitForCardAtCenter(page);
  await page.clock.runFor(SCROLL_END_DELAY_MS);

  await expect(page.getByTestId("assignment-list")).toHaveJSProperty(
    "scrollTop",
    0,
  );
});
