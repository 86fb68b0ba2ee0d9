import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ReviewSection } from "@/components/restores/ReviewSection";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSaveOperations, useSubmitOperations } from "@/hooks/useSave";
import { getUserName } from "@/lib/accounts/users";
import type { Assignment } from "@/lib/api/types";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import {
  buildLostReassignment,
  buildRecreation,
  type AssignmentPair,
  type RestoreReview,
} from "@/lib/dispatch/restoreReview";
import { formatCount, joinDetails } from "@/lib/format/text";

function describeKnownStatus({ status }: Assignment): string {
  return `Was ${STATUS_LABELS[status].toLowerCase()}`;
}

function MissingSection({
  assignments,
}: {
  assignments: Assignment[];
}): ReactNode {
  const user = useCurrentUser();
  const users = useOfflineState((state) => state.users);
  const saveOperations = useSaveOperations();

  function recreateAssignments(selected: Assignment[]): void {
    void saveOperations(
      selected.flatMap((known) => buildRecreation(known, { user, users })),
      `Adding back ${formatCount(selected.length, "order")}`,
    );
  }

  return (
    <ReviewSection
      title={formatCount(assignments.length, "missing order")}
      advice="This phone has their details. Add them back rather than importing them again, so that your agents’ work on them returns too. Stopped orders come back on hold."
      items={assignments}
      renderRow={(known) => (
        <ListRow
          key={known.id}
          title={known.case_number}
          subtitle={joinDetails(
            describeAsset(known),
            known.client_name,
            describeKnownStatus(known),
          )}
          trailing={
            <Button
              label="Add back"
              accessibilityLabel={`Add back ${known.case_number}`}
              variant="secondary"
              size="small"
              onPress={() => recreateAssignments([known])}
            />
          }
        />
      )}
      action={
        assignments.length > 1 && (
          <Button
            label="Add all back"
            variant="secondary"
            onPress={() => recreateAssignments(assignments)}
          />
        )
      }
    />
  );
}

export function AssignmentSections({
  review,
}: {
  review: RestoreReview;
}): ReactNode {
  const { reinstatedHolds, lostRecoveries, lostReassignments } = review;
  const router = useRouter();
  const users = useOfflineState((state) => state.users);
  const submitOperations = useSubmitOperations();

  function describeAgent({ agent_id }: Assignment): string {
    return agent_id ? `with ${getUserName(users, agent_id)}` : "unassigned";
  }

  function renderPair(
    { current }: AssignmentPair,
    detail: string,
    leading: ReactNode,
  ): ReactNode {
    return (
      <ListRow
        key={current.id}
        title={current.case_number}
        subtitle={joinDetails(describeAsset(current), detail)}
        leading={leading}
        onPress={() => router.navigate(`/assignments/${current.id}`)}
      />
    );
  }

  return (
    <>
      <MissingSection assignments={review.missingAssignments} />
      <ReviewSection
        title={formatCount(lostReassignments.length, "lost reassignment")}
        advice="The newer agent’s work waits on their phone until the order is theirs again."
        items={lostReassignments}
        renderRow={(pair) =>
          renderPair(
            pair,
            `Was ${describeAgent(pair.known)}, now ${describeAgent(pair.current)}`,
            <IconTile icon="swap-horizontal" tone="info" />,
          )
        }
        action={
          <Button
            label="Reassign as before"
            variant="secondary"
            onPress={() =>
              submitOperations(
                lostReassignments.map(buildLostReassignment),
                (count) => `${formatCount(count, "order")} reassigned`,
              )
            }
          />
        }
      />
      <ReviewSection
        title={formatCount(
          lostRecoveries.length,
          "missing recovery",
          "missing recoveries",
        )}
        advice="Each returns when its agent signs in. If that phone is gone, hold or close the order."
        items={lostRecoveries}
        renderRow={(pair) =>
          renderPair(
            pair,
            `Recovered by ${getUserName(users, pair.known.recovery?.created_by ?? "")}`,
            <IconTile icon="checkmark-circle" tone="warning" />,
          )
        }
      />
      <ReviewSection
        title={`${formatCount(reinstatedHolds.length, "order")} on hold again`}
        advice="Close the ones that were closed. Release any that the client has cleared since."
        items={reinstatedHolds}
        renderRow={(pair) =>
          renderPair(
            pair,
            describeKnownStatus(pair.known),
            <IconTile icon="hand-left" tone="danger" />,
          )
        }
      />
    </>
  );
}
