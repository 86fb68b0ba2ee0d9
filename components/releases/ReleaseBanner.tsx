import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import type { ReleaseAuthorization } from "@/lib/api/types";
import {
  describeAuthorization,
  describeVehicleRecipient,
  RELEASE_STATE_TEXTS,
} from "@/lib/releases/labels";
import type { ReleaseState } from "@/lib/rules/releaseState";
import { isHeld } from "@/lib/rules/restrictions";

interface ReleaseBannerProps extends AssignmentProps {
  authorization: ReleaseAuthorization;
  state: ReleaseState;
}

export function ReleaseBanner({
  assignment,
  authorization,
  state,
}: ReleaseBannerProps): ReactNode {
  if (state !== "valid")
    return (
      <Banner tone="danger" icon="hand-left" {...RELEASE_STATE_TEXTS[state]} />
    );
  return (
    <Banner
      tone={isHeld(assignment) ? "neutral" : "success"}
      icon="shield-checkmark"
      title={`${RELEASE_STATE_TEXTS.valid.title} to ${describeVehicleRecipient(authorization)}`}
      message={describeAuthorization(authorization)}
    />
  );
}
