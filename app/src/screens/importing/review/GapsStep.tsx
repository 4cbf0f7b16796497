import { OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ManufacturerField } from "../../../components/fields/ManufacturerField";
import { Text } from "../../../components/Text";
import { StepCard } from "../StepCard";
import { DefaultFields } from "./DefaultFields";
import type { StepProps } from "./steps";

export function GapsStep(step: StepProps): ReactElement {
  const { preview, options, choose } = step;
  const { lacking, unlistedManufacturers } = preview;
  const chosen = new Map(Object.entries(options.manufacturers ?? {}));
  const hasGaps = unlistedManufacturers.length > 0 || Object.values(lacking).some(Boolean);
  return (
    <StepCard number={3} title="Fill the gaps">
      <DefaultFields {...step} />
      {unlistedManufacturers.map((name) => (
        <ManufacturerField
          key={name}
          label={`File “${name}” under`}
          hint="It isn't a listed manufacturer. Under Other, its cars keep that name."
          value={chosen.get(name) ?? OTHER_MANUFACTURER_ID}
          onChange={(id) => choose({ manufacturers: { ...options.manufacturers, [name]: id } })}
        />
      ))}
      {!hasGaps && (
        <Text variant="small" color="secondary">
          There are none: your list says it all.
        </Text>
      )}
    </StepCard>
  );
}
