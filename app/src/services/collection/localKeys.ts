// Shaped like the server's keys, so that the same schemas take both.
const LOCAL_MARK = "000000000000";
const LOCAL_KEYS = new RegExp(`${LOCAL_MARK}[0-9a-f]{20}`, "g");

export function localKeyFrom(uuid: string): string {
  return LOCAL_MARK + uuid.replace(/-/g, "").slice(LOCAL_MARK.length);
}

export function isLocalKey(key: string): boolean {
  return key.startsWith(LOCAL_MARK);
}

export function keptPhotoName(key: string): string {
  return `${key}.jpg`;
}

export function localKeysIn(records: unknown[]): string[] {
  return [...new Set(JSON.stringify(records).match(LOCAL_KEYS))];
}
