import { setPendingLink } from "@/lib/accounts/signIn";

/**
 * expo-router calls this with the launch URL and every later link. It silently drops
 * a link to a guarded route, so the link is kept for `useSignInRedirect`.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  setPendingLink(path);
  return path;
}
