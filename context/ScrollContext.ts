import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the surrounding screen to a view. Null where nothing scrolls. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);
