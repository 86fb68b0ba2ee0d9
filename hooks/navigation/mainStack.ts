import type { NavigationState } from "expo-router/react-navigation";

/** The route group whose stack holds every signed-in screen, with home at index 0. */
const MAIN_STACK_ROUTE_NAME = "(stack)";

/** Names a file under app/(app)/(stack)/, or a route group and the file inside it. */
export interface MainStackRoute {
  name: string;
  params?: { screen: string };
}

/** Undefined while the stack is not mounted. */
export function findMainStackState({
  routes,
}: NavigationState): NavigationState | undefined {
  for (const { name, state } of routes) {
    if (state?.stale !== false) continue;
    const stackState =
      name === MAIN_STACK_ROUTE_NAME ? state : findMainStackState(state);
    if (stackState) return stackState;
  }
  return undefined;
}
