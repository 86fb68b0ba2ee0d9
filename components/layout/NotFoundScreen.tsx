import { useRouter, type Href } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface Destination {
  label: string;
  href: Href;
}

const ASSIGNMENTS_DESTINATION: Destination = {
  label: "Go to Assignments",
  href: "/assignments",
};

interface NotFoundScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  destination?: Destination;
  /** Replaces `destination` as the main action. */
  footer?: ReactNode;
}

/** `children` render above the message. */
export function NotFoundScreen({
  title,
  message,
  destination = ASSIGNMENTS_DESTINATION,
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
            label={destination.label}
            variant={footer ? "secondary" : "primary"}
            onPress={() => router.dismissTo(destination.href)}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
