import { useConfirmation } from "@/hooks/useConfirmation";
import { useMapLink } from "@/hooks/useMapLink";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSaveOperations, useSubmitOperations } from "@/hooks/useSave";
import { getUserName } from "@/lib/accounts/users";
import { getDestination, getMapDestination } from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import {
  buildTowRequestUpdate,
  type TowRequestAction,
} from "@/lib/towing/towRequests";

interface TowRequestActions {
  acceptRequest(): Promise<void>;
  declineRequest(): Promise<void>;
  cancelRequest(): Promise<void>;
}

/** No toast claims a result, since a late action is `ok` without effect. */
export function useTowRequestActions(
  assignment: Assignment,
  request: TowRequest,
): TowRequestActions {
  const saveOperations = useSaveOperations();
  const submitOperations = useSubmitOperations();
  const requestConfirmation = useConfirmation();
  const openMap = useMapLink();
  const driverName = useOfflineState(
    ({ users }) => request.driver_id && getUserName(users, request.driver_id),
  );
  const saveAction = (action: TowRequestAction): Promise<boolean> =>
    saveOperations([buildTowRequestUpdate(request, action)]);

  return {
    async acceptRequest() {
      const destination = getDestination(assignment);
      if ((await saveAction("accept")) && destination)
        openMap(getMapDestination(destination));
    },
    async declineRequest() {
      const isConfirmed = await requestConfirmation({
        title: "Can’t take this tow?",
        message: "The order goes back, and the office picks someone else.",
        confirmLabel: "Decline tow",
        cancelLabel: "Keep it",
      });
      if (isConfirmed) await saveAction("decline");
    },
    async cancelRequest() {
      const isConfirmed = await requestConfirmation({
        title: "Cancel the truck?",
        message: driverName
          ? `${driverName} is told to stop, and the order goes back.`
          : "The office stops looking for a driver.",
        confirmLabel: "Yes, cancel it",
        cancelLabel: "Keep it",
      });
      if (isConfirmed)
        await submitOperations(
          [buildTowRequestUpdate(request, "cancel")],
          () => "Cancellation sent",
        );
    },
  };
}
