/** Finds misspelt names, for a search that has no other match. */
import Fuse from "fuse.js";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";

import type { Assignment } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/assignments/search";

const MIN_WORD_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 2;
/** Errors per typed letter. Two swapped letters count as two errors. */
const MAX_ERROR_RATIO = 0.4;

function splitName(name: string): string[] {
  return name
    .split(/[\s,-]+/)
    .map(normalizeSearchText)
    .filter(Boolean);
}

/** Maps each of `words` that resembles `typedWord` to its rank, 0 being the closest. */
function rankSimilarWords(
  words: string[],
  typedWord: string,
): Map<string, number> {
  const candidates = words.filter(
    ({ length }) =>
      Math.abs(length - typedWord.length) <= MAX_LENGTH_DIFFERENCE,
  );
  const results = new Fuse(candidates, {
    threshold: MAX_ERROR_RATIO,
    ignoreLocation: true,
  }).search(typedWord);
  return new Map(results.map(({ item }, rank) => [item, rank]));
}

/** The distinct `names` that resemble the most words of `search`, closest first. */
export function findSimilarNames(names: string[], search: string): string[] {
  const typedWords = splitName(search).filter(
    ({ length }) => length >= MIN_WORD_LENGTH,
  );
  if (typedWords.length === 0 || /\d/.test(search)) return [];

  const entries = [...new Set(names)].map((name) => ({
    name,
    words: splitName(name),
  }));
  const distinctWords = [...new Set(entries.flatMap(({ words }) => words))];
  const rankings = typedWords.map((typedWord) =>
    rankSimilarWords(distinctWords, typedWord),
  );
  const matches = entries
    .map(({ name, words }) => ({
      name,
      // One rank for each typed word that resembles a word of the name.
      ranks: rankings
        .map((ranking) =>
          Math.min(...words.map((word) => ranking.get(word) ?? Infinity)),
        )
        .filter(Number.isFinite),
    }))
    .filter(({ ranks }) => ranks.length > 0);

  const maxWordCount = Math.max(...matches.map(({ ranks }) => ranks.length));
  return sortBy(
    matches.filter(({ ranks }) => ranks.length === maxWordCount),
    ({ ranks }) => sum(ranks),
  ).map(({ name }) => name);
}

export function findSimilarDebtorNames(
  assignments: Iterable<Assignment>,
  search: string,
): string[] {
  return findSimilarNames(
    Array.from(assignments, ({ debtor_name }) => debtor_name),
    search,
  );
}

/** The assignments of each of `debtorNames`, in the order of `debtorNames`. */
export function selectByDebtorNames(
  assignments: Assignment[],
  debtorNames: string[],
): Assignment[] {
  const groups = new Map<string, Assignment[]>(
    debtorNames.map((name) => [name, []]),
  );
  for (const assignment of assignments)
    groups.get(assignment.debtor_name)?.push(assignment);
  return [...groups.values()].flat();
}
