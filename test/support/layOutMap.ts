import { fireEvent, screen } from "@testing-library/react-native";

import { MAP_SIZE } from "@/test/map/viewports";

/** Jest has no layout, and a map draws nothing until it has a size. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId("map"), "layout", {
    nativeEvent: { layout: MAP_SIZE },
  });
}
