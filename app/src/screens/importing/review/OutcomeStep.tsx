import type { ImportPreview } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SwitchField } from "../../../components/fields/SwitchField";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { colors, radii, spacing } from "../../../constants/theme";
import { formatCount, formatMoney, plural } from "../../../utils/format";
import { FirstLines } from "../FirstLines";
import { LineNotes } from "../LineNotes";
import { ProblemNotice } from "../ProblemNotice";
import { StepCard } from "../StepCard";
import { PreviewCar } from "./PreviewCar";
import { countOpenQuestions, type StepProps } from "./steps";

function Figures({ counts, totals }: Pick<ImportPreview, "counts" | "totals">): ReactElement {
  const figures = [
    { label: "New cars", figure: formatCount(counts.new) },
    { label: "Imported before", figure: formatCount(counts.known) },
    ...totals.flatMap(({ currency, paid, worth }) => [
      { label: "Total paid", figure: formatMoney(paid, currency) },
      { label: "Total value", figure: formatMoney(worth, currency) },
    ]),
  ];
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, figure }, place) => (
        <View key={place} accessible style={styles.tile}>
          <Text variant="figure" color="accent">
            {figure}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function OutcomeStep({ preview, options, choose }: StepProps): ReactElement {
  const { rows, rowCount, counts, problems, ignored, unreadableRows, newAlbums } = preview;
  if (countOpenQuestions(preview) > 0) {
    return (
      <StepCard number={4} title="Preview" hint="Your cars show here once step 1 is answered." />
    );
  }
  return (
    <StepCard number={4} title="Preview">
      <Figures counts={counts} totals={preview.totals} />
      {newAlbums.length > 0 && (
        <Text variant="small" color="secondary">
          Creates {plural(newAlbums.length, "album")}: {newAlbums.join(", ")}
        </Text>
      )}
      {preview.forSaleRows > 0 && (
        <Notice
          icon="pricetag-outline"
          message={`Your list has ${plural(preview.forSaleRows, "car")} for sale. Asking prices are kept: add a photo, then switch on For sale.`}
        />
      )}
      <ProblemNotice
        problems={problems}
        message={`${plural(problems.length, "row")} will be skipped.`}
      />
      {unreadableRows > 0 && (
        <SwitchField
          label={`Import ${plural(unreadableRows, "unclear row")} anyway`}
          hint="What can't be read goes into the private note."
          value={options.keepUnreadable ?? false}
          onChange={(keepUnreadable) => choose({ keepUnreadable })}
        />
      )}
      {counts.deleted > 0 && (
        <SwitchField
          label={`Bring back ${plural(counts.deleted, "deleted car")}`}
          hint="Imported before, and deleted from your Collection since."
          value={options.restoreDeleted ?? false}
          onChange={(restoreDeleted) => choose({ restoreDeleted })}
        />
      )}
      <FirstLines
        title="Preview"
        items={rows}
        shown={6}
        moreLabel={rowCount > rows.length ? `See the first ${rows.length}` : undefined}
        renderItem={(row) => <PreviewCar row={row} />}
      />
      {ignored.length > 0 && (
        <View style={styles.ignored}>
          <Text role="heading" variant="label" color="secondary">
            Lines that aren't cars
          </Text>
          <LineNotes title="Not cars" notes={ignored} />
        </View>
      )}
    </StepCard>
  );
}

const panel = { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.page };

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { ...panel, flexGrow: 1, minWidth: "48%", alignItems: "center" },
  ignored: { ...panel, gap: spacing.sm },
});
