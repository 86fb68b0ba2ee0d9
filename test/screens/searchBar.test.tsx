import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Suspense, use, useState } from "react";

import { SearchBar } from "@/components/ui/SearchBar";
import { Text } from "@/components/ui/Text";

const PENDING_RESULTS = new Promise<never>(() => {});

function Results({ search }: { search: string }) {
  return <Text>{search ? use(PENDING_RESULTS) : "All rows"}</Text>;
}

function SearchScreen() {
  const [search, setSearch] = useState("");
  return (
    <Suspense>
      <SearchBar value={search} placeholder="Plate" onChangeText={setSearch} />
      <Results search={search} />
    </Suspense>
  );
}

test("a typed character does not wait for its results", async () => {
  render(<SearchScreen />);

  await act(async () =>
    fireEvent.changeText(screen.getByPlaceholderText("Plate"), "7"),
  );

  expect(screen.getByDisplayValue("7")).toBeVisible();
  expect(screen.getByText("All rows")).toBeVisible();
});
