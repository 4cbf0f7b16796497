import { CAR_DEFAULTS, carTitle, isPosted, type CarPatch } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { useMe } from "../../api/me";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import {
  useAlbums,
  useCollection,
  usePostsLeft,
  useShelfCar,
} from "../../services/collection/hooks";
import { CarFormScreen } from "./CarFormScreen";
import { DuplicateNotice } from "./DuplicateNotice";
import { PostsLeftNotice } from "./PostsLeftNotice";
import { BasicsSection } from "./sections/BasicsSection";
import { OptionalSections } from "./sections/OptionalSections";
import { PhotosSection } from "./sections/PhotosSection";
import { anotherLike, nextInSeries } from "./templates";
import { useCarForm } from "./useCarForm";
import { useShowSavedCar } from "./useShowSavedCar";

interface NewCarFormProps {
  draftName: string;
  template: CarPatch;
  onRestart(template?: CarPatch): void;
}

function NewCarForm({ draftName, template, onRestart }: NewCarFormProps): ReactElement {
  const { addCar } = useCollection();
  const postsLeft = usePostsLeft();
  const showSavedCar = useShowSavedCar();
  const toast = useToast();
  const blank = { ...CAR_DEFAULTS, currency: useMe().defaultCurrency };
  const form = useCarForm({ draftName, car: blank, template, needsPhoto: true });

  async function save({ addAnother }: { addAnother: boolean }): Promise<void> {
    let id = form.newCarId;
    const saved = await form.submit(async ({ car }) => {
      id = await addCar({ ...car, id });
    });
    if (!saved) return;
    const usesPost = isPosted(saved.car);
    const meetsPaywall = usesPost && postsLeft === 0;
    if (!addAnother || meetsPaywall) return showSavedCar(id, { usesPost });
    toast.show(`Saved ${carTitle(saved.car)}.`);
    onRestart(nextInSeries(saved.car));
  }

  async function leaveFor(carId: string): Promise<void> {
    await form.discardDraft();
    showSavedCar(carId, { usesPost: false });
  }

  return (
    <CarFormScreen
      title="Add car"
      form={form}
      onDiscarded={() => onRestart()}
      footer={
        <ButtonRow>
          <Button
            variant="link"
            label="Save and add another"
            disabled={form.isPreparingPhoto}
            onPress={() => save({ addAnother: true })}
          />
          <Button
            label="Save"
            disabled={form.isPreparingPhoto}
            onPress={() => save({ addAnother: false })}
          />
        </ButtonRow>
      }
    >
      <PostsLeftNotice />
      <PhotosSection onBusyChange={form.setPreparingPhoto} />
      <BasicsSection>
        <DuplicateNotice newCarId={form.newCarId} onUsedInstead={leaveFor} />
      </BasicsSection>
      <OptionalSections />
    </CarFormScreen>
  );
}

export function AddCarScreen({ route }: ScreenProps<"AddCar">): ReactElement {
  const { likeId, albumId } = route.params ?? {};
  const original = useShelfCar(likeId);
  const album = useAlbums().find(({ id }) => id === albumId);
  const catalog = useCatalog();
  const [round, setRound] = useState<{ number: number; kept?: CarPatch }>({ number: 0 });

  const draftName = original ? `like/${original.id}` : "new";
  const template: CarPatch = {
    ...(round.kept ?? (original && anotherLike(original, catalog))),
    ...(album && (album.kind === "wishlist" ? { owned: false } : { albumIds: [album.id] })),
  };
  return (
    <NewCarForm
      key={`${draftName} ${album?.id} ${round.number}`}
      draftName={draftName}
      template={template}
      onRestart={(kept) => setRound({ number: round.number + 1, kept })}
    />
  );
}
