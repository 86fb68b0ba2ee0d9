import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import {
  describeManagerNextStep,
  findRejectedRecoveryAuthorId,
} from "@/lib/syncQueue/nextSteps";

/** Tells a manager how a recovery that waits on someone else's phone gets recorded. */
export function RejectedRecoveryBanner({
  assignment,
}: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const callNumber = usePhoneCall();
  const authorId = findRejectedRecoveryAuthorId(assignment);
  const author = useOfflineState(
    ({ users }) => authorId && users.get(authorId),
  );
  if (!author || author.id === user.id) return null;
  return (
    <Banner
      tone="warning"
      title="The recovery isn’t recorded"
      message={describeManagerNextStep(assignment, author)}
    >
      <Button
        label={`Call ${author.display_name}`}
        accessibilityLabel={`Call ${author.display_name} about the recovery`}
        icon="call"
        variant="surface"
        size="small"
        onPress={() => callNumber(author.phone)}
      />
    </Banner>
  );
}
