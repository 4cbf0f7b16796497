import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking, Modal } from "react-native";
import { Button } from "./Button";
import { ToastProvider } from "./Toast";
import { usePhotoChooser } from "./usePhotoChooser";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("./Icon", () => ({ Icon: () => null }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

function Form() {
  const chooser = usePhotoChooser({ limit: 6, onPicked: jest.fn() });
  return (
    <>
      <Button label="Camera" onPress={() => chooser.pick("camera")} />
      {chooser.sheets}
    </>
  );
}

/** iOS reports a modal's closing afterwards, and only then does the action run. */
async function choose(name) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach((modal) => modal.props.onDismiss()),
  );
}

test("a denied camera is explained, with a way to Settings and to the library", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(<Form />, { wrapper: ToastProvider });

  await choose("Camera");
  expect(screen.getByText(/isn't allowed to use the camera/)).toBeTruthy();
  await choose("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  await choose("Camera");
  await choose("Choose from library");
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
