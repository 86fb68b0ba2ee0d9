import type { OfflineState } from "@/lib/store/types";
import type { ServerView } from "@/test/simulation/ServerReader";

export interface Violation {
  kind:
    | "diverged_record"
    | "wrong_visibility"
    | "lost_change"
    | "duplicated_change"
    | "applied_rejection"
    | "missing_flag"
    | "inconsistent_history"
    | "lost_photo_file"
    | "orphaned_photo_file"
    | "server_error";
  message: string;
}

/** One user's phone and server view, taken while nothing changes. */
export interface UserSnapshot {
  server: ServerView;
  runningState: OfflineState;
  restartedState: OfflineState;
  /** The phone's photo files, by path. */
  files: ReadonlyMap<string, { sourceUri: string }>;
}
