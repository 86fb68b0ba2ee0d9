import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TowButton } from "@/components/towing/TowButton";
import { Button } from "@/components/ui/Button";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

/** The bottom bar of an Open or Located assignment. */
export function RecoveryButtons({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  return (
    <>
      <Button
        label="Mark Recovered"
        variant={getActiveTowEvent(assignment) ? "primary" : "secondary"}
        fill
        onPress={() => router.push(`/assignments/${assignment.id}/recover`)}
      />
      <TowButton assignment={assignment} />
    </>
  );
}
