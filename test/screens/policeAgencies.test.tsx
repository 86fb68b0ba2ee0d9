import { screen } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { createTowEventFixture } from "@/test/support/fixtures";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";

test("Call dials a nearby agency and enters its name", async () => {
  const server = new FakeServer();
  const { agent } = server.createCompany({
    police_agencies: [
      { name: "Flagstaff Police", phone: "+19285550101", lat: 35.2 },
      { name: "Mesa Police", phone: "+14805550102", lat: 33.4 },
      { name: "Tucson Police", phone: "+15205550103", lat: 32.2 },
    ].map((agency) => ({ ...agency, address: "", lng: -111.5 })),
  });
  const { id } = server.addAssignment(agent, {
    tow_events: [createTowEventFixture({ lat: 32.22, lng: -110.97 })],
  });
  await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}/police`,
  });

  await pressButton("Call Tucson Police");

  expect(fakeLinking.getOpenedUrls()).toEqual(["tel:+15205550103"]);
  expect(screen.getByLabelText("Agency")).toHaveDisplayValue("Tucson Police");
});
