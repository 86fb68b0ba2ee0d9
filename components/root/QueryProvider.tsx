import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

function createQueryClient(): QueryClient {
  // A request fails at once without a signal, and its screen offers Try again.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Holds a query cache for as long as it is mounted, so none outlives its user. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
