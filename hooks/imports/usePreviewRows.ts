import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import type { Schemas } from "@/lib/api/types";
import {
  fetchPreviewRows,
  type ImportRow,
  type RowOutcome,
} from "@/lib/imports/importRequests";

function flattenPages({
  pages,
}: InfiniteData<Schemas["ImportRowsResponse"]>): ImportRow[] {
  return pages.flatMap(({ rows }) => rows);
}

export function usePreviewRows(
  importId: string,
  outcome: RowOutcome,
): UseInfiniteQueryResult<ImportRow[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ["imports", importId, "rows", outcome],
    queryFn: ({ pageParam }) =>
      fetchPreviewRows(api, importId, { outcome, after_row_number: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ rows, has_more }) =>
      has_more ? rows.at(-1)?.row_number : undefined,
    select: flattenPages,
    // A new preview or batch invalidates the rows, so they are not cached after unmount.
    gcTime: 0,
  });
}
