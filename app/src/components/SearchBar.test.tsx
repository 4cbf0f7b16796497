import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { SearchBar } from "./SearchBar";

const label = "Search cars or collectors";

test.each([
  [1, label],
  [1.5, "Search"],
])("at %d times the text size, a small phone's search bar says “%s”", async (fontScale, words) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(<SearchBar label={label} value="" onChange={() => {}} />);
  expect((await screen.findByLabelText(label)).props.placeholder).toBe(words);
});
