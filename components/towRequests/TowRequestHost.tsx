import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Vibration } from "react-native";

import { DestinationCard } from "@/components/addresses/DestinationCard";
import { AssetCells } from "@/components/assignments/AssetCells";
import { IncidentWarningBanners } from "@/components/incidents/IncidentWarnings";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useRuntime } from "@/context/RuntimeContext";
import { useShiftState } from "@/hooks/shifts/useShiftState";
import { useTowRequestActions } from "@/hooks/towing/useTowRequestActions";
import {
  useOwnRequestText,
  useOwnTowRequests,
} from "@/hooks/towing/useTowRequests";
import { useInputDelay } from "@/hooks/useInputDelay";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import { describeAsset } from "@/lib/assignments/labels";
import {
  getRequestRevisionKey,
  hasSpotterUpdate,
  isAwaitingAnswer,
  type OpenTowRequest,
} from "@/lib/towing/towRequests";

const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

/** Once dismissed, the request stays on Home and on its order. */
function DriverPrompt({ assignment, request }: OpenTowRequest): ReactNode {
  const router = useRouter();
  const isInputDelayed = useInputDelay();
  const { title, message } = useOwnRequestText(request);
  const actions = useTowRequestActions(assignment, request);
  const [isDismissed, setIsDismissed] = useState(false);
  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
  }, []);

  function acceptAndOpenAssignment(): void {
    router.navigate(`/assignments/${assignment.id}`);
    void actions.acceptRequest();
  }

  if (isDismissed) return null;
  return (
    <Sheet
      title={title}
      subtitle={message}
      onClose={() => setIsDismissed(!isInputDelayed)}
      footer={
        <>
          <Button
            label="Decline"
            variant="secondary"
            fill
            disabled={isInputDelayed}
            onPress={actions.declineRequest}
          />
          <Button
            label="Accept and navigate"
            icon="navigate"
            fill
            disabled={isInputDelayed}
            onPress={acceptAndOpenAssignment}
          />
        </>
      }
    >
      <IncidentWarningBanners assignment={assignment} />
      <Card>
        <Text variant="title">{describeAsset(assignment)}</Text>
        <AssetCells assignment={assignment} />
      </Card>
      <DestinationCard assignment={assignment} />
    </Sheet>
  );
}

/** Announces once in the foreground, after which no notification repeats it. */
function SpotterAnnouncement({ request }: OpenTowRequest): ReactNode {
  const pathname = usePathname();
  const { shiftManager } = useRuntime();
  const showToast = useToast();
  const text = useOwnRequestText(request);
  const isForeground = useShiftState((state) => state.isForeground);
  const [wasForeground, setWasForeground] = useState(isForeground);
  if (isForeground && !wasForeground) setWasForeground(true);
  const announceUpdate = useEffectEvent(() => {
    shiftManager.muteRecords([getRequestRevisionKey(request)]);
    Vibration.vibrate();
    const pathsWithText = ["/", `/assignments/${request.assignment_id}`];
    if (!pathsWithText.includes(pathname)) showToast(text);
  });
  useEffect(() => {
    if (wasForeground) announceUpdate();
  }, [wasForeground]);
  return null;
}

/** Tells a driver or spotter of each step of their requests, on any screen. */
export function TowRequestHost(): ReactNode {
  const user = useCurrentUser();
  return useOwnTowRequests().map((item) => {
    const key = getRequestRevisionKey(item.request);
    if (isAwaitingAnswer(item.request, user.id))
      return <DriverPrompt key={key} {...item} />;
    return (
      hasSpotterUpdate(item.request, user.id) && (
        <SpotterAnnouncement key={key} {...item} />
      )
    );
  });
}
