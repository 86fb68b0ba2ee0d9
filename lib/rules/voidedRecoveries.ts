import type { Assignment, TowEvent, VoidedRecovery } from "@/lib/api/types";
import { getTowId } from "@/lib/rules/custody";

type WithVoids = Pick<Assignment, "voided_recoveries">;

/** Whether the photo, report or signature with `recordId` belongs to a voided recovery. */
export function isVoidedEvidence(
  { voided_recoveries }: WithVoids,
  recordId: string,
): boolean {
  return voided_recoveries.some(({ evidence_ids }) =>
    evidence_ids.includes(recordId),
  );
}

/** The latest voided recovery of the tow that `towEvent` began or ended. */
export function findVoidedRecovery(
  { voided_recoveries }: WithVoids,
  towEvent: TowEvent,
): VoidedRecovery | undefined {
  return voided_recoveries.findLast(
    (recovery) => getTowId(recovery) === getTowId(towEvent),
  );
}
