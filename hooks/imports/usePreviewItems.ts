import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";

import { useSession } from "@/context/SessionContext";
import {
  fetchPreviewPage,
  type ImportChange,
  type ImportRow,
  type PreviewPage,
  type PreviewTab,
} from "@/lib/imports/importRequests";

/** The list virtualizes cards, but not the changes inside one. */
const MAX_CHANGES_PER_CARD = 20;

export interface ChangeGroup {
  kind: ImportChange["kind"];
  changes: ImportChange[];
}
export type PreviewItem = ImportRow | ChangeGroup;

function flattenPages({ pages }: InfiniteData<PreviewPage>): PreviewItem[] {
  const changesByKind = groupBy(
    pages.flatMap(({ changes }) => changes),
    "kind",
  );
  const changeGroups = Object.values(changesByKind)
    .flatMap((changes) => chunk(changes, MAX_CHANGES_PER_CARD))
    .flatMap((changes) =>
      changes[0] ? { kind: changes[0].kind, changes } : [],
    );
  return [...changeGroups, ...pages.flatMap(({ rows }) => rows)];
}

export function usePreviewItems(
  importId: string,
  tab: PreviewTab,
): UseInfiniteQueryResult<PreviewItem[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ["imports", importId, "items", tab],
    queryFn: ({ pageParam }) => fetchPreviewPage(api, importId, tab, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ rows, changes, has_more }) =>
      has_more
        ? (rows.at(-1)?.row_number ?? changes.at(-1)?.number)
        : undefined,
    select: flattenPages,
    // A new preview or batch invalidates the items, so they are not cached after unmount.
    gcTime: 0,
  });
}
