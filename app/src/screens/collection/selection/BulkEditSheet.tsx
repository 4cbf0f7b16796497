import type { CarPatch } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { SwitchField } from "../../../components/fields/SwitchField";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { plural } from "../../../utils/format";
import { BULK_FIELD_LABELS, canBeCleared, readBulkEdit, type BulkFieldName } from "./bulkEdit";
import { BulkField } from "./BulkField";

interface BulkEditSheetProps {
  count: number;
  onApply(patch: CarPatch): Promise<void>;
  onClose(): void;
}

interface Edit {
  name: BulkFieldName;
  value: string | null;
  error?: string;
  clears?: boolean;
}

/** Asks which field to change, and then for its new value. */
export function BulkEditSheet({ count, onApply, onClose }: BulkEditSheetProps): ReactElement {
  const [edit, setEdit] = useState<Edit>();
  const cars = plural(count, "car");
  const sheet = { title: `Change ${cars}`, onClose };

  if (!edit) {
    return (
      <Sheet {...sheet} flush>
        {(Object.keys(BULK_FIELD_LABELS) as BulkFieldName[]).map((name) => (
          <Row
            key={name}
            title={BULK_FIELD_LABELS[name]}
            onPress={() => setEdit({ name, value: null })}
          />
        ))}
      </Sheet>
    );
  }

  const { name, value, error, clears = false } = edit;
  async function apply(): Promise<void> {
    if (clears) return onApply({ [name]: null });
    const { patch, problem } = readBulkEdit(name, value);
    if (patch) await onApply(patch);
    else setEdit({ name, value, error: problem });
  }

  return (
    <Sheet
      {...sheet}
      onBack={() => setEdit(undefined)}
      footer={<Button label={`Apply to ${cars}`} onPress={apply} />}
    >
      {!clears && (
        <BulkField
          name={name}
          value={value}
          error={error}
          onChange={(typed) => setEdit({ name, value: typed })}
        />
      )}
      {canBeCleared(name) && (
        <SwitchField
          label={`Clear the ${BULK_FIELD_LABELS[name].toLowerCase()}`}
          hint="Leaves it empty on every selected car."
          value={clears}
          onChange={(isOn) => setEdit({ name, value, clears: isOn })}
        />
      )}
    </Sheet>
  );
}
