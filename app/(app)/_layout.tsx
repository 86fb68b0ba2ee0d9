import type { ReactNode } from "react";

import { AppDrawer } from "@/components/navigation/AppDrawer";
import { SignedInProviders } from "@/components/root/SignedInProviders";

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInProviders>
      <AppDrawer />
    </SignedInProviders>
  );
}
