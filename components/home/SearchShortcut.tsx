import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { InputFrame } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { SPACING } from "@/constants/theme";
import { useSearchPlaceholder } from "@/hooks/assignments/useSearchPlaceholder";

/** A button styled as a search bar, which opens Assignments with the search input focused. */
export function SearchShortcut(): ReactNode {
  const router = useRouter();
  const placeholder = useSearchPlaceholder();
  return (
    <InputFrame
      trailing={
        <VinScanButton
          onScan={(search) =>
            router.navigate({ pathname: "/assignments", params: { search } })
          }
        />
      }
    >
      <Touchable
        accessibilityLabel="Search by plate, VIN, case, name or address"
        onPress={() => router.navigate("/assignments?focusSearch=1")}
        style={styles.button}
      >
        <Icon name="search" size={19} />
        <Text color="secondaryText" numberOfLines={1}>
          {placeholder}
        </Text>
      </Touchable>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: 10,
    paddingVertical: SPACING.gap,
  },
});
