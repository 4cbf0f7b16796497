import { useState, type ReactElement } from "react";
import { useOpenCar } from "../../api/cars";
import { useCollector, useCollectorCars } from "../../api/profiles";
import { useBlockingError } from "../../api/useBlockingError";
import { PagedCarGrid } from "../../components/cars/CarGrid";
import { NEWEST_FIRST, SortBar } from "../../components/cars/SortBar";
import { EmptyState } from "../../components/EmptyState";
import { ErrorPage } from "../../components/ErrorPage";
import { Screen } from "../../components/Screen";
import { CollectorMenu } from "../../components/social/CollectorMenu";
import type { ScreenProps } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { IdentityCard, IdentitySkeleton } from "./IdentityCard";
import { OwnPublicGrid } from "./OwnPublicGrid";

export function CollectorScreen({ route, navigation }: ScreenProps<"Collector">): ReactElement {
  const { id } = route.params;
  const isOneself = useAccount().userId === id;
  const [ordering, setOrdering] = useState(NEWEST_FIRST);
  const collector = useCollector(id);
  const cars = useCollectorCars(id, ordering, { enabled: !isOneself });
  const error = useBlockingError(collector);
  const openCar = useOpenCar();
  const user = collector.data;

  const grid = {
    onPress: openCar,
    header: user ? (
      <>
        <IdentityCard user={user} />
        {user.carCount > 0 && (
          <SortBar count={user.carCount} ordering={ordering} onChange={setOrdering} />
        )}
      </>
    ) : (
      <IdentitySkeleton />
    ),
    empty: (
      <EmptyState
        icon="car-sport-outline"
        title="No cars on show yet"
        hint={`The cars ${isOneself ? "you" : "they"} post will show up here.`}
      />
    ),
  };

  function refetchBoth(): ReturnType<typeof cars.refetch> {
    void collector.refetch();
    return cars.refetch();
  }

  function renderBody(): ReactElement {
    if (error) return <ErrorPage error={error} onRetry={refetchBoth} />;
    if (isOneself) return <OwnPublicGrid {...grid} ordering={ordering} />;
    return <PagedCarGrid {...grid} query={{ ...cars, refetch: refetchBoth }} />;
  }

  return (
    <Screen
      red
      wide
      title={isOneself ? "Your profile" : "Collector"}
      actions={
        user &&
        !error &&
        !isOneself && (
          // The screens that led here mostly show the blocked collector too.
          <CollectorMenu user={user} label="More options" onBlocked={() => navigation.popToTop()} />
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
