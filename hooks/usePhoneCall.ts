import { useToast } from "@/hooks/useToast";
import { openPhoneCall } from "@/lib/device/externalLinks";
import { formatPhoneNumber } from "@/lib/format/text";

/** Returns `callNumber`, which shows the number on a device that cannot dial it. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();
  return function callNumber(phoneNumber) {
    openPhoneCall(phoneNumber).catch((error: unknown) => {
      console.info("openPhoneCall failed", error);
      showToast({
        message: `This device can’t make calls. Dial ${formatPhoneNumber(phoneNumber)}.`,
        tone: "warning",
      });
    });
  };
}
