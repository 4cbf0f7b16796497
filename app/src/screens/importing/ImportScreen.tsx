import { useState, type ReactElement } from "react";
import type { ImportSource } from "../../api/imports";
import { useStoredState } from "../../services/storage/useStoredState";
import { ChooseSource } from "./ChooseSource";
import { ImportFlow } from "./ImportFlow";
import { PASTED_NAME } from "./sources";

export function ImportScreen(): ReactElement {
  const [source, setSource] = useState<ImportSource>();
  const [pasted, setPasted] = useStoredState("pastedList", "");
  if (!source) return <ChooseSource pasted={pasted} onPaste={setPasted} onChosen={setSource} />;
  return (
    <ImportFlow
      source={source}
      onLeave={() => setSource(undefined)}
      onImported={({ problems }) => {
        // A list with skipped lines is kept, so that they can be put right.
        if (source.name === PASTED_NAME && problems.length === 0) void setPasted("");
      }}
    />
  );
}
