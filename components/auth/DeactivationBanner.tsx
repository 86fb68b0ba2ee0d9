import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { Deactivation } from "@/lib/session/types";

export function DeactivationBanner({ officePhone }: Deactivation): ReactNode {
  const callNumber = usePhoneCall();
  return (
    <Banner
      tone="danger"
      icon="person-remove"
      title="Your account was deactivated"
      message="Call the office. Anything unsent stays on this phone until they reactivate you, so don’t delete the app."
    >
      {officePhone && (
        <Button
          label="Call office"
          icon="call"
          variant="surface"
          size="small"
          onPress={() => callNumber(officePhone)}
        />
      )}
    </Banner>
  );
}
