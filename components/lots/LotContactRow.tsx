import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useMapLink } from "@/hooks/useMapLink";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { StorageLot } from "@/lib/api/types";

export function LotContactRow({
  lot: { name, address, phone, hours },
}: {
  lot: StorageLot;
}): ReactNode {
  const { hasLargeText } = useLayout();
  const openMap = useMapLink();
  const callNumber = usePhoneCall();
  return (
    <Row gap={SPACING.tiny} wrap={hasLargeText}>
      <Column
        gap={1}
        fill={!hasLargeText}
        style={hasLargeText && styles.fullLine}
      >
        <Text variant="title">{name}</Text>
        {address && address !== name ? (
          <Text variant="caption">{address}</Text>
        ) : null}
        {hours ? <Text variant="caption">{hours}</Text> : null}
      </Column>
      {phone ? (
        <IconButton
          icon="call"
          variant="secondary"
          accessibilityLabel={`Call ${name}`}
          onPress={() => callNumber(phone)}
        />
      ) : null}
      {address ? (
        <IconButton
          icon="navigate"
          variant="secondary"
          accessibilityLabel={`Open ${name} in maps`}
          // The lot's coordinates are only those of its ZIP code.
          onPress={() => openMap({ address, lat: null, lng: null })}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ fullLine: { width: "100%" } });
