import { isAxiosError } from "axios";
import type { ReactNode } from "react";

import { DeactivationBanner } from "@/components/auth/DeactivationBanner";
import { Banner } from "@/components/ui/Banner";
import { getDeactivation, getLockoutEnd } from "@/lib/accounts/signIn";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { formatTime } from "@/lib/format/dates";

export function SignInErrorBanner({ error }: { error: Error }): ReactNode {
  if (!isAxiosError(error)) {
    return (
      <Banner
        tone="danger"
        title="Couldn’t sign in on this phone"
        message="It may be out of space. Free some up and try again."
      />
    );
  }
  const deactivation = getDeactivation(error);
  if (deactivation) return <DeactivationBanner {...deactivation} />;
  const failure = getRequestFailure(error);
  const lockoutEnd = getLockoutEnd(error);
  if (lockoutEnd) {
    return (
      <Banner
        tone="danger"
        icon="lock-closed"
        title={`Locked until ${formatTime(lockoutEnd)}`}
        message="Too many wrong passwords. Try again then, or reset your password to sign in now."
      />
    );
  }
  if (failure.code === "network_error") {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Signing in needs a signal"
        message={describeFailure(failure)}
      />
    );
  }
  return <Banner tone="danger" title={describeFailure(failure)} />;
}
