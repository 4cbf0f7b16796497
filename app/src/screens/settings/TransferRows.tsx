import type { ReactElement } from "react";
import { Row } from "../../components/Row";
import { useAppNavigation } from "../../navigation/types";

/** A collection's way in and out, which both Profile and Settings offer. */
export function TransferRows(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Row icon="download-outline" title="Import" onPress={() => navigate("Import")} />
      <Row icon="share-outline" title="Export" onPress={() => navigate("Export")} />
    </>
  );
}
