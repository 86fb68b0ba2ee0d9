/** Substring search, by the same rules as the server's archive search. */
import type { Assignment } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

/** Whitespace, hyphens and dashes, apostrophes, and the accents that NFKD splits off. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s\-\u2010-\u2015'\u2019]/g;
const WORD_BOUNDARIES = /[\s,]+/g;
/** No keyboard produces it, so no match spans two identifiers or two words. */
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
    assignment,
    identifiers: normalizeSearchText(
      [case_number, vin, plate, serial_number].join(TERM_SEPARATOR),
    ),
    name: normalizeWords(debtor_name),
  };
});

/** Cached per array too, so that a keystroke reads no record. */
const getSearchEntries = memoizeByRecord((assignments: Assignment[]) =>
  assignments.map(getSearchEntry),
);

/** Keeps those with `search` inside one identifier, or all its words inside the debtor's name. */
export function searchAssignments(
  assignments: Assignment[],
  search: string,
): Assignment[] {
  const wholeText = normalizeSearchText(search);
  if (!wholeText) return assignments;
  const words = normalizeWords(search).split(TERM_SEPARATOR).filter(Boolean);
  const [firstWord = wholeText, ...otherWords] = words;

  return getSearchEntries(assignments)
    .filter(
      ({ identifiers, name }) =>
        identifiers.includes(wholeText) ||
        (name.includes(firstWord) &&
          otherWords.every((word) => name.includes(word))),
    )
    .map(({ assignment }) => assignment);
}
