import { useToast } from "@/hooks/useToast";
import { openPhoneCall } from "@/lib/device/externalLinks";
import { formatPhoneNumber } from "@/lib/format/text";

/**
 * Returns `callNumber`, which shows the number when no call starts. iOS reports a canceled
 * call prompt and a missing dialer alike.
 */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();
  return function callNumber(phoneNumber) {
    openPhoneCall(phoneNumber).catch((error: unknown) => {
      console.info("openPhoneCall failed", error);
      showToast({
        message: `No call started. The number is ${formatPhoneNumber(phoneNumber)}.`,
        tone: "info",
      });
    });
  };
}
