import { memo, type ReactElement } from "react";
import { DescriptionSection } from "./DescriptionSection";
import { MoreDetailsSection } from "./MoreDetailsSection";
import { SaleSection } from "./SaleSection";
import { ShelfSection } from "./ShelfSection";
import { ValueSection } from "./ValueSection";

/** All that a beginner can scroll past. */
export const OptionalSections = memo(function OptionalSections({
  isSold = false,
}: {
  isSold?: boolean;
}): ReactElement {
  return (
    <>
      <ValueSection />
      <DescriptionSection />
      <ShelfSection />
      {!isSold && <SaleSection />}
      <MoreDetailsSection isSold={isSold} />
    </>
  );
});
