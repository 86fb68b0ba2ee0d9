import { useRouter } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface NotFoundScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces Go to Assignments as the main action. */
  footer?: ReactNode;
}

/** Its children go above the message. */
export function NotFoundScreen({
  title,
  message,
  footer,
  children,
}: NotFoundScreenProps): ReactNode {
  const router = useRouter();
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        {children}
        <EmptyState icon="help-circle" title="Not found" message={message}>
          <Button
            label="Go to Assignments"
            variant={footer ? "secondary" : "primary"}
            onPress={() => router.dismissTo("/assignments")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
