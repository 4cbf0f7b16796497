import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { Overlay } from "./Overlay";
import { ToastProvider } from "./Toast";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

test("a tap outside puts the keyboard away, and only the next one closes", () => {
  const onClose = jest.fn();
  const isVisible = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => isVisible.mockReturnValue(false));
  render(
    <Overlay visible label="Mark for sale" place="flex-end" onClose={onClose}>
      {null}
    </Overlay>,
    { wrapper: ToastProvider },
  );
  const tapOutside = () => fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));

  tapOutside();
  expect(onClose).not.toHaveBeenCalled();
  tapOutside();
  expect(onClose).toHaveBeenCalledTimes(1);
});
