import type { ReactNode } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useMapLink } from "@/hooks/useMapLink";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { StorageLot } from "@/lib/api/types";

export function LotContactRow({
  lot: { name, address, phone, hours },
}: {
  lot: StorageLot;
}): ReactNode {
  const openMap = useMapLink();
  const callNumber = usePhoneCall();
  return (
    <Row gap={SPACING.tiny}>
      <Column gap={1} fill>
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
