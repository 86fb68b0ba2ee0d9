import { useAdapters } from "@/context/AdaptersContext";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useSaveOperations } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import type { RunList } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";
import type { NearbyAssignment } from "@/lib/nearby/nearbyAssignments";
import {
  buildRunListCreation,
  buildRunListUpdate,
  getDefaultRunListName,
} from "@/lib/runLists/runListOperations";
import { getLocalDate } from "@/lib/runLists/shifts";
import { listStopAddresses } from "@/lib/runLists/stopAddresses";

/** Returns `addStops`, which offers Undo. Without `runList` it creates today's list. */
export function useNearestStopAddition(
  runList: RunList | undefined,
): (items: NearbyAssignment[]) => Promise<void> {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  const updateRunList = useRunListUpdate();
  const showToast = useToast();

  return async function addStops(items) {
    const date = getLocalDate(Date.now());
    const { id, name } = runList ?? {
      id: generateId(),
      name: getDefaultRunListName(date),
    };
    const assignmentIds = items.map(({ assignment }) => assignment.id);
    const stop_addresses = listStopAddresses(
      items.map(({ assignment, destination }) => ({
        assignmentId: assignment.id,
        addressId: destination?.address?.id ?? null,
      })),
    );
    const operation = runList
      ? buildRunListUpdate(id, {
          added_assignment_ids: assignmentIds,
          stop_addresses,
        })
      : buildRunListCreation(
          id,
          { name, date, assignmentIds, stop_addresses },
          Date.now(),
        );
    if (!(await saveOperations([operation]))) return;
    showToast({
      message: `${formatCount(items.length, "stop")} added to ${name}`,
      action: {
        label: "Undo",
        onPress: () =>
          void updateRunList(id, { removed_assignment_ids: assignmentIds }),
      },
    });
  };
}
