import { explainFailedWrite, type Device } from "./device";

/** A release that changes a record's shape raises this, and upgrades older records in `decode`. */
const FORMAT_VERSION = 1;

/** A device whose texts are read and written as versioned JSON records. */
export interface Storage extends Omit<Device, "texts"> {
  /** In ascending order. */
  keys(prefix: string): Promise<string[]>;
  /** A record that can't be understood is left out of the result, and left on the device. */
  read<Value>(keys: string[]): Promise<Map<string, Value>>;
  readAll<Value>(prefix: string): Promise<Map<string, Value>>;
  readOne<Value>(key: string): Promise<Value | undefined>;
  write(records: [key: string, value: unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  watch: Device["texts"]["watch"];
  /** Erases the account from the device, and drops whatever is written afterwards. */
  wipe(): Promise<void>;
}

function encode(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

function decode(text: string): unknown {
  try {
    const { version, value } = JSON.parse(text) as { version: number; value: unknown };
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

export function openStorage({ texts, ...device }: Device): Storage {
  let isWiped = false;

  async function keys(prefix: string): Promise<string[]> {
    return (await texts.keys()).filter((key) => key.startsWith(prefix)).sort();
  }

  async function read<Value>(wanted: string[]): Promise<Map<string, Value>> {
    const found = wanted.length > 0 ? await texts.get(wanted) : [];
    const records = new Map<string, Value>();
    wanted.forEach((key, index) => {
      const value = decode(found[index] ?? "{}");
      if (value !== undefined) records.set(key, value as Value);
    });
    return records;
  }

  async function remove(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await texts.remove(unwanted);
  }

  return {
    ...device,
    thumbnails: {
      ...device.thumbnails,
      async download(name, url) {
        await device.thumbnails.download(name, url);
        if (isWiped) await device.thumbnails.remove([name]);
      },
    },
    keys,
    read,
    remove,
    watch: texts.watch,
    readAll: async (prefix) => read(await keys(prefix)),
    readOne: async <Value>(key: string) => (await read<Value>([key])).get(key),
    async write(records) {
      if (isWiped || records.length === 0) return;
      await texts
        .set(records.map(([key, value]) => [key, encode(value)]))
        .catch(explainFailedWrite);
    },
    async wipe() {
      isWiped = true;
      await remove(await texts.keys());
      for (const files of [device.photos, device.thumbnails]) {
        await files.remove(await files.names());
      }
    },
  };
}
