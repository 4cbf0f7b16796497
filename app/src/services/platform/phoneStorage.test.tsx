import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import type { ApiClient } from "../../api/client";
import { openKeptPhotos } from "../collection/keptPhotos";
import { openStorage } from "../storage/storage";
import {
  clearSession,
  loadSession,
  loadTokens,
  replaceTokens,
  saveSession,
} from "../storedSession";
import { deviceFor } from "./accountDevice";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-file-system/legacy", () => ({
  async readDirectoryAsync(uri: string) {
    const { Directory } = jest.requireActual<typeof import("expo-file-system")>("expo-file-system");
    return new Directory(uri).list().map(({ name }) => name);
  },
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => keychain.set(key, value)),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

async function everyStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function pickedPhoto() {
  const file = new File(Paths.cache, "picked.jpg");
  file.create({ overwrite: true });
  file.write("pixels");
  return file;
}

test("tokens are kept in the secure store alone, and one account can't touch another's", async () => {
  const tokens = { accessToken: "secret-access", refreshToken: "secret-refresh" };
  await saveSession({ userId: "ann", tokens });
  // The secure store takes no other characters in a key.
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.any(String),
    { keychainAccessible: "this device only" },
  );
  expect(await everyStoredText()).not.toContain("secret");

  await replaceTokens("bob", { accessToken: "late", refreshToken: "late" });
  await clearSession("bob");
  expect([await loadTokens("ann"), await loadTokens("bob")]).toEqual([tokens, undefined]);
  await Promise.all([clearSession("ann"), replaceTokens("ann", tokens)]);
  expect(await loadSession()).toBeUndefined();
});

test("a photo is kept in the documents folder by name alone, and uploaded by its address", async () => {
  const call = jest.fn(async () => ({ key: "uploaded" }));
  const photos = openKeptPhotos(openStorage(deviceFor("ann")), { call } as unknown as ApiClient);
  const picked = pickedPhoto();
  const key = await photos.keep(picked.uri);
  picked.delete();

  const kept = new File(Paths.document, "shelfpark/ann/photos", `${key}.jpg`);
  expect(await kept.text()).toBe("pixels");
  expect(await photos.upload(key, () => undefined)).toBe("uploaded");
  const file = { uri: kept.uri, name: "photo.jpg", type: "image/jpeg" };
  expect(call).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ file }));
  expect(await everyStoredText()).not.toContain("file:");
});

test("accounts share nothing on a phone, and wiping one leaves the other", async () => {
  const [cat, dan] = ["cat", "dan"].map((userId) => openStorage(deviceFor(userId)));
  for (const [storage, name] of [
    [cat, "cat"],
    [dan, "dan"],
  ] as const) {
    await storage!.write([["value/draft", name]]);
    await storage!.photos.copy(`${name}.jpg`, pickedPhoto().uri);
  }
  expect(await cat!.readOne("value/draft")).toBe("cat");

  await cat!.wipe();
  expect([await cat!.keys(""), await cat!.photos.names()]).toEqual([[], []]);
  expect([await dan!.readOne("value/draft"), await dan!.photos.names()]).toEqual([
    "dan",
    ["dan.jpg"],
  ]);
});

test("thousands of records are read back, and one that Android couldn't read is refused", async () => {
  const storage = openStorage(deviceFor("eve"));
  const records = Array.from({ length: 1201 }, (_, at): [string, number] => [`queue/${at}`, at]);
  await storage.write(records);
  await expect(storage.write([["value/list", "車".repeat(700_000)]])).rejects.toThrow("no room");
  expect(Object.fromEntries(await storage.readAll(""))).toEqual(Object.fromEntries(records));
});
