import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { describeGps, describeLocation } from "@/lib/addresses/locationLabels";
import { formatDateTime } from "@/lib/format/dates";
import { getCurrentReport } from "@/lib/rules/recoveryGate";

export function RecoveryCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const users = useOfflineState((state) => state.users);
  const { recovery } = assignment;
  if (!recovery) return null;
  const reportId = getCurrentReport(assignment)?.id ?? recovery.report_id;
  return (
    <ListCard title="Recovery">
      <DetailRow
        label="Recovered at"
        value={formatDateTime(recovery.recovered_at)}
      />
      <DetailRow
        label="Recovered by"
        value={getUserName(users, recovery.created_by)}
      />
      <DetailRow
        label="Location"
        value={describeLocation(recovery, assignment.assignment_addresses)}
        detail={describeGps(recovery)}
      />
      <DetailRow
        label="Storage destination"
        value={recovery.storage_destination}
      />
      {recovery.tow_reference ? (
        <DetailRow label="Tow reference" value={recovery.tow_reference} />
      ) : null}
      <ListRow
        title="Condition at recovery"
        subtitle={
          reportId === recovery.report_id ? undefined : "Corrected since"
        }
        onPress={() =>
          router.push(
            `/assignments/${assignment.id}/report?reportId=${reportId}`,
          )
        }
      />
    </ListCard>
  );
}
