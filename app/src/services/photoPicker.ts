import { PHOTO_EDGE } from "@shelfpark/contract";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { ExplainedError } from "../api/errors";

export type PhotoSource = "camera" | "library";

export class CameraDeniedError extends ExplainedError {
  constructor() {
    super(
      "Shelfpark isn't allowed to use the camera. Turn it on in Settings, or choose from your library.",
    );
  }
}

interface PickedPhotos {
  /** JPEGs of at most 1600 px. They are temporary: a restart may lose them. */
  uris: string[];
  unreadableCount: number;
}

async function saveAsJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // A decoded photo is tens of megabytes that the garbage collector doesn't see.
  image.release();
  context.release();
  return uri;
}

async function reencode(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, as a picker may give the size before the rotation, or none.
  const original = await context.renderAsync();
  const { width, height } = original;
  // The manipulator would enlarge a small photo.
  if (Math.max(width, height) > PHOTO_EDGE) {
    context.resize(width >= height ? { width: PHOTO_EDGE } : { height: PHOTO_EDGE });
  }
  return saveAsJpeg(context).finally(() => original.release());
}

export function rotatePhoto(uri: string): Promise<string> {
  return saveAsJpeg(ImageManipulator.manipulate(uri).rotate(90)).catch(() => {
    // An uploaded photo has to be fetched first.
    throw new ExplainedError(
      "That photo couldn't be rotated. Check your connection and try again.",
    );
  });
}

async function launch(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === "library") {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError();
  return ImagePicker.launchCameraAsync();
}

export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  const { assets } = await launch(source, limit);
  const picked: PickedPhotos = { uris: [], unreadableCount: 0 };
  // One at a time, to hold only one decoded photo in memory.
  for (const asset of assets?.slice(0, limit) ?? []) {
    try {
      picked.uris.push(await reencode(asset.uri));
    } catch {
      picked.unreadableCount += 1;
    }
  }
  return picked;
}
