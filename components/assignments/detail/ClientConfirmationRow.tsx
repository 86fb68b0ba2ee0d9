import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { DetailRow } from "@/components/ui/DetailRow";
import { useSession } from "@/context/SessionContext";
import { fetchAssignment } from "@/lib/assignments/updates";
import { formatDateTime } from "@/lib/format/dates";

interface ClientConfirmationRowProps {
  assignmentId: string;
  storedTime: string;
}

/** A file advances this time without a pull, so the server is asked for a newer one. */
export function ClientConfirmationRow({
  assignmentId,
  storedTime,
}: ClientConfirmationRowProps): ReactNode {
  const { api } = useSession();
  const { data: serverTime } = useQuery({
    queryKey: ["clientConfirmations", assignmentId, storedTime],
    queryFn: () => fetchAssignment(api, assignmentId),
    select: (assignment) => assignment.client_confirmed_active_at,
    gcTime: 0,
  });
  return (
    <DetailRow
      label="Active in client’s file"
      value={formatDateTime(serverTime ?? storedTime)}
    />
  );
}
