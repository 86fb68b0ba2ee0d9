import type { StoreApi } from "zustand";

import type { Adapters, LocationService } from "@/lib/device/adapters";
import type { LocationLimitation } from "@/lib/device/backgroundAdapters";

export type ShiftAdapters = Pick<
  Adapters,
  | "generateId"
  | "locationTask"
  | "notifications"
  | "storage"
  | "subscribeToAppState"
> & { location: Pick<LocationService, "getPosition" | "getRecentPosition"> };

/** The latest shift on this phone. It is `ending` until the server knows of its end. */
export interface StoredShift {
  id: string;
  user_id: string;
  started_at_ms: number;
  status: "active" | "ending" | "ended";
}

/** Why a hold would not reach the agent in another app. */
export type ShiftLimitation =
  LocationLimitation | "notifications_off" | "no_location_updates";

export interface ActiveShift {
  /** `limitation` is unknown until the phone's settings have been read. */
  isChecking: boolean;
  limitation: ShiftLimitation | null;
  /** Whether the session is about to reach its idle timeout. */
  isExpiring: boolean;
}

export interface ShiftState {
  isForeground: boolean;
  activeShift: ActiveShift | null;
  /** Whether the signed-in user has started a shift on this phone before. */
  hasPreviousShift: boolean;
  /** Whether the last shift ended without the user's request. */
  wasInterrupted: boolean;
}

export interface ShiftManager {
  store: StoreApi<ShiftState>;
  /** Asks for permissions, and resolves once the limitation is known. Works offline. */
  startShift(): Promise<void>;
  endShift(): Promise<void>;
  /** Reads the phone's settings and the idle timeout now instead of in the next cycle. */
  refreshShift(): void;
  /** Returns true for an agent who is off shift, at most once in 12 hours. */
  consumeShiftOffer(): boolean;
  /** Ends the notification of records that the store may still list, as on a full disk. */
  muteRecords(recordIds: string[]): void;
  /** Stops timers and subscriptions, and changes nothing that is stored. */
  dispose(): void;
}
