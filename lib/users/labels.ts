import type { User } from "@/lib/api/types";

export const ROLE_LABELS: Record<User["role"], string> = {
  agent: "Agent",
  manager: "Manager",
};

export function getUserName(
  users: ReadonlyMap<string, User>,
  userId: string,
): string {
  return users.get(userId)?.display_name ?? "A teammate";
}

export function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([initial = ""]) => initial);
  const [first = "", ...others] = initials;
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export function compareUserNames(first: User, second: User): number {
  return first.display_name.toLowerCase() < second.display_name.toLowerCase()
    ? -1
    : 1;
}
