import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

import type { Handover, ReleaseAuthorization } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import type { ReleaseState } from "@/lib/rules/releaseState";

export const RECIPIENT_TYPE_LABELS: Record<Handover["recipient_type"], string> =
  {
    debtor: "Debtor",
    transporter: "Transporter",
  };

export const ID_DOCUMENT_LABELS: Record<Handover["id_document_type"], string> =
  {
    drivers_license: "Driver’s license",
    state_id: "State ID",
    passport: "Passport",
    other: "Other photo ID",
  };

export const ASSET_CHECK_LABELS: Record<
  Handover["asset_check_method"],
  string
> = {
  vin_scanned: "VIN scanned",
  vin_typed: "VIN typed",
  serial_number: "Serial number typed",
  description: "Compared with its description",
};

const REAUTHORIZATION_MESSAGE =
  "Ask the client again, and record a new authorization.";

export const RELEASE_STATE_TEXTS: Record<
  ReleaseState,
  { title: string; message: string }
> = {
  valid: { title: "Client allows release", message: "You can hand it over." },
  missing: {
    title: "No release authorization",
    message: "Before it can leave, record who the client says may collect it.",
  },
  revoked: { title: "Authorization revoked", message: REAUTHORIZATION_MESSAGE },
  held: {
    title: "Stopped since it was authorized",
    message: REAUTHORIZATION_MESSAGE,
  },
  replaced: {
    title: "Authorization replaced",
    message: "Check the name on the new one.",
  },
  expired: { title: "Authorization expired", message: REAUTHORIZATION_MESSAGE },
  other_epoch: {
    title: "Authorized before the server was restored",
    message: REAUTHORIZATION_MESSAGE,
  },
  not_stored: {
    title: "Not checked in",
    message: "Only a vehicle in a lot can be handed over.",
  },
  handed_over: {
    title: "Already handed over",
    message: "Its history shows who received it.",
  },
};

/** "Reference R-20418 · good through Jan 18" */
export function describeAuthorization({
  reference,
  expires_on,
}: ReleaseAuthorization): string {
  const date = parseISO(expires_on);
  return joinDetails(
    `Reference ${reference}`,
    `good through ${format(date, isThisYear(date) ? "MMM\u00A0d" : "MMM\u00A0d, yyyy")}`,
  );
}

/** "Devon Ashby (debtor)" */
export function describeVehicleRecipient({
  recipient_name,
  recipient_type,
}: Handover | ReleaseAuthorization): string {
  return `${recipient_name} (${RECIPIENT_TYPE_LABELS[recipient_type].toLowerCase()})`;
}
