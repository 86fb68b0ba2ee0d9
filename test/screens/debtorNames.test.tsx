import { screen } from "@testing-library/react-native";

import { enterSearch } from "@/test/support/assignmentList";
import { renderRunList } from "@/test/support/runListScreen";

const DEBTOR_NAMES = [
  "DOE PAT G",
  "Pat Doe I",
  "Ana De La Cruz",
  "Juan Gonzalez Lopez",
];

describe.each([
  ["Assignments", () => "/assignments"],
  ["Add stops", (runListUrl: string) => `${runListUrl}/add-stops`],
])("%s", (_title, getUrl) => {
  async function renderDebtors() {
    const { server, phone, url } = await renderRunList([], {
      unlistedAssignments: DEBTOR_NAMES.map((debtor_name) => ({ debtor_name })),
    });
    server.addRoute("GET /archive/assignments", () => ({
      assignments: [],
      next_cursor: null,
    }));
    await phone.openUrl(getUrl(url));
  }

  test("a card shows the debtor's name as given", async () => {
    await renderDebtors();

    for (const name of DEBTOR_NAMES)
      expect(await screen.findByText(name, { exact: false })).toBeOnTheScreen();
  });

  test("a search matches any word of a name loosely", async () => {
    await renderDebtors();

    await enterSearch("Gonzales");

    expect(await screen.findByText("Similar names")).toBeOnTheScreen();
    expect(screen.getByText(/Lopez/)).toBeOnTheScreen();
  });
});
