import { Fragment, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { formatCount } from "../../utils/format";
import { ListModal } from "./ListModal";

interface FirstLinesProps<Item> {
  title: string;
  items: Item[];
  shown: number;
  moreLabel?: string;
  renderItem(item: Item): ReactElement;
}

/** The start of a list that may run to thousands, and a way to see all of it. */
export function FirstLines<Item extends { line: number }>({
  shown,
  moreLabel,
  ...list
}: FirstLinesProps<Item>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { items, renderItem } = list;
  return (
    <>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.line}>{renderItem(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          variant="text"
          label={moreLabel ?? `See all ${formatCount(items.length)}`}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <ListModal {...list} onClose={() => setOpen(false)} />}
    </>
  );
}
