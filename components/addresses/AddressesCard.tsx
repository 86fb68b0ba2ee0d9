import sortBy from "lodash/sortBy";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AddressFormSheet } from "@/components/addresses/AddressFormSheet";
import { AddressIcon } from "@/components/addresses/AddressIcon";
import { AddressSheet } from "@/components/addresses/AddressSheet";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { MAX_ADDRESSES_PER_ASSIGNMENT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { isRoutable, listAddressAttempts } from "@/lib/addresses/addresses";
import { describeAddress } from "@/lib/addresses/labels";
import { shortenAddress } from "@/lib/addresses/locationLabels";
import { canEditNotes } from "@/lib/rules/statusRules";

const COLLAPSED_ADDRESS_COUNT = 3;

/** Bad addresses and PO boxes are listed last. */
export function AddressesCard({ assignment }: AssignmentProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const addresses = sortBy(
    assignment.assignment_addresses,
    (address) => !isRoutable(address),
  );
  const selectedAddress = addresses.find(({ id }) => id === selectedId);
  // A row that reveals one address would take that address's space.
  const isCollapsed =
    !isExpanded && addresses.length > COLLAPSED_ADDRESS_COUNT + 1;
  const canAdd =
    canEditNotes(assignment) && addresses.length < MAX_ADDRESSES_PER_ASSIGNMENT;

  function startAdding(): void {
    setIsAdding(true);
    setIsExpanded(true);
  }

  return (
    <>
      <ListCard
        title="Addresses"
        accessory={
          canAdd && (
            <View style={styles.addButton}>
              <Button
                label="Add"
                accessibilityLabel="Add an address"
                icon="add"
                variant="plain"
                size="small"
                onPress={startAdding}
              />
            </View>
          )
        }
      >
        {addresses
          .slice(0, isCollapsed ? COLLAPSED_ADDRESS_COUNT : undefined)
          .map((address) => (
            <ListRow
              key={address.id}
              title={shortenAddress(address.address_text)}
              isStruckThrough={address.verification_status === "bad"}
              subtitle={describeAddress(
                address,
                listAddressAttempts(assignment, address),
              )}
              leading={<AddressIcon address={address} />}
              onPress={() => setSelectedId(address.id)}
            />
          ))}
        {isCollapsed && (
          <Button
            label={`Show all ${addresses.length} addresses`}
            variant="plain"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {isAdding && (
        <AddressFormSheet
          assignment={assignment}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedAddress && (
        <AddressSheet
          assignment={assignment}
          address={selectedAddress}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so the header stays one line high.
  addButton: { marginVertical: -SPACING.card, marginRight: -SPACING.gap },
});
