import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { ButtonPair } from "../../components/ButtonPair";

interface Option {
  label: string;
  onPress(): unknown;
}

/** The two buttons at the foot of a queue's card. */
export function Verdict({ decline, act }: { decline: Option; act: Option }): ReactElement {
  return (
    <ButtonPair>
      <Button variant="outlined" {...decline} />
      <Button {...act} />
    </ButtonPair>
  );
}
