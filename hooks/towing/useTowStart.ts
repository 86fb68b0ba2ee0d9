import { useRef, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import type { Assignment } from "@/lib/api/types";
import { buildPhoneConfirmation } from "@/lib/confirmations/phoneConfirmation";
import type { OperationInput } from "@/lib/sync/types";
import {
  buildTowEventCreation,
  captureTimeAndPosition,
  type TimeAndPosition,
} from "@/lib/towing/towOperations";
import { getVinMismatch } from "@/lib/vin/verifications";

interface TowStart {
  isBusy: boolean;
  /** The server gave no answer, and the user decides how to go on. */
  isAwaitingDecision: boolean;
  startTow(): Promise<void>;
  continueUnconfirmed(): Promise<void>;
  continueWithPhoneConfirmation(contactName: string): Promise<void>;
  cancelTow(): void;
}

/** The steps behind "On hook": VIN mismatch prompt, confirmation, then the tow event. */
export function useTowStart(assignment: Assignment): TowStart {
  const { generateId, location } = useAdapters();
  const requestConfirmation = useConfirmation();
  const saveOperations = useSaveOperations();
  const { getCurrentState, requestServerConfirmation } =
    useAssignmentConfirmation(assignment);
  const [unconfirmedTap, setUnconfirmedTap] =
    useState<Promise<TimeAndPosition> | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  async function runExclusively(step: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    await step().finally(() => {
      isBusyRef.current = false;
      setIsBusy(false);
    });
  }

  async function acceptVinMismatch(): Promise<boolean> {
    const mismatch = getVinMismatch(assignment);
    if (!mismatch) return true;
    const { observed_vin, expected_vin } = mismatch;
    return requestConfirmation({
      title: "The VIN didn’t match",
      message: `The last check read ${observed_vin}, but the order has ${expected_vin.slice(-observed_vin.length)}. This may be the wrong vehicle.`,
      confirmLabel: "Hook anyway",
      cancelLabel: "Don’t hook",
      isDestructive: true,
    });
  }

  /** A hold that arrives while this waits for GPS stops nothing: the server flags it. */
  async function saveTowEvent(
    tap: Promise<TimeAndPosition>,
    confirmationId: string | null,
    precedingOperations: OperationInput[] = [],
  ): Promise<void> {
    const operation = buildTowEventCreation(generateId(), {
      ...(await tap),
      assignment_id: assignment.id,
      event_type: "hooked",
      confirmation_id: confirmationId,
    });
    await saveOperations([...precedingOperations, operation], "Hook recorded");
  }

  async function startTow(): Promise<void> {
    if (!(await acceptVinMismatch())) return;
    const tap = captureTimeAndPosition(location);
    let state = getCurrentState();
    if (state.status !== "valid") state = await requestServerConfirmation();
    if (state.status === "valid")
      await saveTowEvent(tap, state.confirmation.id);
    if (state.status === "unconfirmed") setUnconfirmedTap(tap);
  }

  async function continueUnconfirmed(): Promise<void> {
    if (!unconfirmedTap) return;
    // A pull may have brought the answer to a request that timed out.
    const state = getCurrentState();
    await saveTowEvent(
      unconfirmedTap,
      state.status === "valid" ? state.confirmation.id : null,
    );
  }

  /** The call came before the hook, so time and position are captured again. */
  function continueWithPhoneConfirmation(contactName: string): Promise<void> {
    const confirmation = buildPhoneConfirmation(
      generateId(),
      assignment.id,
      contactName,
    );
    return saveTowEvent(
      captureTimeAndPosition(location),
      confirmation.record_id,
      [confirmation],
    );
  }

  return {
    isBusy,
    isAwaitingDecision: unconfirmedTap !== null,
    startTow: () => runExclusively(startTow),
    continueUnconfirmed: () => runExclusively(continueUnconfirmed),
    continueWithPhoneConfirmation: (contactName) =>
      runExclusively(() => continueWithPhoneConfirmation(contactName)),
    cancelTow: () => setUnconfirmedTap(null),
  };
}
