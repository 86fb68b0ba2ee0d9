import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

const CAPTIONS = ["Front", "Rear", "Left side", "Right side"];

test("photos and a draft report made offline are pending, then upload when the network returns", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}`,
    isOffline: true,
  });

  await pressButton("Add Photos");
  await takeGuidedPhotos(CAPTIONS);
  await pressButton("Done");
  await pressButton("Condition Report");
  fireEvent.changeText(await screen.findByLabelText("Odometer"), "84210");
  await pressButton("Close");
  await screen.findByLabelText("Sync status: Offline · 5 pending");
  expect(await manager.getAssignment(id)).toMatchObject({
    photos: [],
    condition_reports: [],
  });

  await phone.goOnline();

  await waitUntilSynced();
  expect(await manager.getAssignment(id)).toMatchObject({
    photos: CAPTIONS.map((caption) => ({ caption, upload_state: "done" })),
    condition_reports: [{ state: "draft", odometer: 84_210 }],
  });
});
