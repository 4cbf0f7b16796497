import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { createLock, type Lock } from "../../utils/lock";
import type { Device } from "../storage/device";
import { filePart } from "./fileParts";
import { openFileStore } from "./fileStore";
import { openTextStore } from "./textStore";

// Kept past a sign-out, whose last request may still be under way when the account returns.
const phoneLocks = new Map<string, Lock>();

function lockNamed(name: string): Lock {
  if (Platform.OS === "web") return async (work) => await navigator.locks.request(name, work);
  const lock = phoneLocks.get(name) ?? createLock();
  phoneLocks.set(name, lock);
  return lock;
}

export function deviceFor(userId: string): Device {
  const place = `shelfpark/${userId}`;
  return {
    texts: openTextStore(place),
    photos: openFileStore(`${place}/photos`, "document"),
    thumbnails: openFileStore(`${place}/thumbnails`, "cache"),
    lock: (name) => lockNamed(`${place}/${name}`),
    filePart,
    newId: randomUUID,
  };
}
