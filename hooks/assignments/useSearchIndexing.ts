import { useSession } from "@/context/SessionContext";
import { buildSearchIndex } from "@/lib/assignments/search";

/** Returns a search bar's focus handler, which builds the index while the keyboard opens. */
export function useSearchIndexing(): () => void {
  const { store } = useSession();
  return () => buildSearchIndex(store.getState().assignments.values());
}
