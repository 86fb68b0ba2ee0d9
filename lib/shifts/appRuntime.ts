import type { SyncAdapters } from "@/lib/device/adapters";
import { createSessionManager } from "@/lib/session/sessionManager";
import type { SessionManager } from "@/lib/session/types";
import { createShiftManager } from "@/lib/shifts/shiftManager";
import type { ShiftAdapters, ShiftManager } from "@/lib/shifts/types";

/** The part of the app that outlives its React tree, and runs without one. */
export interface AppRuntime {
  sessionManager: SessionManager;
  shiftManager: ShiftManager;
}

export function createAppRuntime(
  adapters: SyncAdapters & ShiftAdapters,
): AppRuntime {
  const sessionManager = createSessionManager(adapters);
  return {
    sessionManager,
    shiftManager: createShiftManager(adapters, sessionManager),
  };
}
