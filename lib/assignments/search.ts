/** Substring search, by the same rules as the server's archive search. */
import Fuse from "fuse.js";

import type { Assignment } from "@/lib/api/types";
import { getDebtorSurname } from "@/lib/assignments/labels";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

/** Whitespace, hyphens and dashes, apostrophes, and the accents that NFKD splits off. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s\-\u2010-\u2015'\u2019]/g;
const WORD_BOUNDARIES = /[\s,]+/g;
/** Cannot be typed, so no match spans two identifiers or two words. */
const TERM_SEPARATOR = "\0";

export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTERS, "");
}

function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(WORD_BOUNDARIES, TERM_SEPARATOR));
}

const getSearchEntry = memoizeByRecord((assignment: Assignment) => {
  const { case_number, vin, plate, serial_number, debtor_name } = assignment;
  return {
    identifiers: normalizeSearchText(
      [case_number, vin, plate, serial_number].join(TERM_SEPARATOR),
    ),
    name: normalizeWords(debtor_name),
  };
});

/** Matches if one identifier contains `search`, or `debtor_name` contains all of its words. */
export function searchAssignments(
  assignments: Assignment[],
  search: string,
): Assignment[] {
  const normalizedSearch = normalizeSearchText(search);
  if (!normalizedSearch) return assignments;
  const words = normalizeWords(search).split(TERM_SEPARATOR).filter(Boolean);

  return assignments.filter((assignment) => {
    const { identifiers, name } = getSearchEntry(assignment);
    return (
      identifiers.includes(normalizedSearch) ||
      (words.length > 0 && words.every((word) => name.includes(word)))
    );
  });
}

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
