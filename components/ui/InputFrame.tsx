import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

/** Cards and sheets provide `true`, which gives their inputs a contrasting background. */
export const IsOnSurfaceContext = createContext(false);

export interface InputFrameProps {
  icon?: IconName;
  /** An `IconButton` or a `Pill`. */
  trailing?: ReactNode;
  hasError?: boolean;
  isFocused?: boolean;
}

/** The filled box around a text input or a picker's value. */
export function InputFrame({
  icon,
  trailing,
  hasError,
  isFocused,
  children,
}: PropsWithChildren<InputFrameProps>): ReactNode {
  const styles = useStyles();
  const isOnSurface = useContext(IsOnSurfaceContext);
  return (
    <Row
      gap={10}
      style={[
        styles.frame,
        isOnSurface && styles.inset,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={19} />}
      {children}
      {trailing ? (
        <Row gap={0} style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.inset },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  trailing: { marginRight: -SPACING.tiny },
}));
