/** Substring search, by the same rules as the server's archive search. */
import type { Assignment } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import { listCurrentRecords } from "@/lib/store/pending/childRecords";

/** Whitespace, hyphens and dashes, apostrophes, and the accents that NFKD splits off. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s\-\u2010-\u2015'\u2019]/g;
const WORD_BOUNDARIES = /[\s,]+/g;
/** Cannot be typed, so no match spans two identifiers or two words. */
const TERM_SEPARATOR = "\0";
/** The I that a door label's barcode puts before the 17 characters of a VIN. */
const VIN_PREFIX = /^i(?=[a-z\d]{17}$)/;
/** Fewer digits would also match the middle of unrelated numbers. */
const PHONE_DIGITS = /^\d{7,}$/;

export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTERS, "");
}

function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(WORD_BOUNDARIES, TERM_SEPARATOR));
}

function splitDetails(text: string): string[] {
  return normalizeWords(text.replace(/[.#()+]/g, " "))
    .split(TERM_SEPARATOR)
    .filter(Boolean);
}

/** The texts that match a search by the beginnings of their words. */
function listDetailTexts(assignment: Assignment): string[] {
  return [
    ...assignment.assignment_addresses.map(
      ({ address_text, city }) => `${address_text} ${city}`,
    ),
    ...listCurrentRecords(assignment.assignment_contacts).map(
      ({ name, phone }) => `${name} ${phone}`,
    ),
  ];
}

/** O and 0, and I and 1, look alike on a plate or VIN label. */
function foldHomoglyphs(normalizedText: string): string {
  return normalizedText.replaceAll("o", "0").replaceAll("i", "1");
}

const getSearchEntry = memoizeByRecord((assignment: Assignment) => {
  const { case_number, vin, plate, serial_number, debtor_name } = assignment;
  const identifiers = normalizeSearchText(
    [case_number, vin, plate, serial_number, assignment.client_reference].join(
      TERM_SEPARATOR,
    ),
  );
  return {
    identifiers,
    foldedIdentifiers: foldHomoglyphs(identifiers),
    name: normalizeWords(debtor_name),
    details: ["", ...splitDetails(listDetailTexts(assignment).join(" "))].join(
      TERM_SEPARATOR,
    ),
  };
});

/** Does in advance what the first search of `assignments` would otherwise do. */
export function buildSearchIndex(assignments: Iterable<Assignment>): void {
  for (const assignment of assignments) getSearchEntry(assignment);
}

/**
 * Matches if one identifier contains `search`, or `debtor_name` contains all of its words.
 * Then come identifiers that match only through homoglyphs, and last the details.
 */
export function searchAssignments(
  assignments: Assignment[],
  search: string,
): Assignment[] {
  const identifier = normalizeSearchText(search).replace(VIN_PREFIX, "");
  if (!identifier) return assignments;
  const foldedIdentifier = foldHomoglyphs(identifier);
  const words = normalizeWords(search).split(TERM_SEPARATOR).filter(Boolean);
  const detailPrefixes = splitDetails(search).map(
    (word) => TERM_SEPARATOR + word,
  );
  const digits = splitDetails(search).join("");
  const isPhoneNumber = PHONE_DIGITS.test(digits);

  const exactMatches: Assignment[] = [];
  const homoglyphMatches: Assignment[] = [];
  const detailMatches: Assignment[] = [];
  for (const assignment of assignments) {
    const { identifiers, foldedIdentifiers, name, details } =
      getSearchEntry(assignment);
    if (
      identifiers.includes(identifier) ||
      (words.length > 0 && words.every((word) => name.includes(word)))
    ) {
      exactMatches.push(assignment);
    } else if (foldedIdentifiers.includes(foldedIdentifier)) {
      homoglyphMatches.push(assignment);
    } else if (
      (detailPrefixes.length > 0 &&
        detailPrefixes.every((prefix) => details.includes(prefix))) ||
      (isPhoneNumber && details.includes(digits))
    ) {
      detailMatches.push(assignment);
    }
  }
  return exactMatches.concat(homoglyphMatches, detailMatches);
}
