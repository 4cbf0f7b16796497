import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { ReportSheet } from "../../components/ReportSheet";

interface MessageReport {
  start(): void;
  /** These two are there only while a message is being chosen. */
  pick?(messageId: string): void;
  prompt?: ReactElement;
}

export function useMessageReport(): MessageReport {
  const [isChoosing, setChoosing] = useState(false);
  const [messageId, setMessageId] = useState<string>();
  const start = (): void => setChoosing(true);
  if (!isChoosing) return { start };

  function end(): void {
    setChoosing(false);
    setMessageId(undefined);
  }

  const prompt = (
    <>
      <Notice icon="flag-outline" message="Tap the flag beside the message you want to report." />
      <Button variant="neutral" label="Cancel" onPress={end} />
      {messageId && <ReportSheet targetType="message" targetId={messageId} onClose={end} />}
    </>
  );
  return { start, pick: setMessageId, prompt };
}
