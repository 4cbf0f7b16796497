import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { useAppNavigation } from "../../navigation/types";
import { WhenDownloaded } from "../collection/WhenDownloaded";

/** For an album that has not been downloaded yet, or was deleted on another device. */
export function MissingAlbum(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen wide title="Album">
      <ScrollBody>
        <WhenDownloaded>
          <EmptyState
            icon="albums-outline"
            title="This album is gone"
            hint="Its cars are still in your collection."
          >
            <Button label="See your albums" onPress={() => navigation.popTo("Albums")} />
          </EmptyState>
        </WhenDownloaded>
      </ScrollBody>
    </Screen>
  );
}
