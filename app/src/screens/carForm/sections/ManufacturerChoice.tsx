import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ManufacturerField } from "../../../components/fields/ManufacturerField";
import { useShelf } from "../../../services/collection/hooks";
import { RequestManufacturerSheet, type Choice } from "../../requests/RequestManufacturerSheet";
import { CarField } from "../CarField";
import { useFormApi, useFormValue } from "../formContext";

const RECENT_COUNT = 5;

function useRecentManufacturerIds(): string[] {
  const { cars } = useShelf();
  return useMemo(() => {
    const ids = new Set<string>();
    for (const { manufacturerId } of cars) {
      if (manufacturerId) ids.add(manufacturerId);
      if (ids.size === RECENT_COUNT) break;
    }
    return [...ids];
  }, [cars]);
}

function RequestLink(sheet: { typed: string; onChosen(choice: Choice): void }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="add-circle-outline"
        label="Request a manufacturer"
        onPress={() => setAsking(true)}
      />
      {asking && <RequestManufacturerSheet {...sheet} onClose={() => setAsking(false)} />}
    </>
  );
}

export function ManufacturerChoice(): ReactElement {
  const form = useFormApi();
  const requested = useFormValue("requestedManufacturer");
  const recentIds = useRecentManufacturerIds();

  function choose({ manufacturerId, requestedManufacturer }: Choice): void {
    form.setFieldValue("requestedManufacturer", requestedManufacturer);
    form.setFieldValue("manufacturerId", manufacturerId);
  }

  return (
    <CarField name="manufacturerId">
      {(field) => (
        <ManufacturerField
          {...field}
          recentIds={recentIds}
          hint={requested ? `Moves to ${requested} once your request is approved.` : undefined}
          onChange={(manufacturerId) => choose({ manufacturerId, requestedManufacturer: null })}
          renderFooter={({ typed, close }) => (
            <RequestLink
              typed={typed}
              onChosen={(choice) => {
                choose(choice);
                close();
              }}
            />
          )}
        />
      )}
    </CarField>
  );
}
