import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { DispositionCard } from "@/components/property/DispositionCard";
import { OUTCOME_APPEARANCE } from "@/components/property/propertyAppearance";
import { PropertyItemRow } from "@/components/property/PropertyItemRow";
import { RejectedItemsBanner } from "@/components/syncQueue/RejectedItemsBanner";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { getUserName } from "@/lib/accounts/users";
import { getPropertyInventoryDownload } from "@/lib/assignments/documents";
import { formatTimePhrase } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/text";
import type { PropertyOutcome } from "@/lib/lots/dispositionForm";
import { describeHeldItems, describeRetention } from "@/lib/lots/entryLabels";
import { listReportedProperty } from "@/lib/lots/inventoryForm";
import { getLotEntry } from "@/lib/lots/lotEntries";
import { canRecordLotWork } from "@/lib/rules/lotState";

const MENU_OUTCOMES: PropertyOutcome[] = [
  "handed_to_police",
  "disposed",
  "voided",
];

function NoItemsState({ assignment }: AssignmentProps): ReactNode {
  const users = useOfflineState((state) => state.users);
  const inventory = assignment.property_inventories.at(-1);
  if (inventory && getLotEntry(assignment).isInventoryTaken)
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing found"
        message={`${getUserName(users, inventory.created_by)} searched the vehicle ${formatTimePhrase(inventory.taken_at)}.`}
      />
    );
  const reportedCount = listReportedProperty(assignment).length;
  return (
    <EmptyState
      icon="cube"
      title="Inventory not taken"
      message={
        reportedCount > 0
          ? `It starts from the ${formatCount(reportedCount, "item")} on the condition report.`
          : "List what is in the vehicle, or record that nothing was found."
      }
    />
  );
}

export function PropertyScreen({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
  const refresh = useSyncRefresh();
  const shareDocument = useShareDocument();
  const serverNowMs = useServerTimeMs();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, property_items, property_dispositions } = assignment;
  const { heldItems, isInventoryTaken } = getLotEntry(assignment);
  const hasList = isInventoryTaken || property_items.length > 0;
  const canEndItems = user.role === "manager" && heldItems.length > 0;

  function openDispositionForm(outcome: PropertyOutcome): void {
    router.push(`/assignments/${id}/property-disposition?outcome=${outcome}`);
  }

  const inventoryButton = canRecordLotWork(user, assignment) && (
    <Button
      label={isInventoryTaken ? "Add or edit items" : "Take inventory"}
      icon={isInventoryTaken ? "create" : "cube"}
      variant={hasList ? "secondary" : "primary"}
      fill={!canEndItems}
      onPress={() => router.push(`/assignments/${id}/inventory`)}
    />
  );
  const dispositionButtons = (
    <>
      <Button
        label="More"
        icon="ellipsis-horizontal"
        variant="secondary"
        onPress={() => setIsMenuOpen(true)}
      />
      <Button
        label="Return property"
        fill
        onPress={() => openDispositionForm("returned")}
      />
    </>
  );

  return (
    <Screen
      title="Property"
      headerAction={
        hasList && (
          <IconButton
            icon="share-outline"
            accessibilityLabel="Share the list with the debtor"
            onPress={() =>
              shareDocument(getPropertyInventoryDownload(assignment))
            }
          />
        )
      }
      footer={canEndItems ? dispositionButtons : inventoryButton}
    >
      <ScrollContent refresh={refresh}>
        <RejectedItemsBanner assignment={assignment} />
        <LotHeading assignment={assignment} />
        {property_items.length === 0 && (
          <NoItemsState assignment={assignment} />
        )}
        {heldItems.length > 0 && (
          <ListCard title={describeHeldItems(heldItems)}>
            {heldItems.map((item) => (
              <PropertyItemRow
                key={item.id}
                assignment={assignment}
                item={item}
                detail={describeRetention(assignment, item, serverNowMs)}
              />
            ))}
          </ListCard>
        )}
        {canEndItems && inventoryButton}
        {property_dispositions.map((disposition) => (
          <DispositionCard
            key={disposition.id}
            assignment={assignment}
            disposition={disposition}
          />
        ))}
      </ScrollContent>
      {isMenuOpen && (
        <ActionSheet
          title="Personal property"
          actions={MENU_OUTCOMES.map((outcome) => {
            const { icon, actionLabel, description } =
              OUTCOME_APPEARANCE[outcome];
            return {
              icon,
              label: actionLabel,
              description,
              onPress: () => openDispositionForm(outcome),
            };
          })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
