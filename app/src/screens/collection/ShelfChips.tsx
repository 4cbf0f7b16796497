import { isToPhotograph } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Chip, ChipRow } from "../../components/Chip";
import { useAppNavigation } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { TO_PHOTOGRAPH } from "./shelves";

export interface ShelfChoice {
  shelf: string | undefined;
  onChoose(shelf: string | undefined): void;
}

export function ShelfChips({ shelf, onChoose }: ShelfChoice): ReactElement | null {
  const navigation = useAppNavigation();
  const { cars, albums } = useShelf();
  // Every account has albums, so with none the first download is still to come.
  if (albums.length === 0) return null;

  const offersUnposted = shelf === TO_PHOTOGRAPH || cars.some(isToPhotograph);
  const shelves = [
    { id: undefined, name: "All" },
    ...(offersUnposted ? [{ id: TO_PHOTOGRAPH, name: "To photograph" }] : []),
    ...albums,
  ];
  return (
    <ChipRow>
      {shelves.map(({ id, name }) => (
        <Chip
          key={id ?? name}
          exclusive
          label={name}
          selected={id === shelf}
          onPress={() => onChoose(id)}
        />
      ))}
      {cars.some((car) => car.sales.length > 0) && (
        <Chip icon="cash-outline" label="Sold" onPress={() => navigation.navigate("Sold")} />
      )}
    </ChipRow>
  );
}
