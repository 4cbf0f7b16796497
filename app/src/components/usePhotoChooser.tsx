import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { CameraDeniedError, pickPhotos, type PhotoSource } from "../services/photoPicker";
import { plural } from "../utils/format";
import { ActionSheet, type SheetAction } from "./ActionSheet";
import { useToast } from "./Toast";

interface PhotoChooserOptions {
  limit: number;
  onPicked(uris: string[]): unknown;
}

interface PhotoChooser {
  /** Asks whether to use the camera or the library. */
  open(): void;
  /** Goes straight to one of them. */
  pick(source: PhotoSource): Promise<void>;
  busy: boolean;
  /** Render this somewhere in the screen. */
  sheets: ReactElement;
}

export function usePhotoChooser({ limit, onPicked }: PhotoChooserOptions): PhotoChooser {
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const [denial, setDenial] = useState<CameraDeniedError>();
  const [busy, setBusy] = useState(false);

  function explain(error: unknown): undefined {
    if (error instanceof CameraDeniedError) setDenial(error);
    else toast.show("That couldn't be opened as a photo. Choose a JPEG or PNG from your library.");
  }

  async function pick(source: PhotoSource): Promise<void> {
    setBusy(true);
    try {
      const picked = await pickPhotos(source, limit).catch(explain);
      if (picked?.unreadableCount) {
        toast.show(`${plural(picked.unreadableCount, "file")} couldn't be read as a photo.`);
      }
      if (picked?.uris.length) await onPicked(picked.uris);
    } catch (error) {
      toast.showError(error);
    }
    setBusy(false);
  }

  const library: SheetAction = {
    label: "Choose from library",
    icon: "images-outline",
    onPress: () => pick("library"),
  };
  const sheets = (
    <>
      <ActionSheet
        title="Add a photo"
        visible={asking}
        onClose={() => setAsking(false)}
        actions={[
          { label: "Take a photo", icon: "camera-outline", onPress: () => pick("camera") },
          library,
        ]}
      />
      <ActionSheet
        title="Camera access is off"
        message={denial?.message}
        visible={denial !== undefined}
        onClose={() => setDenial(undefined)}
        actions={[
          {
            label: "Open Settings",
            icon: "settings-outline",
            onPress: () => Linking.openSettings(),
          },
          library,
        ]}
      />
    </>
  );
  return { open: () => setAsking(true), pick, busy, sheets };
}
