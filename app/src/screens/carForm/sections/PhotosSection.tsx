import { MAX_CAR_PHOTOS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { FieldNote } from "../../../components/fields/FieldFrame";
import { PhotoStrip } from "../../../components/PhotoStrip";
import { useCollection } from "../../../services/collection/hooks";
import { usePhotoUris } from "../../../services/collection/usePhotoUri";
import { CarField } from "../CarField";
import { useFormValue } from "../formContext";

interface PhotosSectionProps {
  /** Shows until there is a photo. */
  emptyHint?: string;
  onBusyChange(isBusy: boolean): void;
}

export function PhotosSection({
  emptyHint = `Add 1 to ${MAX_CAR_PHOTOS} photos.`,
  onBusyChange,
}: PhotosSectionProps): ReactElement {
  const { keepPhoto } = useCollection();
  const photoKeys = useFormValue("photoKeys");
  const uris = usePhotoUris(photoKeys, "full");
  const hint =
    photoKeys.length === 0
      ? emptyHint
      : `${photoKeys.length} of ${MAX_CAR_PHOTOS}. Tap a photo to move, rotate or remove it.`;
  return (
    <CarField name="photoKeys">
      {({ onChange, error }) => (
        <Card title="Photos">
          <PhotoStrip
            photos={photoKeys}
            uris={uris}
            limit={MAX_CAR_PHOTOS}
            keep={keepPhoto}
            onChange={onChange}
            onBusyChange={onBusyChange}
          />
          <FieldNote hint={hint} error={error} />
        </Card>
      )}
    </CarField>
  );
}
