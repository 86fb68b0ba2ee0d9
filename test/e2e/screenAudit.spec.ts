import { expect, test } from "@playwright/test";

import { SIZES } from "@/constants/theme";
import { findScreenProblems } from "@/test/e2e/support/findScreenProblems";

const TARGET_STYLE = 'style="width: 96px; height: 48px"';

const CASES = [
  [
    `<div tabindex="0" ${TARGET_STYLE}>Save</div>`,
    "control without a role: Save",
  ],
  [`<button ${TARGET_STYLE}>\uf2a9</button>`, "control without a name"],
  [
    '<button style="width: 96px; height: 44px">Save</button>',
    "small target 96x44",
  ],
  [
    '<p style="margin-left: 380px; width: 80px">Plate</p>',
    "horizontal overflow",
  ],
  [
    '<p style="width: 40px; overflow-wrap: anywhere">Recovered</p>',
    'line break inside "Recovered"',
  ],
  ["<p>OnHold</p>", "raw value: OnHold"],
  ["<p>Result: no_contact</p>", "raw value: Result: no_contact"],
  ["<p>2027-01-08T23:40:00Z</p>", "raw value: 2027-01-08T"],
  ["<p>0b8e6a52-3c1d-4f7a-9e20-5d4c8b1a7f36</p>", "raw value: 0b8e6a52"],
] as const;

for (const [html, expectedProblem] of CASES) {
  test(`the screen audit reports ${expectedProblem}`, async ({ page }) => {
    await page.setContent(
      `<div id="root" style="overflow: hidden">${html}</div>`,
    );

    const problems = await page.evaluate(findScreenProblems, SIZES.touchTarget);

    expect(problems).toEqual([expect.stringContaining(expectedProblem)]);
  });
}
