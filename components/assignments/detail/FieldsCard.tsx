import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ClientConfirmationRow } from "@/components/assignments/detail/ClientConfirmationRow";
import { NotesRow } from "@/components/assignments/detail/NotesRow";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { VinVerificationRow } from "@/components/vin/VinVerificationRow";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { ASSIGNMENT_TYPE_LABELS } from "@/lib/assignments/assignmentTypes";
import { ASSET_TYPE_LABELS } from "@/lib/assignments/labels";
import { formatCoordinates } from "@/lib/format/text";
import { getCoordinates } from "@/lib/location/position";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";

/** The header may truncate a longer case number. */
const MAX_HEADER_CASE_NUMBER_LENGTH = 14;

/** The VIN verification row, and the fields that `SummaryCard` omits. */
export function FieldsCard({ assignment }: AssignmentProps): ReactNode {
  const { agent_id, case_number, serial_number, vin, vin_verifications } =
    assignment;
  const isManager = useIsManager();
  const agentName = useOfflineState(({ users }) =>
    agent_id ? getUserName(users, agent_id) : "Unassigned",
  );
  const coordinates = getCoordinates(assignment);

  return (
    <ListCard>
      {(isFieldWorkAllowed(assignment) || vin_verifications.length > 0) && (
        <VinVerificationRow assignment={assignment} />
      )}
      <NotesRow assignment={assignment} />
      {case_number.length > MAX_HEADER_CASE_NUMBER_LENGTH && (
        <DetailRow label="Case number" value={case_number} />
      )}
      <DetailRow
        label="Assignment type"
        value={ASSIGNMENT_TYPE_LABELS[assignment.assignment_type]}
      />
      <DetailRow label="Debtor" value={assignment.debtor_name} />
      <DetailRow label="Client" value={assignment.client_name} />
      {assignment.client_reference !== case_number && (
        <DetailRow
          label="Account number"
          value={assignment.client_reference}
          isIdentifier
        />
      )}
      {assignment.lienholder_name ? (
        <DetailRow label="Lienholder" value={assignment.lienholder_name} />
      ) : null}
      {isManager && <DetailRow label="Agent" value={agentName} />}
      <DetailRow
        label="Asset type"
        value={ASSET_TYPE_LABELS[assignment.asset_type]}
      />
      {vin ? <DetailRow label="VIN" value={vin} isIdentifier /> : null}
      {serial_number ? (
        <DetailRow label="Serial number" value={serial_number} isIdentifier />
      ) : null}
      {coordinates && (
        <DetailRow label="Coordinates" value={formatCoordinates(coordinates)} />
      )}
      {assignment.client_confirmed_active_at ? (
        <ClientConfirmationRow
          assignmentId={assignment.id}
          storedTime={assignment.client_confirmed_active_at}
        />
      ) : null}
    </ListCard>
  );
}
