import { act, screen } from "@testing-library/react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

export async function drawSignature() {
  await screen.findByLabelText("Signature pad, empty");
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId("signature-pad"), [
      { state: State.BEGAN, x: 40, y: 200 },
      { state: State.ACTIVE, x: 60, y: 180 },
      { x: 200, y: 80 },
      { x: 400, y: 220 },
      { state: State.END, x: 400, y: 220 },
    ]),
  );
  await screen.findByLabelText("Signature pad, signed");
}
