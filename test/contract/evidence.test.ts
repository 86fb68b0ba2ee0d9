import { randomUUID } from "node:crypto";

import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import {
  buildCreation,
  buildPhotoCreation,
  buildReportCreation,
  buildSignatureCreations,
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

test.each([
  ["agent", "agent", "ok"],
  ["agent", "manager", "ok"],
  ["manager", "agent", "forbidden"],
] as const)(
  "the %s's photo withdrawn by the %s is %s",
  async (author, caller, expected) => {
    const company = await createContractCompany();
    const photo = buildPhotoCreation(company.id);
    await company[author].pushOperation(photo);

    const outcome = await applyOnBothSides(company[caller], {
      ...photo,
      table: "photo_withdrawals",
      payload: { assignment_id: company.id, reason: "Wrong vehicle" },
    });

    expect(outcome).toBe(expected);
  },
);

test("a signature that a report lists becomes a report's signature", async () => {
  const { agent, id } = await createContractCompany();
  const [image, signature] = buildSignatureCreations(id);
  await agent.pushOperation(image);
  await applyOnBothSides(agent, signature);

  await applyOnBothSides(
    agent,
    buildReportCreation(id, { signature_ids: [signature.record_id] }),
  );

  expect((await agent.getAssignment(id)).signatures).toMatchObject([
    { is_for_report: true },
  ]);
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
