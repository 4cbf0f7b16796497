import { useStore } from "@tanstack/react-form";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { spacing } from "../../constants/theme";
import { CarFormBody } from "./CarFormBody";
import type { CarForm } from "./useCarForm";

interface DraftProps {
  form: CarForm;
  onDiscarded(): void;
}

function DiscardDraft({ form, onDiscarded }: DraftProps): ReactElement | null {
  const [asking, setAsking] = useState(false);
  const isDirty = useStore(form.api.store, (state) => state.isDirty);
  if (!isDirty && !form.isResumed) return null;
  return (
    <>
      <Button
        variant="link"
        label="Start over"
        maxTextScale={1.1}
        onPress={() => setAsking(true)}
        style={styles.startOver}
      />
      {asking && (
        <Dialog
          destructive
          title="Start over?"
          message="What you haven't saved here is discarded, new photos included."
          confirmLabel="Discard"
          onConfirm={() => form.discardDraft().then(onDiscarded)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The frame that adding and editing share. Leaving it asks nothing, as the draft is kept. */
export function CarFormScreen({
  title,
  footer,
  children,
  ...draft
}: DraftProps & { title: string; footer: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Screen
      title={title}
      actions={<DiscardDraft {...draft} />}
      footer={footer}
      subheader={
        draft.form.isResumed && (
          <Notice
            slim
            icon="document-text-outline"
            message="Your unsaved draft is back as you left it."
          />
        )
      }
    >
      <CarFormBody form={draft.form}>{children}</CarFormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  startOver: { marginRight: spacing.md },
});
