import union from "lodash/union";

import type { Assignment, RunList } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import {
  normalizeSearchText,
  searchAssignments,
} from "@/lib/assignments/search";
import {
  findSimilarDebtorNames,
  selectByDebtorNames,
} from "@/lib/assignments/similarNames";
import { getCreatedAtMs } from "@/lib/assignments/timestamps";
import { isRecoverable } from "@/lib/rules/statusRules";
import { listAssignmentIds } from "@/lib/runLists/runListOperations";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

const getAssetSearchText = memoizeByRecord((assignment: Assignment) =>
  normalizeSearchText(describeAsset(assignment)),
);

/** The assignments that may be added: Located before Open, then oldest first. */
export function listStopCandidates(
  runList: RunList,
  assignments: Iterable<Assignment>,
): Assignment[] {
  const listedIds = new Set(listAssignmentIds(runList));
  return [...assignments]
    .filter(
      (assignment) =>
        isRecoverable(assignment) && !listedIds.has(assignment.id),
    )
    .sort(
      (first, second) =>
        Number(second.status === "Located") -
          Number(first.status === "Located") ||
        getCreatedAtMs(first) - getCreatedAtMs(second),
    );
}

/** Also matches the asset's year, make and model. */
export function searchStopCandidates(
  candidates: Assignment[],
  search: string,
): { matches: Assignment[]; isFuzzyResult: boolean } {
  const searchText = normalizeSearchText(search);
  const matches = union(
    searchAssignments(candidates, search),
    candidates.filter((candidate) =>
      getAssetSearchText(candidate).includes(searchText),
    ),
  );
  if (matches.length > 0) return { matches, isFuzzyResult: false };
  const similarNames = findSimilarDebtorNames(candidates, search);
  return {
    matches: selectByDebtorNames(candidates, similarNames),
    isFuzzyResult: similarNames.length > 0,
  };
}
