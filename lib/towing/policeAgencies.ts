/** The police agencies that the company has called before. */
import sortBy from "lodash/sortBy";

import type { Company, PoliceAgency } from "@/lib/api/types";
import { getClientKey } from "@/lib/assignments/clients";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import { getCoordinates } from "@/lib/location/position";

/** The server compares agencies' names as it does clients'. */
export function findPoliceAgency(
  company: Company | null,
  name: string,
): PoliceAgency | undefined {
  return company?.police_agencies.find(
    (agency) => getClientKey(agency.name) === getClientKey(name),
  );
}

/** Those with a phone number, nearest to `position` first. */
export function listCallableAgencies(
  company: Company | null,
  position: Coordinates | null,
): { name: string; phone: string }[] {
  return sortBy(company?.police_agencies, (agency) => {
    const area = getCoordinates(agency);
    return position && area ? getDistanceMiles(position, area) : Infinity;
  }).flatMap(({ name, phone }) => (phone ? { name, phone } : []));
}
