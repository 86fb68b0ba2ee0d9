import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useTextProblems } from "@/hooks/dispatch/useTextProblems";

const NEXT_STEP = "Tell whoever runs your Hookline server";

export function TextOutageBanner(): ReactNode {
  const problems = useTextProblems();
  const isQueueStalled = problems.includes("hold_queue_stalled");
  if (isQueueStalled || problems.includes("gateway_failing")) {
    const cause = isQueueStalled
      ? "it has stopped sending texts"
      : "the text provider isn’t accepting them";
    return (
      <Banner
        tone="danger"
        title="Hold texts aren’t going out"
        message={`Call any agent who hasn’t acknowledged a hold. ${NEXT_STEP} that ${cause}.`}
      />
    );
  }
  if (!problems.includes("default_queue_stalled")) return null;
  return (
    <Banner
      tone="warning"
      title="Invitations, codes and e-mails are delayed"
      message={`Hold texts still go out. ${NEXT_STEP}.`}
    />
  );
}
