import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import {
  useWriteRequest,
  type WriteRequestRunner,
} from "@/hooks/useWriteRequest";

export function useTeamRequest(
  describeError?: (error: unknown) => string,
): WriteRequestRunner {
  return useWriteRequest(useTeamRefresh(), describeError);
}
