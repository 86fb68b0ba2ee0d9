import { screen, within } from "@testing-library/react-native";

import { fillAssignmentForm } from "@/test/support/assignmentForm";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";

test("a VIN with the letter O blocks Save, with the error under its field", async () => {
  const { server, manager } = await connectToRealServer();
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments/new",
  });

  await fillAssignmentForm({ VIN: "1HGCM82633AO04352" });
  await pressButton("Save");

  expect(
    await within(screen.getByTestId("field:VIN")).findByText(
      /never has the letter I, O or Q/,
    ),
  ).toBeOnTheScreen();
  expect(screen).toHavePathname("/assignments/new");
  expect(phone.network.getRequests("/sync/ops")).toEqual([]);
  expect((await manager.pullChanges()).assignments).toEqual([]);
});
