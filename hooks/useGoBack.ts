import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns `goBack`, which opens the home screen when there is no history, as after a deep link. */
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
