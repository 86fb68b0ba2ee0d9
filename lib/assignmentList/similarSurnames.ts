/** The fuzzy fallback. It never reads identifiers: a near miss there is another vehicle. */
import Fuse from "fuse.js";

import type { Assignment } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/assignmentList/search";
import { getDebtorSurname } from "@/lib/assignments/labels";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

const MIN_SURNAME_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 2;
/** Errors per typed letter. Two swapped letters count as two errors. */
const MAX_ERROR_RATIO = 0.4;

function normalizeSurname(name: string): string {
  return normalizeSearchText(getDebtorSurname(name.trim()));
}

const getSurname = memoizeByRecord(({ debtor_name }: Assignment) =>
  normalizeSurname(debtor_name),
);

/** The distinct surnames that `search` may be a misspelling of, closest first. */
export function findSimilarSurnames(
  assignments: Iterable<Assignment>,
  search: string,
): string[] {
  const typedSurname = normalizeSurname(search);
  if (typedSurname.length < MIN_SURNAME_LENGTH || /\d/.test(search)) return [];
  const candidates = [...new Set(Array.from(assignments, getSurname))].filter(
    ({ length }) =>
      Math.abs(length - typedSurname.length) <= MAX_LENGTH_DIFFERENCE,
  );
  return new Fuse(candidates, {
    threshold: MAX_ERROR_RATIO,
    ignoreLocation: true,
  })
    .search(typedSurname)
    .map(({ item }) => item);
}

/** The assignments of each of `surnames`, in the order of `surnames`. */
export function selectBySurnames(
  assignments: Assignment[],
  surnames: string[],
): Assignment[] {
  if (surnames.length === 0) return [];
  const groups = new Map<string, Assignment[]>(
    surnames.map((surname) => [surname, []]),
  );
  for (const assignment of assignments)
    groups.get(getSurname(assignment))?.push(assignment);
  return [...groups.values()].flat();
}
