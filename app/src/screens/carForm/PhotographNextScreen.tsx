import { carTitle, isToPhotograph } from "@shelfpark/contract";
import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { plural } from "../../utils/format";
import { OnceShelfLoaded } from "./OnceShelfLoaded";
import { PhotographStep } from "./PhotographStep";

export function PhotographNextScreen({ navigation }: ScreenProps<"PhotographNext">): ReactElement {
  const { cars } = useShelf();
  const toast = useToast();
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  const unposted = useMemo(() => cars.filter(isToPhotograph), [cars]);
  const ahead = unposted.filter(({ id }) => !skippedIds.has(id));
  const [car] = ahead;

  if (car) {
    return (
      <PhotographStep
        key={car.id}
        car={car}
        carsLeft={ahead.length}
        onPosted={() => toast.show(`Saved ${carTitle(car)}.`)}
        onSkip={() => setSkippedIds(new Set(skippedIds).add(car.id))}
      />
    );
  }
  return (
    <Screen title="Photograph next">
      <OnceShelfLoaded>
        {unposted.length > 0 ? (
          <EmptyState
            icon="camera-outline"
            title="That was the last one"
            hint={`You skipped ${plural(unposted.length, "car")}.`}
          >
            <Button label="Go through again" onPress={() => setSkippedIds(new Set())} />
          </EmptyState>
        ) : (
          <EmptyState icon="checkmark-circle-outline" title="Every car you own has a photo">
            <Button label="Done" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </OnceShelfLoaded>
    </Screen>
  );
}
