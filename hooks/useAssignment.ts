import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Assignment } from "@/lib/api/types";
import { fetchAssignment } from "@/lib/assignments/updates";

type AssignmentLookup =
  | { status: "found"; assignment: Assignment }
  | { status: "loading" }
  | { status: "not_found" }
  | { status: "failed"; error: unknown; retry(): void };

/** Looks up an assignment in the local store, then in the server's archive. */
export function useAssignment(assignmentId: string): AssignmentLookup {
  const { api } = useSession();
  const storedAssignment = useOfflineState((state) =>
    state.assignments.get(assignmentId),
  );
  const query = useQuery({
    // The key changes when the assignment is removed locally, so that a response cached
    // before a reassignment is not reused.
    queryKey: [
      "assignment",
      assignmentId,
      { isStored: Boolean(storedAssignment) },
    ],
    queryFn: () => fetchAssignment(api, assignmentId),
    enabled: !storedAssignment,
    gcTime: 0,
  });

  if (storedAssignment)
    return { status: "found", assignment: storedAssignment };
  if (query.isPending) return { status: "loading" };
  if (query.isSuccess) return { status: "found", assignment: query.data };
  if (getRequestFailure(query.error).code === "not_found")
    return { status: "not_found" };
  return {
    status: "failed",
    error: query.error,
    retry: () => void query.refetch(),
  };
}
