import { MAX_IMPORT_MB, routes } from "@shelfpark/contract";
import { getDocumentAsync } from "expo-document-picker";
import { ExplainedError } from "../../api/errors";
import type { ImportSource } from "../../api/imports";
import { filePart, textPart } from "../../services/platform/fileParts";

export const PASTED_NAME = "Pasted list";

/** Nothing, if the collector closes the picker. */
export async function pickSource(): Promise<ImportSource | undefined> {
  // Any type: phones disagree on what a CSV file is, and would grey it out.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return undefined;
  const { uri, name, size = 0, mimeType } = assets[0];
  if (size > routes.createImport.upload.maxBytes) {
    throw new ExplainedError(
      `A file can be up to ${MAX_IMPORT_MB} MB. Split it, or save it without its pictures.`,
    );
  }
  const file = await filePart(uri, name, mimeType || "application/octet-stream");
  return { chosenAt: Date.now(), name, file };
}

export function pastedSource(text: string): ImportSource {
  return { chosenAt: Date.now(), name: PASTED_NAME, file: textPart(text, PASTED_NAME) };
}
