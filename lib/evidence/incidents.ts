/** How incidents are described, and which of them warn later agents. */
import maxBy from "lodash/maxBy";

import { getUserName } from "@/lib/accounts/users";
import {
  describeLocationAtAddress,
  shortenAddress,
} from "@/lib/addresses/locationLabels";
import type { Assignment, Photo, Schemas, User } from "@/lib/api/types";
import type { Incident } from "@/lib/rules/incidents";
import { formatDay } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { joinDetails } from "@/lib/format/text";
import { findRecord } from "@/lib/store/pending/childRecords";

export type IncidentType = Incident["incident_type"];

export const INCIDENT_TYPE_LABELS: Record<IncidentType, string> = {
  objection: "Objection",
  threat: "Threat",
  damage: "Damage",
  police_contact: "Police contact",
  complaint: "Complaint",
};

/** Most severe first. */
const WARNING_TYPES = [
  { type: "threat", title: "Threatened an agent" },
  { type: "objection", title: "Objected to the repossession" },
] as const;

interface IncidentWarning {
  title: string;
  /** The latest of `incidentCount` incidents of one type. */
  incident: Incident | Schemas["InheritedWarningRecord"];
  incidentCount: number;
}

/** A resolved incident still warns, since the next agent meets the same people. */
export function listIncidentWarnings({
  inherited_warnings,
  incidents,
}: Assignment): IncidentWarning[] {
  return WARNING_TYPES.flatMap(({ type, title }) => {
    const matches = [...inherited_warnings, ...incidents].filter(
      (row) => row.incident_type === type,
    );
    const incident = maxBy(matches, ({ at }) => Date.parse(at));
    return incident ? { title, incident, incidentCount: matches.length } : [];
  });
}

/** The most severe warning, for a row of a list. */
export function getWarningTitle(assignment: Assignment): string | undefined {
  return listIncidentWarnings(assignment)[0]?.title;
}

function getAddressText(
  { assignment_addresses }: Assignment,
  { address_id }: Incident,
): string {
  return findRecord(assignment_addresses, address_id)?.address_text ?? "";
}

/** "Jan 6 at 418 Alder Court, Mesa · Tess Rivera" */
export function describeWarning(
  assignment: Assignment,
  { incident, incidentCount }: IncidentWarning,
  users: ReadonlyMap<string, User>,
): string {
  const day = formatDay(toDisplayDate(incident.at), toDisplayDate(Date.now()));
  const isOwn = "address_id" in incident;
  const locationText =
    (isOwn && getAddressText(assignment, incident)) || incident.location_text;
  return joinDetails(
    locationText ? `${day} at ${shortenAddress(locationText)}` : day,
    getUserName(users, incident.created_by),
    !isOwn && "earlier order",
    incidentCount > 1 && `${incidentCount} times in all`,
  );
}

export function describeIncidentLocation(
  assignment: Assignment,
  incident: Incident,
): string {
  return describeLocationAtAddress(
    incident,
    assignment.assignment_addresses,
    getAddressText(assignment, incident),
  );
}

export function listIncidentPhotos(
  { photos }: Assignment,
  { photo_ids }: Incident,
): Photo[] {
  return photos.filter(
    ({ id, withdrawn_at }) => photo_ids.includes(id) && !withdrawn_at,
  );
}
