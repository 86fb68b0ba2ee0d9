import type { OfflineState } from "@/lib/store/types";
import type { ServerView } from "@/test/simulation/ServerReader";

export interface Violation {
  kind:
    | "diverged_record"
    | "wrong_visibility"
    | "lost_change"
    | "duplicated_change"
    | "applied_rejection"
    | "applied_discard"
    | "missing_flag"
    | "unstored_hook"
    | "unrecorded_tow"
    | "unrecorded_storage"
    | "ineffective_void"
    | "unflagged_return"
    | "unflagged_late_tow"
    | "unflagged_departure"
    | "unflagged_disposition"
    | "unenforced_restriction"
    | "inconsistent_tow_request"
    | "wrong_notices"
    | "lost_link_hold"
    | "missing_alert"
    | "inconsistent_history"
    | "lost_photo_file"
    | "orphaned_photo_file"
    | "reactivated_assignment"
    | "revived_authorization"
    | "server_error";
  message: string;
}

/** `overwritten` means that another write or a deletion hides the change. */
export type Effect = "applied" | "conflict_note" | "overwritten";

/** A violation unless `isMet`. */
export interface Expectation extends Violation {
  isMet: boolean;
}

/** One user's phone and server view, taken while nothing changes. */
export interface UserSnapshot {
  server: ServerView;
  runningState: OfflineState;
  restartedState: OfflineState;
  /** The phone's photo files, by path. */
  files: ReadonlyMap<string, { sourceUri: string }>;
}
