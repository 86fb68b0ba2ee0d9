/** Timeline entries for release authorizations and handovers. */
import type {
  Assignment,
  Handover,
  ReleaseAuthorization,
} from "@/lib/api/types";
import { joinDetails, quoteText } from "@/lib/format/text";
import {
  ASSET_CHECK_LABELS,
  describeAuthorization,
  describeVehicleRecipient,
  ID_DOCUMENT_LABELS,
} from "@/lib/releases/labels";
import { getRecordMetadata } from "@/lib/timeline/describeEvidence";
import type { RecordDescription } from "@/lib/timeline/types";

/** The lines that a handover adds to the entry of its custody event. */
export function listHandoverDetails(
  handover: Handover,
): RecordDescription["details"] {
  return [
    `To ${describeVehicleRecipient(handover)}`,
    joinDetails(
      ASSET_CHECK_LABELS[handover.asset_check_method],
      `${ID_DOCUMENT_LABELS[handover.id_document_type]} checked`,
    ),
    !handover.confirmed_at && "Not confirmed with the server",
  ];
}

export function getRevocationEntryId(authorizationId: string): string {
  return `${authorizationId}:revocation`;
}

function describeRevocation(
  authorization: ReleaseAuthorization,
): RecordDescription[] {
  const { id, reference, revoked_at, revoked_by, revocation_reason } =
    authorization;
  if (!revoked_at || !revoked_by) return [];
  return [
    {
      id: getRevocationEntryId(id),
      authorId: revoked_by,
      serverTime: revoked_at,
      kind: "custody_event",
      title: "Release authorization revoked",
      details: [`Reference ${reference}`, quoteText(revocation_reason)],
    },
  ];
}

export function describeAuthorizations({
  release_authorizations,
}: Assignment): RecordDescription[] {
  return release_authorizations.flatMap((authorization) => [
    {
      ...getRecordMetadata(authorization),
      kind: "custody_event",
      title: "Release authorized",
      details: [
        `To ${describeVehicleRecipient(authorization)}`,
        describeAuthorization(authorization),
      ],
    },
    ...describeRevocation(authorization),
  ]);
}
