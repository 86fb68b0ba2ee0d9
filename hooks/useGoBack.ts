import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns `goBack`. A screen opened by a link may have no history; it goes home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace("/");
    }
  }, [router]);
}
