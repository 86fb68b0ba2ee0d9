import { fireEvent, screen, within } from "@testing-library/react-native";

import { DrawerMenu } from "@/components/navigation/DrawerMenu";
import { pressButton } from "@/test/support/pressButton";
import {
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";
import { renderApp } from "@/test/support/renderApp";

test("the only manager of a new company sees an empty list", async () => {
  const { users } = await createCompany({ users: [{ role: "manager" }] });
  await renderApp({
    server: { apiBaseUrl: await getRealServerUrl(), httpAdapter: "http" },
    user: users[0],
  });

  await pressButton("Open menu");
  const drawer = within(screen.UNSAFE_getByType(DrawerMenu));
  fireEvent.press(await drawer.findByRole("button", { name: "Assignments" }));

  expect(await screen.findByText("No assignments yet")).toBeOnTheScreen();
  expect(screen).toHavePathname("/assignments");
  expect(screen.getByRole("button", { name: "New" })).toBeOnTheScreen();
});
