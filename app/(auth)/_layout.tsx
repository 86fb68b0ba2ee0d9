import type { ReactNode } from "react";

import { PlainStack } from "@/components/navigation/PlainStack";
import { OverlayHost } from "@/components/root/OverlayHost";
import { QueryProvider } from "@/components/root/QueryProvider";
import { SignedOutUpdateScreen } from "@/components/root/UpdateScreen";

export const unstable_settings = { anchor: "sign-in" };

export default function SignedOutLayout(): ReactNode {
  return (
    <QueryProvider>
      <OverlayHost>
        <PlainStack />
        <SignedOutUpdateScreen />
      </OverlayHost>
    </QueryProvider>
  );
}
