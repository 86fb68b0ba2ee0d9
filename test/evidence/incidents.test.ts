import type { Incident } from "@/lib/rules/incidents";
import { createIncidentFormValues } from "@/lib/evidence/incidentForm";
import {
  getWarningTitle,
  listIncidentWarnings,
} from "@/lib/evidence/incidents";
import {
  createAssignmentFixture,
  createAttemptFixture,
} from "@/test/support/fixtures";
import { createIncidentFixture } from "@/test/support/incidentFixture";

const LATER_TIME = "2027-01-08T06:00:00.000Z";

function createAssignmentWithIncidents(overrides: Partial<Incident>[]) {
  return createAssignmentFixture({
    incidents: overrides.map(createIncidentFixture),
  });
}

test.each<[Partial<Incident>[], string | undefined]>([
  [[{ incident_type: "damage" }], undefined],
  [[{ incident_type: "objection" }], "Objected to the repossession"],
  [[{ resolved_at: LATER_TIME }], "Threatened an agent"],
  [[{}, { incident_type: "objection", at: LATER_TIME }], "Threatened an agent"],
])("the warning of %j is %s", (incidents, expectedTitle) => {
  const assignment = createAssignmentWithIncidents(incidents);

  expect(getWarningTitle(assignment)).toBe(expectedTitle);
});

test("repeated threats make one warning that names the latest", () => {
  const assignment = createAssignmentWithIncidents([{ at: LATER_TIME }, {}]);

  expect(listIncidentWarnings(assignment)).toMatchObject([
    { incident: { at: LATER_TIME }, incidentCount: 2 },
  ]);
});

test("the form starts with its attempt's note, time and position", () => {
  const attempt = createAttemptFixture({ note: "Yelled", lat: 33, lng: -112 });
  const assignment = createAssignmentFixture({ attempts: [attempt] });

  const values = createIncidentFormValues("id", assignment, attempt.id);

  expect(values).toMatchObject({
    description: "Yelled",
    at: attempt.at,
    location: { lat: 33, lng: -112 },
  });
});
