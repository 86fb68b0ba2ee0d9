import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";

interface RequestErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Shown instead of content that needs a connection and did not load. */
export function RequestErrorState({
  error,
  onRetry,
}: RequestErrorStateProps): ReactNode {
  const failure = getRequestFailure(error);
  const isOffline = failure.code === "network_error";
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline" : "alert-circle"}
      title={isOffline ? "This needs a signal" : "Couldn’t load this"}
      message={describeFailure(failure)}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
