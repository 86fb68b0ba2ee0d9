import { screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillFields } from "@/test/support/fillFields";
import { settleRequest } from "@/test/support/httpResponses";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import { selectDrawerItem } from "@/test/support/selectDrawerItem";
import { selectOption } from "@/test/support/selectOption";

async function renderEditedSettings() {
  const server = new FakeServer();
  const phone = await renderApp({
    server,
    user: server.createCompany().manager,
    initialUrl: "/company",
  });
  await fillFields({ "License number": "RA-2041" });
  return phone;
}

test("edited settings reach the server", async () => {
  const { server, manager } = await connectToRealServer();
  await renderApp({ server, user: manager, initialUrl: "/company" });
  await pressButton(/^Time zone/);
  await selectOption(/^Hawaii Time/);
  await fillFields({
    "Office phone": "808 555 0100",
    "Police call, in minutes": "120",
  });

  await pressButton("Save");

  await screen.findByText("Company settings saved");
  expect((await manager.pullChanges()).company).toMatchObject({
    office_phone: "+18085550100",
    time_zone: "Pacific/Honolulu",
    police_deadline_minutes: 120,
  });
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a storage lot that another manager added meanwhile stays", async () => {
  const { server, manager } = await connectToRealServer();
  const { company } = await manager.pullChanges();
  await renderApp({ server, user: manager, initialUrl: "/company" });
  await pressButton("Add a storage lot");
  await fillFields({ "Lot name": "Harbor lot" });
  await manager.api.put("/company", {
    ...company,
    storage_lots: ["North lot"],
  });

  await pressButton("Add lot");

  await screen.findByText("Lot added");
  expect((await manager.pullChanges()).company?.storage_lots).toEqual([
    "North lot",
    "Harbor lot",
  ]);
});

test("an untouched form shows what another manager saves", async () => {
  const server = new FakeServer();
  const { company, manager } = server.createCompany();
  await renderApp({ server, user: manager, initialUrl: "/company" });
  await screen.findByDisplayValue(company.name);

  server.getDatabase(manager).saveCompany({ ...company, name: "Mesa Towing" });

  expect(await screen.findByDisplayValue("Mesa Towing")).toBeVisible();
});

test("a save without a connection says so and keeps the input", async () => {
  const phone = await renderEditedSettings();
  await phone.goOffline();

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeVisible();
  expect(screen.getByDisplayValue("RA-2041")).toBeVisible();
});

test("a Wi-Fi login page's answer is not taken for a save", async () => {
  const { network } = await renderEditedSettings();
  network.interceptRequests("/health", async (config) => ({
    ...(await settleRequest(config, 200, "<html></html>")),
    headers: { "content-type": "text/html; charset=utf-8" },
  }));

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeVisible();
});

test("Keep editing cancels a drawer choice", async () => {
  await renderEditedSettings();
  await selectDrawerItem("Profile");

  await pressButton("Keep editing");

  expect(await screen.findByDisplayValue("RA-2041")).toBeVisible();
  expect(screen).toHavePathname("/company");
});

test("Discard continues to the drawer choice", async () => {
  await renderEditedSettings();
  await selectDrawerItem("Profile");

  await pressButton("Discard");

  await waitFor(() => expect(screen).toHavePathname("/profile"));
});
