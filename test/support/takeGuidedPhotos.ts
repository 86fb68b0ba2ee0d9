import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/support/pressButton";

/** On the Camera screen, takes one photo per caption, in the order that it offers them. */
export async function takeGuidedPhotos(captions: string[]) {
  for (const caption of captions) {
    await pressButton("Take photo");
    await screen.findByLabelText(`${caption}, taken`);
  }
}
