/** The latest incoming link. It is module state because links arrive before React mounts. */

const ASSIGNMENT_LINK_PATTERN = /\/assignments\/([0-9a-f-]{36})(?:[/?#]|$)/;

let linkedAssignmentId: string | null = null;

export function setPendingLink(url: string): void {
  linkedAssignmentId = ASSIGNMENT_LINK_PATTERN.exec(url)?.[1] ?? null;
}

export function getLinkedAssignmentId(): string | null {
  return linkedAssignmentId;
}

export function clearPendingLink(): void {
  linkedAssignmentId = null;
}
