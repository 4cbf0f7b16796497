import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import type { AlbumInfo } from "@shelfpark/contract";
import { useCallback } from "react";
import type { TabParams } from "../../navigation/types";
import { useAlbums } from "../../services/collection/hooks";
import type { ShelfChoice } from "./ShelfChips";
import { TO_PHOTOGRAPH } from "./shelves";

type Tab = BottomTabScreenProps<TabParams, "Collection">;

/** The shelf in the tab's address. An album that is gone gives way to the whole collection. */
export function useChosenShelf(): ShelfChoice & { album: AlbumInfo | undefined } {
  const navigation = useNavigation<Tab["navigation"]>();
  const asked = useRoute<Tab["route"]>().params?.shelf;
  const album = useAlbums().find(({ id }) => id === asked);
  const onChoose = useCallback((shelf?: string) => navigation.setParams({ shelf }), [navigation]);
  return { shelf: asked === TO_PHOTOGRAPH ? asked : album?.id, album, onChoose };
}
