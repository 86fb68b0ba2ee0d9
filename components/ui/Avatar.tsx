import { memo, type ReactNode } from "react";

import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/ThemeContext";
import { getInitials } from "@/lib/accounts/users";

interface AvatarProps {
  name: string;
  size?: number;
  isMuted?: boolean;
}

export const Avatar = memo(function Avatar({
  name,
  size = 42,
  isMuted = false,
}: AvatarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: isMuted ? colors.inset : colors.primary,
      }}
    >
      <Text
        variant="title"
        color={isMuted ? "secondaryText" : "onPrimary"}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
});
