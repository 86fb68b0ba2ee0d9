import { LOCATION_UPDATE_TIMEOUT_MS } from "@/constants/shifts";
import type { ShiftAdapters, ShiftLimitation } from "@/lib/shifts/types";

/** Starts the location updates, and finds what would keep a hold from the agent. */
export class BackgroundMonitor {
  /** The time of the last update or of the start. Null while updates are not running. */
  private lastUpdateAtMs: number | null = null;

  constructor(
    private readonly adapters: ShiftAdapters,
    private readonly signal: AbortSignal,
  ) {}

  get areUpdatesRunning(): boolean {
    return this.lastUpdateAtMs !== null;
  }

  recordUpdate(): void {
    this.lastUpdateAtMs = Date.now();
  }

  /** With `shouldStart`, it first starts the updates if they can run. Never rejects. */
  async findLimitation(shouldStart: boolean): Promise<ShiftLimitation | null> {
    const { locationTask, notifications } = this.adapters;
    try {
      const locationLimitation = await locationTask.findLimitation();
      if (locationLimitation) {
        this.lastUpdateAtMs = null;
        return locationLimitation;
      }
      if (shouldStart && !this.signal.aborted) {
        await locationTask.startUpdates();
        this.lastUpdateAtMs ??= Date.now();
      }
      if (!(await notifications.canSoundAlarm())) return "notifications_off";
    } catch (error) {
      console.warn("Cannot start or check the location updates", error);
      this.lastUpdateAtMs = null;
    }
    const updateAgeMs = Date.now() - (this.lastUpdateAtMs ?? -Infinity);
    return updateAgeMs < LOCATION_UPDATE_TIMEOUT_MS
      ? null
      : "no_location_updates";
  }
}
