import { MAX_BOARD_PHOTOS, newThreadSchema } from "@shelfpark/contract";
import { revalidateLogic } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useBoard, useStartThread } from "../../api/boards";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { FieldFrame } from "../../components/fields/FieldFrame";
import { problemsIn, useAppForm } from "../../components/fields/form";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import type { ScreenProps } from "../../navigation/types";
import { DraftPhotos } from "./DraftPhotos";
import { usePostDraft } from "./usePostDraft";

export function NewThreadScreen({ route, navigation }: ScreenProps<"NewThread">): ReactElement {
  const { boardId } = route.params;
  const board = useBoard(boardId);
  const startThread = useStartThread(boardId);
  const draft = usePostDraft(`threadDraft/${boardId}`);
  const [resumed] = useState({ title: draft.post.title, body: draft.post.body });
  const [isPreparingPhoto, setPreparingPhoto] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const form = useAppForm({
    defaultValues: resumed,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => problemsIn(newThreadSchema, value) },
    listeners: { onChange: ({ formApi }) => draft.write(formApi.state.values) },
    async onSubmit() {
      const { id } = await draft.send(startThread);
      if (navigation.isFocused()) navigation.replace("Thread", { id });
    },
  });

  async function discard(): Promise<void> {
    await draft.discard();
    setDiscarding(false);
    navigation.goBack();
  }

  return (
    <Screen
      title="New thread"
      background="card"
      actions={
        !draft.isBlank && (
          <IconButton
            icon="trash-outline"
            label="Discard draft"
            onPress={() => setDiscarding(true)}
          />
        )
      }
      footer={
        <Button
          label={board ? `Post in ${board.name}` : "Post"}
          disabled={isPreparingPhoto}
          onPress={form.handleSubmit}
        />
      }
    >
      <ScrollBody>
        <form.AppField name="title">
          {(field) => <field.Text label="Title" placeholder="What's it about?" />}
        </form.AppField>
        <form.AppField name="body">
          {(field) => (
            <field.Text
              multiline
              label="Message"
              placeholder={board?.description}
              style={styles.message}
            />
          )}
        </form.AppField>
        <FieldFrame label="Photos" hint={`Up to ${MAX_BOARD_PHOTOS}, if you like.`}>
          <DraftPhotos draft={draft} onBusyChange={setPreparingPhoto} />
        </FieldFrame>
      </ScrollBody>
      {isDiscarding && (
        <Dialog
          destructive
          title="Discard this draft?"
          message="If you just go back, it's kept for later."
          confirmLabel="Discard"
          onConfirm={discard}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { height: 140 } });
