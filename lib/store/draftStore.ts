import type { DraftStore } from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

/** Drafts are held in memory, so that a form reads its own while it first renders. */
export async function loadDraftStore(
  storage: UserStorage,
): Promise<DraftStore> {
  const entries = await storage.loadEntries("drafts");
  const drafts = new Map(entries.map(({ id, value }) => [id, value]));
  return {
    // Only the form that owns a key writes it, so that form knows the type.
    getDraft: <Values>(key: string) => drafts.get(key) as Values | undefined,
    saveDraft: (key, values) => {
      drafts.set(key, values);
      return storage.saveEntries("drafts", [[key, values]]);
    },
    deleteDraft: (key) => {
      drafts.delete(key);
      return storage.removeEntries("drafts", [key]);
    },
  };
}
