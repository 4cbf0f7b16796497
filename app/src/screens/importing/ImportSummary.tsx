import type { ImportResult } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { useAppNavigation } from "../../navigation/types";
import { plural } from "../../utils/format";
import { TO_PHOTOGRAPH } from "../collection/shelves";
import { ProblemNotice } from "./ProblemNotice";
import { UndoDialog } from "./UndoDialog";

interface ImportSummaryProps {
  result: ImportResult;
  onLeave(): void;
}

export function ImportSummary({ result, onLeave }: ImportSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const [isUndoing, setUndoing] = useState(false);
  const { created, skipped, problems } = result;
  const repeats = skipped - problems.length;
  const before = repeats > 0 ? ` ${plural(repeats, "row")} had been imported before.` : "";
  const showCars = (): void =>
    navigation.popTo("Tabs", { screen: "Collection", params: { shelf: TO_PHOTOGRAPH } });

  return (
    <Screen title="Import" footer={<Button label="See your cars" onPress={showCars} />}>
      <ScrollBody>
        <EmptyState
          icon="checkmark-circle-outline"
          title={`${plural(created, "car")} imported`}
          hint={`Find them in your Collection, under “To\u00a0photograph”.${before}`}
        >
          <Button variant="outlined" label="Import more" onPress={onLeave} />
          {created > 0 && (
            <Button variant="text" label="Undo this import" onPress={() => setUndoing(true)} />
          )}
        </EmptyState>
        <ProblemNotice
          problems={problems}
          message={`Skipped ${plural(problems.length, "row")}. Fix your list and import it again: only what is missing will be added.`}
        />
      </ScrollBody>
      {isUndoing && (
        <UndoDialog past={result} onClose={() => setUndoing(false)} onUndone={onLeave} />
      )}
    </Screen>
  );
}
