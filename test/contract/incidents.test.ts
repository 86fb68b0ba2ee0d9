import { randomUUID } from "node:crypto";

import {
  buildIncidentCreation,
  buildIncidentResolution,
  createIncidentFormValues,
} from "@/lib/evidence/incidentForm";
import { createContractCompany } from "@/test/contract/contractClient";
import { applyOnBothSides } from "@/test/contract/predictions";
import { buildAssignmentDeletion } from "@/test/support/operationInputs";

async function reportIncident() {
  const { manager, agent, id } = await createContractCompany();
  const assignment = await agent.getAssignment(id);
  const values = createIncidentFormValues(randomUUID(), assignment, undefined);
  await applyOnBothSides(
    agent,
    buildIncidentCreation(id, { ...values, incident_type: "threat" }),
  );
  return { manager, incident: { id: values.id, assignment_id: id } };
}

test("the first resolution of an incident stays", async () => {
  const { manager, incident } = await reportIncident();

  const outcomes = [
    await applyOnBothSides(manager, buildIncidentResolution(incident, "One")),
    await applyOnBothSides(manager, buildIncidentResolution(incident, "Two")),
  ];

  expect(outcomes).toEqual(["ok", "conflict"]);
});

test("an incident prevents its assignment's deletion", async () => {
  const { manager, incident } = await reportIncident();
  const deletion = buildAssignmentDeletion(incident.assignment_id);

  expect(await applyOnBothSides(manager, deletion)).toBe(
    "deletion_not_allowed",
  );
});
