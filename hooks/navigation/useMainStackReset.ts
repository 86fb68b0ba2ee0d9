import { useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import cloneDeep from "lodash/cloneDeep";

import {
  findMainStackState,
  type MainStackRoute,
} from "@/hooks/navigation/mainStack";

/**
 * Returns `resetMainStack`, which leaves only the home screen below `route`, so that
 * Android's back button returns to it.
 *
 * It is a single action so that a form's discard prompt can defer or cancel all of it.
 * With `dismissTo` and `push`, the push would run although the dismissal was prevented.
 */
export function useMainStackReset(): (route: MainStackRoute | null) => void {
  const navigationRef = useNavigationContainerRef();
  return function resetMainStack(route) {
    const stackState = findMainStackState(navigationRef.getRootState());
    if (!stackState) throw new Error("the main stack is not mounted");
    const homeRoute = stackState.routes.find(
      ({ name }) => name === "index",
    ) ?? { name: "index" };
    // Copied, because a nested stack ignores a `params` object that it has already consumed.
    const routes = route ? [homeRoute, cloneDeep(route)] : [homeRoute];
    // A nested stack that unmounts overwrites a partial state with the previous one.
    navigationRef.dispatch(
      CommonActions.reset({ ...stackState, index: routes.length - 1, routes }),
    );
  };
}
