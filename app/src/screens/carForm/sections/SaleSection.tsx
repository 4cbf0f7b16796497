import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { SwitchField } from "../../../components/fields/SwitchField";
import { CarField, CarPrice } from "../CarField";
import { useFormValue } from "../formContext";

export function SaleSection(): ReactElement {
  const forSale = useFormValue("forSale");
  const currency = useFormValue("currency");
  const isOwned = useFormValue("owned");
  const isPrivate = useFormValue("private");
  const canList = isOwned && !isPrivate;
  const hint = canList
    ? "Lists it for other collectors to find."
    : "A private or wishlist car can't be for sale.";
  return (
    <Card title="Selling">
      <CarField name="forSale">
        {(field) => (
          <SwitchField {...field} label="For sale" hint={hint} disabled={!canList && !forSale} />
        )}
      </CarField>
      {forSale && (
        <>
          <CarPrice
            name="askingPrice"
            label="Asking price"
            hint={`In ${currency}, for one piece.`}
          />
          <CarField name="openToTrades">
            {(field) => <SwitchField {...field} label="Open to trades" />}
          </CarField>
        </>
      )}
    </Card>
  );
}
