import { useNavigation } from "expo-router";
import { DrawerActions } from "expo-router/react-navigation";
import { memo, useContext, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { MaxFontScaleContext, Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { IsDrawerPermanentContext } from "@/context/DrawerContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useGoBack } from "@/hooks/useGoBack";

const MAX_HEADER_FONT_SCALE = 1.3;

export interface HeaderProps {
  title: string;
  /** `menu` for the drawer's destinations, `close` for forms, otherwise `back`. */
  navigationButton?: "menu" | "back" | "close";
  /** Replaces the sync badge. */
  badge?: ReactNode;
  /** An `IconButton` after the badge. */
  headerAction?: ReactNode;
}

function MenuButton(): ReactNode {
  const navigation = useNavigation();
  return useContext(IsDrawerPermanentContext) ? null : (
    <IconButton
      icon="menu"
      variant="secondary"
      accessibilityLabel="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

const NavigationButton = memo(function NavigationButton({
  kind,
}: {
  kind: HeaderProps["navigationButton"];
}): ReactNode {
  const goBack = useGoBack();

  if (kind === "close") {
    return (
      <IconButton
        icon="close"
        variant="secondary"
        accessibilityLabel="Close"
        onPress={goBack}
      />
    );
  }
  if (kind === "menu") return <MenuButton />;
  return (
    <IconButton
      icon="chevron-back"
      variant="secondary"
      accessibilityLabel="Go back"
      onPress={goBack}
    />
  );
});

export const Header = memo(function Header({
  title,
  navigationButton,
  badge,
  headerAction,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={SPACING.tiny}
      style={[
        styles.header,
        {
          paddingTop: insets.top + 6,
          paddingLeft: insets.left + SPACING.gap,
          paddingRight: insets.right + SPACING.gap,
        },
      ]}
    >
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <NavigationButton kind={navigationButton} />
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <Row gap={0} style={styles.accessory}>
          {badge}
          {headerAction}
        </Row>
      </MaxFontScaleContext>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginLeft: SPACING.tiny, fontSize: 18 },
  accessory: { minHeight: SIZES.touchTarget },
}));
