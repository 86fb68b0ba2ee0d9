import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

function createQueryClient(): QueryClient {
  // Requests fail immediately while offline, and the screen shows a retry button.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Owns a query cache while mounted, so that cached data ends with the session. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
