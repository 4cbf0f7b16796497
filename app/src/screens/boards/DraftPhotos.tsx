import { MAX_BOARD_PHOTOS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { PhotoStrip } from "../../components/PhotoStrip";
import { useCollection } from "../../services/collection/hooks";
import { usePhotoUris } from "../../services/collection/usePhotoUri";
import type { PostDraft } from "./usePostDraft";

interface DraftPhotosProps {
  draft: PostDraft;
  onBusyChange(isBusy: boolean): void;
}

export function DraftPhotos({ draft, onBusyChange }: DraftPhotosProps): ReactElement {
  const { keepPhoto } = useCollection();
  const uris = usePhotoUris(draft.post.photoKeys, "full");
  return (
    <PhotoStrip
      photos={draft.post.photoKeys}
      uris={uris}
      limit={MAX_BOARD_PHOTOS}
      keep={keepPhoto}
      onChange={draft.changePhotos}
      onBusyChange={onBusyChange}
    />
  );
}
