import type { ReactElement } from "react";
import { AppModal } from "./AppModal";
import { Header } from "./Header";
import { Page, type PageProps } from "./Page";

interface PageModalProps extends Pick<PageProps, "footer" | "children"> {
  title: string;
  onClose(): void;
}

/** A white page that slides over a screen, for a list too long for a Sheet. */
export function PageModal({ title, onClose, ...page }: PageModalProps): ReactElement {
  return (
    <AppModal animationType="slide" aria-label={title} onRequestClose={onClose}>
      <Page {...page} background="card" header={<Header title={title} onBack={onClose} />} />
    </AppModal>
  );
}
