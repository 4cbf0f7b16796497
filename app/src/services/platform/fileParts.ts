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
