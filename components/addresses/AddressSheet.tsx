import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { AddressDetails } from "@/components/addresses/AddressDetails";
import { AddressFormSheet } from "@/components/addresses/AddressFormSheet";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionList, type SheetAction } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useAddressCommands } from "@/hooks/addresses/useAddressCommands";
import { useLayout } from "@/hooks/useLayout";
import { useMapLink } from "@/hooks/useMapLink";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { isRoutable } from "@/lib/addresses/addresses";
import {
  getAddressDestination,
  getMapDestination,
} from "@/lib/addresses/destination";
import {
  ADDRESS_TYPE_LABELS,
  BAD_REASON_LABELS,
  truncateHeading,
} from "@/lib/addresses/labels";
import type { AssignmentAddress } from "@/lib/api/types";
import { splitAddress } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";
import { canRewriteAddress, isPrimaryAddress } from "@/lib/rules/addresses";
import { canEditNotes } from "@/lib/rules/statusRules";

const BAD_REASON_OPTIONS = createOptions(BAD_REASON_LABELS);

interface AddressSheetProps extends AssignmentProps {
  address: AssignmentAddress;
  onClose(): void;
}

export function AddressSheet({
  assignment,
  address,
  onClose,
}: AddressSheetProps): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
  const { hasLargeText } = useLayout();
  const openMap = useMapLink();
  const { isLocating, saveChanges, setPin, removeAddress } = useAddressCommands(
    address,
    onClose,
  );
  const [step, setStep] = useState<"details" | "form" | "reason">("details");
  const { street, locality } = splitAddress(address.address_text);
  const destination = getAddressDestination(assignment, address);
  const status = address.verification_status;
  const canEdit = canEditNotes(assignment);

  function openAssignmentForm(): void {
    onClose();
    router.push(`/assignments/${assignment.id}/edit`);
  }

  if (step === "form")
    return (
      <AddressFormSheet
        assignment={assignment}
        address={address}
        onClose={onClose}
      />
    );
  if (step === "reason")
    return (
      <OptionSheet
        title="What’s wrong with it?"
        subtitle={truncateHeading(street)}
        options={BAD_REASON_OPTIONS}
        onSelect={(bad_reason) =>
          saveChanges({ verification_status: "bad", bad_reason }, "Marked bad")
        }
        onClose={onClose}
      />
    );

  const actions: (SheetAction | false)[] = [
    status === "unverified" && {
      icon: "checkmark-circle",
      label: "Mark verified",
      onPress: () =>
        saveChanges({ verification_status: "verified" }, "Marked verified"),
    },
    status !== "bad" && {
      icon: "close-circle",
      label: "Mark as a bad address",
      onPress: () => setStep("reason"),
    },
    status !== "unverified" && {
      icon: "arrow-undo",
      label: status === "bad" ? "Use this address again" : "Mark unverified",
      onPress: () =>
        saveChanges({ verification_status: "unverified" }, "Marked unverified"),
    },
    { icon: "create", label: "Edit", onPress: () => setStep("form") },
    user.role === "manager" &&
      isPrimaryAddress(address) && {
        icon: "document-text",
        label: "Change it on the order",
        onPress: openAssignmentForm,
      },
    address.coordinate_precision === "pin" && {
      icon: "pin-outline",
      label: "Remove pin",
      onPress: () => saveChanges({ lat: null, lng: null }, "Pin removed"),
    },
    canRewriteAddress(user, address) && {
      icon: "trash",
      label: "Remove address",
      isDestructive: true,
      onPress: removeAddress,
    },
  ];

  return (
    <Sheet
      title={truncateHeading(street)}
      subtitle={joinDetails(
        ADDRESS_TYPE_LABELS[address.address_type],
        truncateHeading(locality),
      )}
      onClose={onClose}
      footer={
        isRoutable(address) && (
          <>
            {canEdit && (
              <Button
                label="Set pin here"
                variant="secondary"
                fill={hasLargeText}
                isLoading={isLocating}
                onPress={setPin}
              />
            )}
            <Button
              label="Open in maps"
              icon="navigate"
              fill
              onPress={() => openMap(getMapDestination(destination))}
            />
          </>
        )
      }
    >
      <AddressDetails address={address} attempts={destination.attempts} />
      {canEdit && (
        <ActionList actions={actions.filter((action) => action !== false)} />
      )}
    </Sheet>
  );
}
