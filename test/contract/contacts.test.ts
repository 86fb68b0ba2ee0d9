import { randomUUID } from "node:crypto";

import { MAX_CONTACTS_PER_ASSIGNMENT } from "@/constants/limits";
import {
  buildContactCreation,
  buildContactDeletion,
  buildContactUpdate,
} from "@/lib/assignments/contacts";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import { buildAssignmentDeletion } from "@/test/support/operationInputs";

const VALUES = {
  contact_type: "employer",
  name: "Kiln Road Tires",
  phone: "+14805550142",
  note: "Ask for Lou",
} as const;

function buildCreation(assignmentId: string) {
  return buildContactCreation(randomUUID(), assignmentId, VALUES);
}

async function createCompanyWithContact() {
  const { manager, agent, id } = await createContractCompany();
  await applyOnBothSides(manager, buildCreation(id));
  const contact = (await agent.getAssignment(id)).assignment_contacts[0]!;
  return { manager, agent, contact };
}

test("an agent edits a manager's contact", async () => {
  const { agent, contact } = await createCompanyWithContact();
  const update = buildContactUpdate(contact, { ...VALUES, note: "" });

  expect(await applyOnBothSides(agent, update)).toBe("ok");
});

test("a contact can be removed from two phones", async () => {
  const { manager, agent, contact } = await createCompanyWithContact();

  const outcomes = [
    await applyOnBothSides(agent, buildContactDeletion(contact)),
    await applyOnBothSides(manager, buildContactDeletion(contact)),
  ];

  expect(outcomes).toEqual(["ok", "ok"]);
});

test("a contact past the limit is rejected", async () => {
  const { agent, id } = await createContractCompany();
  await agent.pushOperations(
    Array.from({ length: MAX_CONTACTS_PER_ASSIGNMENT - 1 }, () =>
      buildCreation(id),
    ),
  );

  const outcomes = [
    await applyOnBothSides(agent, buildCreation(id)),
    await applyOnBothSides(agent, buildCreation(id)),
  ];

  expect(outcomes).toEqual(["ok", "limit_exceeded"]);
});

test("a contact does not prevent its assignment's deletion", async () => {
  const { manager, id } = await createContractCompany();
  await manager.pushOperation(buildCreation(id));

  expect(await applyOnBothSides(manager, buildAssignmentDeletion(id))).toBe(
    "ok",
  );
});
