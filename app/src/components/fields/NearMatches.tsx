import type { Manufacturer } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { nearMatches } from "../../utils/nearMatches";
import { Chip, ChipWrap } from "../Chip";
import { FieldFrame } from "./FieldFrame";

interface NearMatchesProps {
  label: string;
  name: string;
  among: Manufacturer[];
  onPick(manufacturer: Manufacturer): void;
}

export function NearMatches({ label, name, among, onPick }: NearMatchesProps): ReactElement | null {
  const matches = nearMatches(among, name);
  if (matches.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <ChipWrap>
        {matches.map((match) => (
          <Chip key={match.id} label={match.name} onPress={() => onPick(match)} />
        ))}
      </ChipWrap>
    </FieldFrame>
  );
}
