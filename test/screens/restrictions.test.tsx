import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Assignment } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { createRestrictionFixture } from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";

const RESTRICTED: Partial<Assignment> = {
  status: "OnHold",
  assignment_restrictions: [
    createRestrictionFixture({ kind: "tribal_land", vin: null }),
  ],
};

/** The assignments are C-1, C-2... with one VIN. Returns a reader of their statuses. */
async function renderSelection(
  assignments: Partial<Assignment>[],
  selectedCount: number,
) {
  const server = new FakeServer();
  const { manager } = server.createCompany();
  const ids = assignments.map(
    (overrides, index) =>
      server.addAssignment(manager, {
        ...overrides,
        case_number: `C-${index + 1}`,
      }).id,
  );
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  await pressButton("Select");
  for (let number = 1; number <= selectedCount; number++)
    fireEvent.press(screen.getByLabelText(new RegExp(`, C-${number},`)));
  return () => ids.map((id) => server.getAssignment(id).status);
}

test("a bulk hold also holds only the chosen order that shares a VIN", async () => {
  const getStatuses = await renderSelection([{}, {}, {}, {}], 2);

  await pressButton("Hold");
  await screen.findByText("2 other orders have the same VIN");
  fireEvent.press(screen.getByRole("checkbox", { name: /^C-3 ·/ }));
  await pressButton("Put on hold");

  await waitFor(() =>
    expect(getStatuses()).toEqual(["OnHold", "OnHold", "OnHold", "Open"]),
  );
});

test("a bulk release skips a restricted order", async () => {
  const getStatuses = await renderSelection(
    [RESTRICTED, { status: "OnHold" }],
    2,
  );

  await pressButton("Release");
  await screen.findByText(/1 restricted order stays on hold/);
  await pressButton("Release hold");

  await waitFor(() => expect(getStatuses()).toEqual(["OnHold", "Open"]));
});

test("a selection of restricted orders offers no release", async () => {
  await renderSelection([RESTRICTED], 1);

  expect(screen.getByRole("button", { name: "Restricted" })).toBeDisabled();
});
