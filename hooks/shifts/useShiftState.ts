import { useStore } from "zustand";

import { useRuntime } from "@/context/RuntimeContext";
import type { ShiftState } from "@/lib/shifts/types";

export function useShiftState<Value>(
  selector: (state: ShiftState) => Value,
): Value {
  return useStore(useRuntime().shiftManager.store, selector);
}
