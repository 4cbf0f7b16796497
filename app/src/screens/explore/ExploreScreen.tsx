import type { ReactElement } from "react";
import { Chip } from "../../components/Chip";
import { Page } from "../../components/Page";
import { NotificationBell } from "../../components/social/NotificationBell";
import { useAppNavigation } from "../../navigation/types";
import { Feed } from "./Feed";
import { FoundCollectors } from "./FoundCollectors";
import { Masthead } from "./Masthead";
import { QuickFilters } from "./QuickFilters";
import { SearchPanel } from "./SearchPanel";
import { useSearchControls } from "./useSearchControls";

const HANDLE_BEGINNING = /^@?\w{2,20}$/;

export function ExploreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const controls = useSearchControls();
  const { q = "", following = false } = controls.search;
  return (
    <Page
      wide
      header={
        <>
          <Masthead />
          <SearchPanel
            controls={controls}
            label="Search cars or collectors"
            action={<NotificationBell />}
          >
            <Chip
              label="For Sale"
              icon="pricetag-outline"
              onPress={() => navigation.navigate("ForSale")}
            />
            <Chip
              label="Following"
              selected={following}
              onPress={() => controls.toggle("following")}
            />
            <QuickFilters controls={controls} />
          </SearchPanel>
        </>
      }
    >
      <Feed
        controls={controls}
        header={HANDLE_BEGINNING.test(q) ? <FoundCollectors q={q} /> : undefined}
      />
    </Page>
  );
}
