import type { ReactNode } from "react";

import { HoldAlertOverlay } from "@/components/holds/HoldAlertOverlay";
import { AppDrawer } from "@/components/navigation/AppDrawer";
import { RoleBoundary } from "@/components/root/RoleBoundary";
import { SignedInProviders } from "@/components/root/SignedInProviders";
import { SignedInUpdateScreen } from "@/components/root/UpdateScreen";
import { ShiftHost } from "@/components/shifts/ShiftHost";
import { SyncAnnouncements } from "@/components/syncQueue/SyncAnnouncements";
import { TowRequestHost } from "@/components/towRequests/TowRequestHost";

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInProviders>
      <RoleBoundary>
        <AppDrawer />
      </RoleBoundary>
      <SignedInUpdateScreen />
      <ShiftHost />
      <TowRequestHost />
      <HoldAlertOverlay />
      <SyncAnnouncements />
    </SignedInProviders>
  );
}
