/** The server's rules for addresses, which the app also needs offline. */
import type { AssignmentAddress, User } from "@/lib/api/types";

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
  return text.toLowerCase().match(/[^\s,.#-]+/g) ?? [];
}

export function containsAllWords(text: string, otherText: string): boolean {
  const words = new Set(splitWords(text));
  return splitWords(otherText).every((word) => words.has(word));
}

/** Whether one text only adds words, such as a ZIP code, to the other. */
export function isSameLocation(firstText: string, secondText: string): boolean {
  return (
    containsAllWords(firstText, secondText) ||
    containsAllWords(secondText, firstText)
  );
}
