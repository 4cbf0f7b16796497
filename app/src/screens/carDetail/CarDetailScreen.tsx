import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCar } from "../../api/cars";
import { useComments } from "../../api/comments";
import { isNotFound } from "../../api/errors";
import { useBlockingError } from "../../api/useBlockingError";
import { ErrorPage } from "../../components/ErrorPage";
import { GoneState } from "../../components/GoneState";
import { Screen } from "../../components/Screen";
import { Bone, Skeleton } from "../../components/Skeleton";
import { radii, spacing } from "../../constants/theme";
import type { ScreenProps } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { collectionQuery, useShelfCar } from "../../services/collection/hooks";
import { useCarouselHeight } from "./Carousel";
import { OthersCar } from "./OthersCar";
import { OwnersCar } from "./owner/OwnersCar";

function CarSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height={useCarouselHeight(true)} borderRadius={0} />
      <View style={styles.bones}>
        <Bone width="70%" height={20} />
        <Bone width="35%" height={28} />
        <Bone height={88} borderRadius={radii.card} />
      </View>
    </Skeleton>
  );
}

/** One's own car that the device lacks: new from another device, or deleted on this one. */
function NotOnShelf(): ReactElement {
  const sync = useQuery(collectionQuery(useAccount().collection));
  if (sync.isFetching) return <CarSkeleton />;
  if (sync.error) return <ErrorPage error={sync.error} onRetry={sync.refetch} />;
  return <GoneState title="This car is no longer in your collection." />;
}

function FromServer({ id }: { id: string }): ReactElement {
  const { userId } = useAccount();
  const query = useCar(id);
  // Opened from a link, the comments would else be asked for only once the car is here.
  useComments(id, query.isPending);
  const error = useBlockingError(query);
  const car = isNotFound(query.error) ? undefined : query.data;
  // A car that is on screen stays there when the signal drops.
  if (car && car.ownerId !== userId) return <OthersCar car={car} />;

  const waiting = car ? <NotOnShelf /> : <CarSkeleton />;
  return (
    <Screen title="Car">
      {error ? <ErrorPage error={error} onRetry={query.refetch} /> : waiting}
    </Screen>
  );
}

export function CarDetailScreen({ route }: ScreenProps<"CarDetail">): ReactElement {
  const { id } = route.params;
  const ownCar = useShelfCar(id);
  return ownCar ? <OwnersCar key={id} car={ownCar} /> : <FromServer key={id} id={id} />;
}

const styles = StyleSheet.create({ bones: { padding: spacing.lg, gap: spacing.lg } });
