import { hasFilters } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useAppNavigation } from "../../navigation/types";
import type { SearchControls } from "./useSearchControls";

export function NoCarsFound({ controls }: { controls: SearchControls }): ReactElement {
  const { search, filters, clear } = controls;
  const navigation = useAppNavigation();
  const isFiltered = hasFilters(filters);
  if (isFiltered || search.q) {
    return (
      <EmptyState
        icon="search-outline"
        title="No cars match"
        hint={
          isFiltered
            ? "Try fewer filters, or other words."
            : "Search by make, model, casting or item number."
        }
      >
        <Button label={isFiltered ? "Clear filters" : "Show all cars"} onPress={clear} />
      </EmptyState>
    );
  }
  if (search.wishlist) {
    return (
      <EmptyState
        icon="star-outline"
        title="Nothing on your wishlist is for sale"
        hint="Give each wishlist car its manufacturer, and its item number or its scale, make and model. Matches show up here."
      />
    );
  }
  if (search.following) {
    return (
      <EmptyState
        icon="people-outline"
        title="No cars from collectors you follow"
        hint="Tap a collector's name under any car, then Follow."
      />
    );
  }
  if (search.forSale) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title="Nothing for sale yet"
        hint="Got a spare? Open it in your collection and mark it for sale."
      />
    );
  }
  return (
    <EmptyState
      icon="car-sport-outline"
      title="Nobody has posted yet"
      hint="Yours can be the first car here."
    >
      <Button label="Post a car" onPress={() => navigation.navigate("AddCar")} />
    </EmptyState>
  );
}
