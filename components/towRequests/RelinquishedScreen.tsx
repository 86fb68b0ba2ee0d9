import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

/** Replaces an open assignment that left the phone of its spotter, or of a declining driver. */
export function RelinquishedScreen({
  footer,
}: {
  footer: ReactNode;
}): ReactNode {
  const router = useRouter();
  return (
    <Screen title="Assignment" footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="swap-horizontal"
          tone="info"
          title="Handed over"
          message="This order is with someone else now. Anything you recorded is kept."
        >
          <Button
            label="Go to Home"
            variant={footer ? "secondary" : "primary"}
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
