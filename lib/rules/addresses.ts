/** The server's rules for addresses, which the app also needs offline. */
import type { AssignmentAddress, User } from "@/lib/api/types";

const ABBREVIATIONS = new Map(
  Object.entries({
    north: "n",
    south: "s",
    east: "e",
    west: "w",
    street: "st",
    avenue: "ave",
    road: "rd",
    drive: "dr",
    boulevard: "blvd",
    lane: "ln",
    court: "ct",
    place: "pl",
    circle: "cir",
    parkway: "pkwy",
    highway: "hwy",
    trail: "trl",
    terrace: "ter",
    apartment: "apt",
    suite: "ste",
  }),
);

/** The primary address is the assignment's `address`, `lat` and `lng`. */
export function isPrimaryAddress({
  id,
  assignment_id,
}: AssignmentAddress): boolean {
  return id === assignment_id;
}

/** Whether `user` may change `address_text` or remove the address. */
export function canRewriteAddress(
  user: Pick<User, "id" | "role">,
  address: AssignmentAddress,
): boolean {
  return (
    !isPrimaryAddress(address) &&
    (user.role === "manager" || address.created_by === user.id)
  );
}

function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[^\s,.#-]+/g) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

function findFirstNumber(words: string[]): string | undefined {
  return words.find((word) => /^\d/.test(word));
}

/** Whether `text` has the house number and every word of `otherText`. */
export function containsAddress(text: string, otherText: string): boolean {
  const words = splitWords(text);
  const otherWords = splitWords(otherText);
  const otherNumber = findFirstNumber(otherWords);
  return (
    (!otherNumber || otherNumber === findFirstNumber(words)) &&
    otherWords.every((word) => words.includes(word))
  );
}

/** Whether one text only adds words, such as a ZIP code, to the other. */
export function isSameLocation(firstText: string, secondText: string): boolean {
  return (
    containsAddress(firstText, secondText) ||
    containsAddress(secondText, firstText)
  );
}
