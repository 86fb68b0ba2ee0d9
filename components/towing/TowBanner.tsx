import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReleaseSheet } from "@/components/towing/ReleaseSheet";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, TowEvent } from "@/lib/api/types";
import { formatTimePhrase } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { hasLocation } from "@/lib/location/position";
import {
  findCurrentCustodyRecord,
  isVehicleReleased,
  listReleases,
  listUnreleasedRecords,
  type CustodyRecord,
} from "@/lib/rules/custody";
import { findLotPlacement, findLotTowId } from "@/lib/rules/lotState";
import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import { findVoidedRecovery } from "@/lib/rules/voidedRecoveries";
import { describeConfirmation } from "@/lib/towing/confirmationState";

/** Says who has the vehicle and offers its release, whatever the assignment's status. */
export function TowBanner({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const record = findCurrentCustodyRecord(assignment, user.id);
  if (!record) return <ReleasedBanner assignment={assignment} />;
  // From its check-in, a vehicle leaves only by an authorized handover.
  if (findLotPlacement(assignment) || !findLotTowId(assignment)) return null;
  // Others release a recovered vehicle only under a hold.
  if (assignment.status === "Recovered" && record.created_by !== user.id)
    return null;
  return <CustodyBanner assignment={assignment} record={record} />;
}

function describeHook(hook: TowEvent, assignment: Assignment): string {
  if (findVoidedRecovery(assignment, hook)) return "Recovery voided";
  if (hook.is_implied) return "Recovery not accepted";
  const confirmation = assignment.assignment_confirmations.find(
    ({ id }) => id === hook.confirmation_id,
  );
  return joinDetails(
    confirmation ? describeConfirmation(confirmation) : "Order not confirmed",
    !hasLocation(hook) && "No location",
  );
}

function CustodyBanner({
  assignment,
  record,
}: AssignmentProps & { record: CustodyRecord }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Someone else may have recorded the recovery of this tow.
  const latestRecord =
    listUnreleasedRecords(assignment).findLast(
      ({ tow_id }) => tow_id === record.id,
    ) ?? record;
  const otherAuthorName = useOfflineState(({ user, users }) =>
    latestRecord.created_by !== user.id
      ? users.get(latestRecord.created_by)?.display_name
      : undefined,
  );
  const { tone, title, details } =
    "event_type" in latestRecord
      ? ({
          tone: "info",
          title: `On hook ${formatTimePhrase(latestRecord.at)}`,
          details: describeHook(latestRecord, assignment),
        } as const)
      : ({
          tone: "neutral",
          title: `Taken ${formatTimePhrase(latestRecord.recovered_at)}`,
          details: `To ${latestRecord.storage_destination}`,
        } as const);
  return (
    <>
      <ActionBanner
        tone={isFieldWorkAllowed(assignment) ? tone : "danger"}
        icon="link"
        title={title}
        message={joinDetails(otherAuthorName, details)}
        action={{
          label: "Release vehicle",
          variant: "surface",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <ReleaseSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ReleasedBanner({ assignment }: AssignmentProps): ReactNode {
  const release = listReleases(assignment).at(-1);
  if (!release || !isVehicleReleased(assignment)) return null;
  const wasNeverTaken =
    findVoidedRecovery(assignment, release)?.was_vehicle_taken === false;
  const title = wasNeverTaken
    ? "The vehicle wasn’t taken"
    : `Vehicle released ${formatTimePhrase(release.at)}`;
  if (assignment.recovery) {
    return (
      <Banner
        tone="danger"
        icon="unlink"
        title={title}
        message="It’s marked recovered, but it isn’t in the lot."
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="unlink"
      title={title}
      message={
        isRecoverable(assignment)
          ? "Tap On hook again before you mark it recovered."
          : undefined
      }
    />
  );
}
