import { StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";

/** Gives a virtualized list the width and padding of `ScrollContent`. */
export const listStyles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
  },
  content: { padding: SPACING.screen },
});
