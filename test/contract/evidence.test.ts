import { randomUUID } from "node:crypto";

import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildCreation,
  buildPhotoCreation,
} from "@/test/support/operationInputs";

test("only a photo's author can change its caption", async () => {
  const { manager, agent, id } = await createContractCompany();
  const photo = buildPhotoCreation(id);
  await agent.pushOperation(photo);

  const outcome = await applyOnBothSides(manager, {
    ...photo,
    op: "update",
    payload: { assignment_id: id, caption: "Front" },
  });

  expect(outcome).toBe("forbidden");
});

test("a tow event drops a confirmation whose result is not active", async () => {
  const { manager, agent, id } = await createContractCompany();
  const confirmation_id = randomUUID();
  await manager.updateAssignment(id, { status: "OnHold" });
  await agent.api.post(`/assignments/${id}/confirmations`, {
    id: confirmation_id,
  });

  await applyOnBothSides(
    agent,
    buildCreation("tow_events", {
      assignment_id: id,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
      confirmation_id,
    }),
  );

  expect((await agent.getAssignment(id)).tow_events).toMatchObject([
    { confirmation_id: null },
  ]);
});
