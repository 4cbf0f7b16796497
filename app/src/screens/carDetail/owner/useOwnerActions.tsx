import type { CarPatch } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import type { SheetAction } from "../../../components/ActionSheet";
import { AlbumSheet } from "../../../components/cars/AlbumSheet";
import type { IconName } from "../../../components/Icon";
import { useToast } from "../../../components/Toast";
import { useAppNavigation } from "../../../navigation/types";
import { useCollection } from "../../../services/collection/hooks";
import type { ShelfCar } from "../../../services/collection/types";
import { DeleteCarDialog } from "./DeleteCarDialog";
import { ListingSheet } from "./ListingSheet";
import { offeredActions, type ActionName } from "./offeredActions";
import { SoldSheet } from "./SoldSheet";

interface OwnerActions {
  bar: SheetAction[];
  menu: SheetAction[];
  /** The sheet or dialog that an action has opened. */
  opened: ReactElement | undefined;
}

function action(label: string, icon: IconName, onPress: () => unknown): SheetAction {
  return { label, icon, onPress };
}

export function useOwnerActions(car: ShelfCar): OwnerActions {
  const navigation = useAppNavigation();
  const { editCars } = useCollection();
  const toast = useToast();
  const [open, setOpen] = useState<"albums" | "listing" | "sold" | "delete">();
  const close = (): void => setOpen(undefined);
  const edit = (): void => navigation.push("EditCar", { id: car.id });
  const change = (patch: CarPatch, done: string) => () =>
    editCars([car.id], patch).then(() => toast.show(done));

  const actions: Record<ActionName, SheetAction> = {
    edit: action("Edit", "create-outline", edit),
    addPhoto: action("Add a photo", "camera-outline", edit),
    gotIt: action(
      "Got it",
      "checkmark-circle-outline",
      change({ owned: true }, "Moved from your Wishlist to your collection."),
    ),
    albums: action("Add to album", "albums-outline", () => setOpen("albums")),
    list: action("Mark for sale", "pricetag-outline", () => setOpen("listing")),
    editListing: action("Edit listing", "pricetag-outline", () => setOpen("listing")),
    endListing: action(
      "End listing",
      "close-circle-outline",
      change({ forSale: false }, "The listing has ended."),
    ),
    sell: action("Mark as sold", "cash-outline", () => setOpen("sold")),
    hide: action(
      "Make private",
      "lock-closed-outline",
      change({ private: true }, "Now only you can see this car."),
    ),
    show: action(
      "Make public",
      "lock-open-outline",
      change({ private: false }, "This car is no longer private."),
    ),
    copy: action("Add one like this", "copy-outline", () =>
      navigation.push("AddCar", { likeId: car.id }),
    ),
    delete: { ...action("Delete", "trash-outline", () => setOpen("delete")), destructive: true },
  };
  const sheets = {
    albums: (
      <AlbumSheet
        albumIds={car.albumIds}
        onSave={(albumIds) => editCars([car.id], { albumIds })}
        onClose={close}
      />
    ),
    listing: <ListingSheet car={car} onClose={close} />,
    sold: <SoldSheet car={car} onClose={close} />,
    delete: <DeleteCarDialog car={car} onClose={close} />,
  };

  const { bar, menu } = offeredActions(car);
  return {
    bar: bar.map((name) => actions[name]),
    menu: menu.map((name) => actions[name]),
    opened: open && sheets[open],
  };
}
