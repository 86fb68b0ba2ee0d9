import type { ReactNode } from "react";

import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

/** One line of secondary detail, such as a time or an address, after its icon. */
export function IconCaption({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} color="secondaryText" />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}
