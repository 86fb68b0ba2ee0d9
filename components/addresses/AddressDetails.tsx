import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import { isPoBox, isRoutable } from "@/lib/addresses/addresses";
import {
  BAD_REASON_LABELS,
  describeAttempts,
  isNightAttempt,
  PRECISION_LABELS,
  truncateHeading,
  UNLOCATED_LABEL,
  VERIFICATION_STATUS_LABELS,
} from "@/lib/addresses/labels";
import type { AssignmentAddress, Attempt } from "@/lib/api/types";

/** Says why routes or the map leave the address out. */
function AddressNotice({ address }: { address: AssignmentAddress }): ReactNode {
  const isUnsent = useOfflineState(({ queuedOperations }) =>
    queuedOperations.some(
      ({ operation }) =>
        operation.record_id === address.id && operation.op === "create",
    ),
  );
  if (address.bad_reason)
    return (
      <Banner
        tone="danger"
        icon="close-circle"
        title={`Bad address: ${BAD_REASON_LABELS[address.bad_reason].toLowerCase()}`}
        message="Routes and the map leave it out."
      />
    );
  if (isPoBox(address))
    return (
      <Banner
        tone="neutral"
        icon="mail"
        title="PO box"
        message="It’s kept for mail. Routes and the map leave it out."
      />
    );
  if (address.coordinate_precision) return null;
  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title={UNLOCATED_LABEL}
      message={
        isUnsent
          ? "Hookline looks it up once it has synced. Your map app can search for it now."
          : "Hookline can’t tell where this is. It needs a city and state, a ZIP code, or a pin set on site."
      }
    />
  );
}

export function AddressDetails({
  address,
  attempts,
}: {
  address: AssignmentAddress;
  attempts: Attempt[];
}): ReactNode {
  const { address_text, coordinate_precision, notes, verification_status } =
    address;
  return (
    <>
      <AddressNotice address={address} />
      <ListCard>
        {truncateHeading(address_text) !== address_text && (
          <DetailRow label="Address" value={address_text} />
        )}
        {notes ? <DetailRow label="Notes" value={notes} /> : null}
        <DetailRow
          label="By day"
          value={describeAttempts(
            attempts.filter((row) => !isNightAttempt(row)),
          )}
        />
        <DetailRow
          label="At night"
          value={describeAttempts(attempts.filter(isNightAttempt))}
        />
        {verification_status !== "bad" && (
          <DetailRow
            label="Status"
            value={VERIFICATION_STATUS_LABELS[verification_status]}
          />
        )}
        {coordinate_precision && isRoutable(address) && (
          <DetailRow
            label="On the map"
            value={PRECISION_LABELS[coordinate_precision]}
          />
        )}
      </ListCard>
    </>
  );
}
