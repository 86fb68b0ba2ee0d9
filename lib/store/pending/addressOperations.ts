/** Operations on an assignment's addresses. Only the server can parse a new text. */
import { MAX_ADDRESSES_PER_ASSIGNMENT } from "@/constants/limits";
import type { Assignment, AssignmentAddress, Schemas } from "@/lib/api/types";
import {
  canRewriteAddress,
  isPrimaryAddress,
  isSameLocation,
} from "@/lib/rules/addresses";
import {
  appendIfAbsent,
  excludeRecord,
  findRecord,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

const UNKNOWN_LOCATION = {
  city: "",
  state: "",
  zip_code: "",
  lat: null,
  lng: null,
  centroid_lat: null,
  centroid_lng: null,
  coordinate_precision: null,
  verification_status: "unverified",
  bad_reason: null,
} as const;

function setCoordinates(
  address: AssignmentAddress,
  { lat = null, lng = null }: Partial<Pick<AssignmentAddress, "lat" | "lng">>,
  precision: "pin" | "given",
): AssignmentAddress {
  if (lat !== null)
    return { ...address, lat, lng, coordinate_precision: precision };
  const centroidPrecision =
    address.city && !address.zip_code ? "city" : "zip_code";
  return {
    ...address,
    lat,
    lng,
    coordinate_precision:
      address.centroid_lat === null ? null : centroidPrecision,
  };
}

/** Another location inherits no coordinates, verification status or attempts. */
function setAddressText(
  address: AssignmentAddress,
  text: string,
  { timestamp }: OperationContext,
): AssignmentAddress {
  if (text === address.address_text) return address;
  return {
    ...address,
    ...(!isSameLocation(address.address_text, text) && {
      ...UNKNOWN_LOCATION,
      replaced_at: timestamp,
    }),
    address_text: text,
  };
}

function replaceAddress(
  assignment: Assignment,
  address: AssignmentAddress,
): Assignment {
  return {
    ...assignment,
    ...(isPrimaryAddress(address) && {
      address: address.address_text,
      lat: address.lat,
      lng: address.lng,
      zip_lat: address.centroid_lat,
      zip_lng: address.centroid_lng,
    }),
    assignment_addresses: assignment.assignment_addresses.map((row) =>
      row.id === address.id ? address : row,
    ),
  };
}

/** Derives the primary address of an unsent assignment, or of one cached without it. */
export function ensurePrimaryAddress(assignment: Assignment): Assignment {
  if (assignment.assignment_addresses.length > 0) return assignment;
  const address: AssignmentAddress = {
    ...UNKNOWN_LOCATION,
    id: assignment.id,
    assignment_id: assignment.id,
    address_type: "home",
    address_text: assignment.address,
    centroid_lat: assignment.zip_lat,
    centroid_lng: assignment.zip_lng,
    notes: "",
    replaced_at: null,
    created_by: assignment.updated_by,
    created_at: assignment.created_at,
  };
  return {
    ...assignment,
    assignment_addresses: [setCoordinates(address, assignment, "given")],
  };
}

/** Applies `address`, `lat` and `lng`. Given coordinates change only if named. */
export function editPrimaryAddress(
  assignment: Assignment,
  changes: Schemas["AssignmentChanges"],
  context: OperationContext,
): Assignment {
  const primary = findRecord(assignment.assignment_addresses, assignment.id);
  if (!primary) return assignment;
  const { address, lat, lng } = { ...assignment, ...changes };
  const hasUnchangedPin =
    primary.coordinate_precision === "pin" &&
    lat === primary.lat &&
    lng === primary.lng;
  const updated = setAddressText(primary, address, context);
  return replaceAddress(
    assignment,
    hasUnchangedPin ? updated : setCoordinates(updated, { lat, lng }, "given"),
  );
}

export function createAddress(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateAddressOperation"],
  { user, timestamp }: OperationContext,
): Assignment {
  const addresses = assignment.assignment_addresses;
  if (addresses.length >= MAX_ADDRESSES_PER_ASSIGNMENT) return assignment;
  const address = {
    ...UNKNOWN_LOCATION,
    notes: "",
    ...payload,
    id: record_id,
    replaced_at: null,
    created_by: user.id,
    created_at: timestamp,
  };
  return {
    ...assignment,
    assignment_addresses: appendIfAbsent(
      addresses,
      setCoordinates(address, payload, "pin"),
    ),
  };
}

export function updateAddress(
  assignment: Assignment,
  { record_id, payload }: Schemas["UpdateAddressOperation"],
  context: OperationContext,
): Assignment {
  const address = findRecord(assignment.assignment_addresses, record_id);
  const { address_text, verification_status, bad_reason = null } = payload;
  if (
    !address ||
    !isSameLocation(address.address_text, payload.base_text) ||
    (address_text && !canRewriteAddress(context.user, address))
  )
    return assignment;
  const updated = {
    ...setAddressText(address, address_text ?? address.address_text, context),
    address_type: payload.address_type ?? address.address_type,
    notes: payload.notes ?? address.notes,
    ...(verification_status && { verification_status, bad_reason }),
  };
  return replaceAddress(
    assignment,
    payload.lat === undefined
      ? updated
      : setCoordinates(updated, payload, "pin"),
  );
}

export function deleteAddress(
  assignment: Assignment,
  addressId: string,
  { user }: OperationContext,
): Assignment {
  const addresses = assignment.assignment_addresses;
  const address = findRecord(addresses, addressId);
  if (!address || !canRewriteAddress(user, address)) return assignment;
  return {
    ...assignment,
    assignment_addresses: excludeRecord(addresses, addressId),
  };
}
