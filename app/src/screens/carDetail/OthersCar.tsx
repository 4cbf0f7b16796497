import type { Car } from "@shelfpark/contract";
import { randomUUID } from "expo-crypto";
import { useMemo, useState, type ReactElement } from "react";
import { useOpenCar } from "../../api/cars";
import { useCatalog } from "../../api/catalog";
import type { SheetAction } from "../../components/ActionSheet";
import { Button } from "../../components/Button";
import { ReportSheet } from "../../components/ReportSheet";
import { CollectorRow } from "../../components/social/CollectorRow";
import { LikeButton } from "../../components/social/LikeButton";
import { useToast } from "../../components/Toast";
import { useAppNavigation } from "../../navigation/types";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { wishFor } from "../carForm/templates";
import { useDuplicates } from "../carForm/useDuplicates";
import { ActionBar } from "./ActionBar";
import { CarPage } from "./CarPage";

function useWishlistAction(car: Car): SheetAction {
  const { addCar } = useCollection();
  const catalog = useCatalog();
  const openCar = useOpenCar();
  const toast = useToast();
  const { cars } = useShelf();
  const planned = useMemo(() => cars.filter(({ owned }) => !owned), [cars]);
  const [wish] = useDuplicates(car, planned);
  if (wish) return { label: "On your Wishlist", icon: "bookmark", onPress: () => openCar(wish) };
  return {
    label: "Add to wishlist",
    icon: "bookmark-outline",
    async onPress() {
      await addCar({ ...wishFor(car, catalog), id: randomUUID() });
      toast.show("Added to your Wishlist.");
    },
  };
}

export function OthersCar({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const wishlistAction = useWishlistAction(car);
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <CarPage
        car={car}
        canShare
        hasComments
        menu={[
          wishlistAction,
          {
            label: "Report",
            icon: "flag-outline",
            destructive: true,
            onPress: () => setReporting(true),
          },
        ]}
        bar={
          <ActionBar likes={<LikeButton car={car} />}>
            <Button
              icon="chatbubble-outline"
              label={car.forSale ? "Contact seller" : "Message owner"}
              onPress={() => navigation.push("Chat", { userId: car.ownerId, carId: car.id })}
            />
          </ActionBar>
        }
      >
        <CollectorRow user={car.owner} />
      </CarPage>
      {reporting && (
        <ReportSheet targetType="car" targetId={car.id} onClose={() => setReporting(false)} />
      )}
    </>
  );
}
