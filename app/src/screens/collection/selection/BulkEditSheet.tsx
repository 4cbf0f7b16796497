import type { CarPatch } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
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

  const { name, value } = edit;
  async function apply(): Promise<void> {
    const { patch, problem } = readBulkEdit(name, value);
    if (patch) await onApply(patch);
    else setEdit({ name, value, error: problem });
  }

  return (
    <Sheet
      {...sheet}
      onReset={() => setEdit(undefined)}
      footer={
        <>
          <Button label={`Apply to ${cars}`} onPress={apply} />
          {canBeCleared(name) && !value && (
            <Button
              variant="text"
              label={`Clear it on ${cars}`}
              onPress={() => onApply({ [name]: null })}
            />
          )}
        </>
      }
    >
      <BulkField {...edit} onChange={(typed) => setEdit({ name, value: typed })} />
    </Sheet>
  );
}
