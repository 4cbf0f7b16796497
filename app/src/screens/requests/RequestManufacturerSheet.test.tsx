import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { ToastProvider } from "../../components/Toast";
import { RequestManufacturerSheet } from "./RequestManufacturerSheet";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../components/Icon", () => ({ Icon: () => null }));
jest.mock("../../api/catalog", () => ({ useCatalog: () => ({ manufacturers: [] }) }));
jest.mock("../../services/connectivity", () => ({ useIsOnline: () => true }));
jest.mock("../../services/collection/hooks", () => ({
  useCollection: () => ({ requestManufacturer: async () => undefined }),
}));
jest.useFakeTimers();

test("on iOS the choice, which closes the picker beneath, waits until the sheet has closed", async () => {
  const onChosen = jest.fn();
  render(<RequestManufacturerSheet typed="Bygone" onChosen={onChosen} onClose={jest.fn()} />, {
    wrapper: ToastProvider,
  });
  const modal = screen.UNSAFE_getByType(Modal);

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send request" })));
  await waitFor(() => expect(modal.props.visible).toBe(false));
  expect(onChosen).not.toHaveBeenCalled();

  await act(async () => modal.props.onDismiss());
  expect(onChosen.mock.calls).toMatchObject([[{ requestedManufacturer: "Bygone" }]]);
});
