import type { PastImport } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { usePastImports } from "../../api/imports";
import { Card } from "../../components/Card";
import { formatAge, plural } from "../../utils/format";
import { FileRow } from "./FileRow";
import { UndoDialog } from "./UndoDialog";

export function PastImports(): ReactElement | null {
  const imports = usePastImports();
  const [undoing, setUndoing] = useState<PastImport>();
  if (imports.length === 0) return null;
  return (
    <Card title="Recent imports">
      {imports.map((past) => (
        <FileRow
          key={past.id}
          name={past.fileName}
          detail={`${plural(past.created, "car")} · ${formatAge(past.createdAt)}`}
          action="Undo"
          onPress={() => setUndoing(past)}
        />
      ))}
      {undoing && <UndoDialog past={undoing} onClose={() => setUndoing(undefined)} />}
    </Card>
  );
}
