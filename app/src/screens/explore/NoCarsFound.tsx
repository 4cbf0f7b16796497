import { hasFilters } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useAppNavigation } from "../../navigation/types";
import type { SearchControls } from "./useSearchControls";

export function NoCarsFound({ controls }: { controls: SearchControls }): ReactElement {
  const { search, filters, clear, toggle } = controls;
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
        icon="bookmark-outline"
        title="Nothing on your wishlist is for sale"
        hint="Matching cars show up here. A wish matches best with its manufacturer and item number."
      >
        <Button label="Show all for sale" onPress={() => toggle("wishlist")} />
      </EmptyState>
    );
  }
  if (search.following) {
    return (
      <EmptyState
        icon="people-outline"
        title="No cars from collectors you follow"
        hint="Tap a collector's name under any car, then Follow."
      >
        <Button label="Show all cars" onPress={() => toggle("following")} />
      </EmptyState>
    );
  }
  if (search.forSale) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title="Nothing for sale yet"
        hint="Got a spare? Open it in your collection and mark it for sale."
      >
        <Button
          label="Open your collection"
          onPress={() => navigation.popTo("Tabs", { screen: "Collection" })}
        />
      </EmptyState>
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
