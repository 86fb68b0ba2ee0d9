import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface CameraDeniedStateProps extends PropsWithChildren {
  /** Explains the permission's purpose and the alternative to granting it. */
  message: string;
  onRequestAccess(): void;
}

export function CameraDeniedState({
  message,
  onRequestAccess,
  children,
}: CameraDeniedStateProps): ReactNode {
  return (
    <EmptyState
      icon="camera-outline"
      title="Camera access is off"
      message={message}
    >
      <Button label="Open settings" icon="settings" onPress={onRequestAccess} />
      {children}
    </EmptyState>
  );
}
