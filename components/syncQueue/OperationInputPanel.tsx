import type { ReactNode } from "react";

import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { RADII } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { OperationInput } from "@/lib/api/types";
import { describeOperationInput } from "@/lib/syncQueue/operationLabels";

/** A rejected operation's input, selectable so that it can be copied. */
export function OperationInputPanel({
  operation,
}: {
  operation: OperationInput;
}): ReactNode {
  const styles = useStyles();
  const users = useOfflineState((state) => state.users);
  const lines = describeOperationInput(operation, users);
  if (lines.length === 0) return null;
  return (
    <Column gap={2} style={styles.panel}>
      <Text variant="label">What you entered</Text>
      <Text variant="caption" color="text" selectable>
        {lines.join("\n")}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    padding: 10,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
}));
