import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Row } from "@/components/ui/Flex";
import { IsOnSurfaceContext } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { CARD_SHADOW, RADII, SPACING, type ColorName } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

interface CardProps extends PropsWithChildren {
  title?: string;
  titleColor?: ColorName;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function CardHeader({
  title,
  titleColor,
  accessory,
  style,
}: CardProps): ReactNode {
  return (
    <Row gap={SPACING.small} justify="space-between" wrap style={style}>
      <Text variant="label" color={titleColor} role="heading">
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function Card({
  title,
  titleColor,
  accessory,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.padded, style]}>
      {title ? (
        <CardHeader
          title={title}
          titleColor={titleColor}
          accessory={accessory}
        />
      ) : null}
      <IsOnSurfaceContext value={true}>{children}</IsOnSurfaceContext>
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.surface, styles.padded, style]} {...props} />
  );
}

/** A card of full-width rows, such as `ListRow`, with a divider between them. */
export function ListCard({
  title,
  titleColor,
  accessory,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]}>
      {title ? (
        <CardHeader
          title={title}
          titleColor={titleColor}
          accessory={accessory}
          style={styles.listHeader}
        />
      ) : null}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
  },
  padded: { gap: 10, padding: SPACING.card },
  listHeader: { paddingHorizontal: SPACING.card, paddingTop: SPACING.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
