import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";

/** Renders nothing until the company has set its office phone. */
export function CallOfficeButton(
  props: Pick<ButtonProps, "variant" | "size" | "fill" | "disabled">,
): ReactNode {
  const officePhone = useOfflineState((state) => state.company?.office_phone);
  const callNumber = usePhoneCall();
  if (!officePhone) return null;
  return (
    <Button
      label="Call office"
      icon="call"
      onPress={() => callNumber(officePhone)}
      {...props}
    />
  );
}
