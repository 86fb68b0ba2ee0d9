import {
  createContext,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { useRequiredContext } from "@/context/useRequiredContext";
import {
  useRouteOrigin,
  type RouteOrigin,
} from "@/hooks/runLists/useRouteOrigin";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import type { EndPoint } from "@/lib/api/types";
import {
  measureRemainingRoute,
  type RemainingRoute,
} from "@/lib/routing/remainingRoute";
import type { ResolvedStop } from "@/lib/runLists/progress";

interface MeasuredRoute extends RouteOrigin {
  route: RemainingRoute;
}

const MeasuredRouteContext = createContext<MeasuredRoute | null>(null);

interface MeasuredRouteProviderProps extends PropsWithChildren {
  stops: ResolvedStop[];
  endPoint: EndPoint | null;
}

/** Measures the route from the agent's position. A new position renders only the consumers. */
export function MeasuredRouteProvider({
  stops,
  endPoint,
  children,
}: MeasuredRouteProviderProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { origin, updateOrigin } = useRouteOrigin();
  const value = useMemo(
    () => ({
      origin,
      updateOrigin,
      route: measureRemainingRoute(stops, origin, { endPoint, nowMs }),
    }),
    [endPoint, nowMs, origin, stops, updateOrigin],
  );
  return <MeasuredRouteContext value={value}>{children}</MeasuredRouteContext>;
}

export function useMeasuredRoute(): MeasuredRoute {
  return useRequiredContext(MeasuredRouteContext, "MeasuredRouteProvider");
}
