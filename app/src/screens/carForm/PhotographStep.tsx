import type { OwnCar } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useMe } from "../../api/me";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { usePhotoChooser } from "../../components/usePhotoChooser";
import { useAppNavigation } from "../../navigation/types";
import { useCollection, usePostsLeft } from "../../services/collection/hooks";
import { plural } from "../../utils/format";
import { CarFormBody } from "./CarFormBody";
import { CarGlance } from "./CarGlance";
import { PostsLeftNotice } from "./PostsLeftNotice";
import { BasicsSection } from "./sections/BasicsSection";
import { PhotosSection } from "./sections/PhotosSection";
import { PrivateSwitch } from "./sections/StandingSwitches";
import { useCarForm } from "./useCarForm";

function WhatBecomesPublic(): ReactElement {
  const { hideValues, subscriptionStatus } = useMe();
  const shown = hideValues ? "photos, details and notes" : "photos, details, notes and value";
  return (
    <Card title="What becomes public">
      <Text variant="small">
        Once it is posted, other collectors see this car's {shown}. What you paid and when, its
        storage place and your private note stay yours alone.
        {subscriptionStatus !== "active" && " It counts as one of your free posts."}
      </Text>
      <PrivateSwitch />
    </Card>
  );
}

interface PhotographStepProps {
  car: OwnCar;
  /** This car and those after it. */
  carsLeft: number;
  onPosted(): void;
  onSkip(): void;
}

/** One unposted car: a photo, whatever required field it lacks, and on to the next. */
export function PhotographStep({
  car,
  carsLeft,
  onPosted,
  onSkip,
}: PhotographStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { editCars, keepPhoto } = useCollection();
  const postsLeft = usePostsLeft();
  const form = useCarForm({ draftName: `photograph/${car.id}`, car, needsPhoto: true });
  const hasPhoto = useStore(form.api.store, ({ values }) => values.photoKeys.length > 0);
  const camera = usePhotoChooser({
    limit: 1,
    onPicked: async (uris) =>
      form.api.setFieldValue("photoKeys", await Promise.all(uris.map(keepPhoto))),
  });

  async function post(): Promise<void> {
    if (!(await form.submit(({ patch }) => editCars([car.id], patch)))) return;
    onPosted();
    if (postsLeft === 1 && carsLeft > 1) navigation.navigate("Paywall");
  }

  function mainButton(): ReactElement {
    if (postsLeft === 0)
      return <Button label="See the plan" onPress={() => navigation.navigate("Paywall")} />;
    if (hasPhoto)
      return (
        <Button
          label={carsLeft > 1 ? "Post and next" : "Post"}
          disabled={form.isPreparingPhoto}
          onPress={post}
        />
      );
    return (
      <Button icon="camera-outline" label="Open camera" onPress={() => camera.pick("camera")} />
    );
  }

  return (
    <Screen
      title="Photograph next"
      footer={
        <ButtonRow>
          <Button variant="outlined" label="Skip" onPress={onSkip} />
          {mainButton()}
        </ButtonRow>
      }
    >
      <CarFormBody form={form}>
        <PostsLeftNotice />
        <Card title={`${plural(carsLeft, "car")} to go`}>
          <CarGlance car={car} />
        </Card>
        <PhotosSection onBusyChange={form.setPreparingPhoto} />
        <WhatBecomesPublic />
        <BasicsSection />
      </CarFormBody>
      {camera.sheets}
    </Screen>
  );
}
