import { createContext } from "react";
import type { View } from "react-native";

export type ScrollToView = (view: Pick<View, "measureLayout">) => void;

/** Scrolls the surrounding screen or sheet to a view. Null where nothing scrolls. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);
