import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useAccount, type Account } from "../../services/account";
import type { CarFormValues } from "./formValues";

/** Only what was changed is kept, so a draft undoes no later edit to the car's other fields. */
type Changes = Partial<CarFormValues>;

interface StoredDraft {
  newCarId: string;
  changes: Changes;
}

interface CarDraft {
  /** The id that the car gets, if it is new. */
  newCarId: string;
  /** What an earlier visit left. */
  resumed: Changes | undefined;
  keep(changes: Changes): Promise<void>;
  end(): Promise<void>;
}

function openDraft({ values, collection }: Account, name: string): CarDraft {
  const key = `carDraft/${name}`;
  const stored = values.get(key) as StoredDraft | undefined;
  // The app may have been killed between saving a new car and ending its draft.
  const unsaved = stored && !collection.view().car(stored.newCarId) ? stored : undefined;
  const newCarId = unsaved?.newCarId ?? randomUUID();
  let hasEnded = false;

  return {
    newCarId,
    resumed: unsaved?.changes,
    async keep(changes) {
      if (hasEnded) return;
      const isEmpty = Object.keys(changes).length === 0;
      await values.set(key, isEmpty ? undefined : ({ newCarId, changes } satisfies StoredDraft));
    },
    end() {
      hasEnded = true;
      return values.set(key, undefined);
    },
  };
}

/** Not subscribed to: a draft is written with each keystroke, which should redraw one field. */
export function useCarDraft(name: string): CarDraft {
  const account = useAccount();
  const [draft] = useState(() => openDraft(account, name));
  return draft;
}
