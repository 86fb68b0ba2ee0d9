import isEqual from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DraftStore, OfflineState } from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

export const PHOTO_IMPORTS_DRAFT_KEY = "photo_imports";

/**
 * The forms whose drafts, under `<form name>:<id>`, count as unsent work. A damage item's
 * draft is part of its report's.
 */
const FORM_NAMES = [
  "assignment",
  "attempt",
  "incident",
  "check_in",
  "handover",
  "inventory",
  "move",
  "new_report",
  "notes",
  "police_notification",
  "property_disposition",
  "recovery",
  "release_authorization",
  "report",
  "signature",
  "transfer",
  "surrender_form",
] as const;

export type FormName = (typeof FORM_NAMES)[number];

type DraftSummary = Pick<OfflineState, "formDraftKeys" | "unstoredPhotoCount">;

export function findFormName(draftKey: string): FormName | undefined {
  return FORM_NAMES.find((name) => draftKey.startsWith(`${name}:`));
}

function summarizeDrafts(drafts: Map<string, unknown>): DraftSummary {
  const photoImports = drafts.get(PHOTO_IMPORTS_DRAFT_KEY);
  return {
    formDraftKeys: [...drafts.keys()].filter(findFormName),
    unstoredPhotoCount: Array.isArray(photoImports) ? photoImports.length : 0,
  };
}

/** Drafts are held in memory, so that a form reads its own while it first renders. */
export async function loadDraftStore(
  storage: UserStorage,
): Promise<DraftStore & { summaryStore: StoreApi<DraftSummary> }> {
  const entries = await storage.loadEntries("drafts");
  const drafts = new Map(entries.map(({ id, value }) => [id, value]));
  const summaryStore = createStore(() => summarizeDrafts(drafts));

  function updateSummary(): void {
    const summary = summarizeDrafts(drafts);
    if (!isEqual(summary, summaryStore.getState()))
      summaryStore.setState(summary);
  }

  return {
    summaryStore,
    // Only the form that owns a key writes it, so that form knows the type.
    getDraft: <Values>(key: string) => drafts.get(key) as Values | undefined,
    saveDraft: (key, values) => {
      drafts.set(key, values);
      updateSummary();
      return storage.saveEntries("drafts", [[key, values]]);
    },
    deleteDraft: (key) => {
      drafts.delete(key);
      updateSummary();
      return storage.removeEntries("drafts", [key]);
    },
  };
}
