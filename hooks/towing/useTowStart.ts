import { useNavigation } from "expo-router";
import { useRef, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import { locateTow } from "@/lib/addresses/towLocality";
import type {
  Assignment,
  AssignmentConfirmation,
  OperationInput,
} from "@/lib/api/types";
import { attachRunList } from "@/lib/runLists/currentRunList";
import { buildPhoneConfirmation } from "@/lib/towing/confirmAssignment";
import {
  buildTowEventCreation,
  captureTimeAndPosition,
  getHookContext,
  type TimeAndPosition,
} from "@/lib/towing/towEvents";

interface TowStart {
  isBusy: boolean;
  /** The confirmation request failed, and the user must choose how to continue. */
  isAwaitingDecision: boolean;
  /** The user's valid confirmation, if it was by phone. */
  phoneConfirmation: AssignmentConfirmation | null;
  startTow(): Promise<void>;
  /** Saves the tow event under `phoneConfirmation`, or else as unconfirmed. */
  continueWithoutCall(): Promise<void>;
  continueWithPhoneConfirmation(contactName: string): Promise<void>;
  cancelTow(): void;
}

/** Requests a new confirmation, then saves the tow event. */
export function useTowStart(assignment: Assignment): TowStart {
  const { generateId, location } = useAdapters();
  const { store } = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveOperations = useSaveOperations();
  const { state, requestServerConfirmation } =
    useAssignmentConfirmation(assignment);
  const phoneConfirmation =
    state.status === "valid" && state.confirmation.method === "phone"
      ? state.confirmation
      : null;
  const [unconfirmedCapture, setUnconfirmedCapture] =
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

  /**
   * A hold that arrives during the GPS lookup does not cancel the save: the server flags the
   * event.
   */
  async function saveTowEvent(
    capture: Promise<TimeAndPosition>,
    confirmationId: string | null,
    precedingOperations: OperationInput[] = [],
  ): Promise<void> {
    const timeAndPosition = await capture;
    const operation = buildTowEventCreation(generateId(), {
      ...timeAndPosition,
      ...locateTow(assignment, { ...timeAndPosition, location_text: "" }),
      ...getHookContext(store.getState(), assignment),
      assignment_id: assignment.id,
      event_type: "hooked",
      confirmation_id: confirmationId,
    });
    await saveOperations(
      [...precedingOperations, attachRunList(operation, store.getState())],
      "Hook recorded",
    );
  }

  function requestDecision(capture: Promise<TimeAndPosition>): void {
    if (navigation.isFocused()) {
      setUnconfirmedCapture(capture);
    } else {
      showToast({
        message: `Hook not recorded: ${assignment.case_number} couldn’t be confirmed. Open it and try again.`,
        tone: "danger",
      });
    }
  }

  async function startTow(): Promise<void> {
    const capture = captureTimeAndPosition(location);
    const result = await requestServerConfirmation();
    if (result.status === "valid")
      await saveTowEvent(capture, result.confirmation.id);
    if (result.status === "unconfirmed") requestDecision(capture);
  }

  async function continueWithoutCall(): Promise<void> {
    if (!unconfirmedCapture) return;
    await saveTowEvent(unconfirmedCapture, phoneConfirmation?.id ?? null);
  }

  /** The call preceded the tow, so time and position are captured again. */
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
    isAwaitingDecision: unconfirmedCapture !== null,
    phoneConfirmation,
    startTow: () => runExclusively(startTow),
    continueWithoutCall: () => runExclusively(continueWithoutCall),
    continueWithPhoneConfirmation: (contactName) =>
      runExclusively(() => continueWithPhoneConfirmation(contactName)),
    cancelTow: () => setUnconfirmedCapture(null),
  };
}
