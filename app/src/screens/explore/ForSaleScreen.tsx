import type { ReactElement } from "react";
import { Chip } from "../../components/Chip";
import { Header } from "../../components/Header";
import { Page } from "../../components/Page";
import type { ScreenProps } from "../../navigation/types";
import { Feed } from "./Feed";
import { QuickFilters } from "./QuickFilters";
import { SearchPanel } from "./SearchPanel";
import { useSearchControls } from "./useSearchControls";

export function ForSaleScreen({ navigation }: ScreenProps<"ForSale">): ReactElement {
  const controls = useSearchControls({ forSale: true });
  return (
    <Page
      wide
      header={
        <>
          <Header title="For Sale" onBack={navigation.goBack} />
          <SearchPanel controls={controls} label="Search cars for sale" without={["forSale"]}>
            <Chip
              label="On my wishlist"
              selected={controls.search.wishlist ?? false}
              onPress={() => controls.toggle("wishlist")}
            />
            <QuickFilters controls={controls} />
          </SearchPanel>
        </>
      }
    >
      <Feed controls={controls} />
    </Page>
  );
}
