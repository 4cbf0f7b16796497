import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createApiClient } from "../../api/client";
import { ToastProvider } from "../../components/Toast";
import { useApi } from "../../services/account";
import { ExportScreen } from "./ExportScreen";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("../../components/Icon", () => ({ Icon: () => null }));
jest.mock("../../components/Screen", () => ({
  Screen: ({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  ),
}));
jest.mock("../../api/me", () => ({ useMe: () => ({ handle: "ann" }) }));
jest.mock("../../api/http", () => ({
  contacts: { emit: jest.fn() },
  send: async () => ({ accessToken: "fresh", refreshToken: "next" }),
}));
jest.mock("../../services/account", () => ({ useApi: jest.fn() }));
jest.mock("../../services/collection/hooks", () => ({ useUnsentCount: () => 2 }));
jest.mock("../../services/connectivity", () => ({ useIsOnline: () => true }));

const download = jest.spyOn(File, "downloadFileAsync");
const press = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => {
  jest.clearAllMocks();
  download.mockImplementation(async (_url, file) => {
    file.create();
    file.write("cars");
    return file;
  });
  const tokens = { accessToken: "stale", refreshToken: "first" };
  jest.mocked(useApi).mockReturnValue(
    createApiClient({
      serverUrl: "https://shelfpark.test",
      tokens,
      loadTokens: async () => tokens,
      saveTokens: async () => {},
      onRefused: jest.fn(),
    }),
  );
  render(<ExportScreen />, { wrapper: ToastProvider });
});

test("a phone warns of unsynced cars, renews its token, saves the file and shares it", async () => {
  expect(screen.getByText(/^2 new cars or changes on this device haven't synced/)).toBeTruthy();
  download.mockRejectedValueOnce(new Error("Unable to download a file: response has status 401"));
  await press(/PDF/, "radio");
  await press("Export inventory");

  const [url, file, { headers }] = download.mock.lastCall;
  expect([url, headers]).toEqual([
    "https://shelfpark.test/export?format=pdf",
    { Authorization: "Bearer fresh" },
  ]);
  expect(file.uri).toMatch(/\/downloads\/shelfpark-ann-[\d-]+\.pdf$/);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
  await press("Save or share");
  expect([shareAsync.mock.calls.length, download.mock.calls.length]).toEqual([2, 2]);

  await press(/CSV/, "radio");
  await press("Export list");
  expect(file.exists).toBe(false);
});

test("a refusal is explained, and nothing is shared", async () => {
  download.mockRejectedValueOnce(new Error("Unable to download a file: response has status: 429"));
  await press("Export spreadsheet");
  expect(screen.getByText(/Too many exports/)).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a download shows its progress, and leaves no part of a file when it is cancelled", async () => {
  download.mockImplementationOnce((_url, file, { signal, onProgress }) => {
    file.create();
    onProgress({ bytesWritten: 2_340_000, totalBytes: -1 });
    return new Promise((_, reject) =>
      signal.addEventListener("abort", () => reject(new Error("Aborted"))),
    );
  });
  await press("Export spreadsheet");
  expect(screen.getByText(/^2.3 MB so far/)).toBeTruthy();
  await press("Cancel");
  expect(screen.getByRole("button", { name: "Export spreadsheet" })).toBeTruthy();
  expect(new Directory(Paths.cache, "downloads").exists).toBe(false);
});
