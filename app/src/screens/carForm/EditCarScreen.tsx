import { carState, isPosted, type OwnCar } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { GoneState } from "../../components/GoneState";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useCollection, useShelfCar } from "../../services/collection/hooks";
import { CarFormScreen } from "./CarFormScreen";
import { OnceShelfLoaded } from "./OnceShelfLoaded";
import { PostsLeftNotice } from "./PostsLeftNotice";
import { BasicsSection } from "./sections/BasicsSection";
import { OptionalSections } from "./sections/OptionalSections";
import { PhotosSection } from "./sections/PhotosSection";
import { useCarForm } from "./useCarForm";
import { useShowSavedCar } from "./useShowSavedCar";

const TITLE = "Edit car";

function EditCarForm({ car, onRestart }: { car: OwnCar; onRestart(): void }): ReactElement {
  const { editCars } = useCollection();
  const showSavedCar = useShowSavedCar();
  const wasPosted = isPosted(car);
  const form = useCarForm({ draftName: car.id, car, needsPhoto: wasPosted });

  async function save(): Promise<void> {
    const saved = await form.submit(({ patch }) => editCars([car.id], patch));
    if (saved) showSavedCar(car.id, { usesPost: !wasPosted && isPosted(saved.car) });
  }

  return (
    <CarFormScreen
      title={TITLE}
      form={form}
      onDiscarded={onRestart}
      footer={<Button label="Save" disabled={form.isPreparingPhoto} onPress={save} />}
    >
      {!wasPosted && <PostsLeftNotice />}
      <PhotosSection
        onBusyChange={form.setPreparingPhoto}
        emptyHint={wasPosted ? undefined : "With its first photo, this car counts as a post."}
      />
      <BasicsSection />
      <OptionalSections isSold={carState(car) === "sold"} />
    </CarFormScreen>
  );
}

export function EditCarScreen({ route }: ScreenProps<"EditCar">): ReactElement {
  const car = useShelfCar(route.params.id);
  const [round, setRound] = useState(0);
  if (car && !car.removed) {
    return (
      <EditCarForm key={`${car.id} ${round}`} car={car} onRestart={() => setRound(round + 1)} />
    );
  }
  return (
    <Screen title={TITLE}>
      <OnceShelfLoaded>
        <GoneState
          title={car ? "Removed by moderator" : "This car is no longer in your collection."}
          hint="It can't be edited."
        />
      </OnceShelfLoaded>
    </Screen>
  );
}
