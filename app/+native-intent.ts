import { setPendingLink } from "@/lib/navigation/pendingLink";

/**
 * expo-router calls this with the launch URL and every later link. It silently drops
 * a link to a guarded route, so the link is kept for `useSignInRedirect`.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  setPendingLink(path);
  return path;
}
