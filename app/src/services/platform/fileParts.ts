import { File as DeviceFile, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { FilePart } from "../../api/http";

/** A local file, as the part of an upload. */
export async function filePart(
  uri: string,
  name = "photo.jpg",
  type = "image/jpeg",
): Promise<FilePart> {
  if (Platform.OS !== "web") return { uri, name, type };
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

/** Text, as the file of an upload. A phone can only send a file that it has on disk. */
export function textPart(text: string, name: string): FilePart {
  const type = "text/plain";
  if (Platform.OS === "web") return new File([text], name, { type });
  const file = new DeviceFile(Paths.cache, "upload.txt");
  file.create({ overwrite: true });
  file.write(text);
  return { uri: file.uri, name, type };
}
