import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { FlashList } from "@/components/ui/FlashList";

function createList(data: string[]) {
  return (
    <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test("the late layout event of a cell that a search removed is ignored", async () => {
  render(createList(["first", "second", "third"]));
  await screen.findByText("third");
  const handleLayout = getCellLayoutHandler("third");
  const layout = { x: 0, y: 200, width: 390, height: 100 };

  await act(async () => screen.rerender(createList(["first"])));

  expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
});
