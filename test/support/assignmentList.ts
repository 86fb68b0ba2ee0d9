import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

const CASE_NUMBER_PATTERN = /, (C-\d+),/;

/** The case numbers of the form "C-1" on the visible cards, in the order of the list. */
export function getListedCaseNumbers() {
  const visibleCaseNumbers = screen
    .queryAllByLabelText(CASE_NUMBER_PATTERN)
    .map(({ props }) => CASE_NUMBER_PATTERN.exec(props.accessibilityLabel)![1]);
  // FlashList recycles cells, so their order in the tree is not their order on screen.
  const items: { case_number?: string }[] = screen.UNSAFE_getAllByProps({
    testID: "assignment-list",
  })[0]!.props.data;
  return items
    .map(({ case_number }) => case_number)
    .filter((caseNumber) => visibleCaseNumbers.includes(caseNumber));
}

export async function enterSearch(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Search"), text);
}

export async function pullToRefresh() {
  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh(),
  );
}
