import type { Board } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useBoards } from "../../api/boards";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { cardLook } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Icon, type IconName } from "../../components/Icon";
import { IconDisc } from "../../components/IconDisc";
import { QueryList } from "../../components/QueryList";
import { RowsSkeleton } from "../../components/Skeleton";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { formatAge } from "../../utils/format";

const ICONS: Record<string, IconName> = {
  Finds: "sparkles-outline",
  Customs: "color-palette-outline",
  Trading: "swap-horizontal-outline",
};

function BoardCard({ board }: { board: Board }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Board", { id: board.id })} style={cardLook}>
      <View style={styles.line}>
        <IconDisc icon={ICONS[board.name] ?? "chatbubbles-outline"} size={48} />
        <View style={styles.fill}>
          <Text variant="strong" color="heading">
            {board.name}
          </Text>
          <Text variant="small" color="secondary">
            {board.description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      <View style={[styles.line, styles.latest]}>
        <Text
          variant="small"
          color={board.latestTitle ? "text" : "secondary"}
          numberOfLines={1}
          style={styles.fill}
        >
          {board.latestTitle ?? "Start the conversation"}
        </Text>
        {board.lastActivityAt ? (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            {formatAge(board.lastActivityAt)}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export function BoardList(): ReactElement {
  const boards = useBoards();
  useRefetchOnFocus(boards);
  return (
    <QueryList
      query={boards}
      renderItem={(board) => <BoardCard board={board} />}
      skeleton={<RowsSkeleton count={4} />}
      empty={<EmptyState icon="chatbubbles-outline" title="No boards yet" />}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  latest: { borderTopWidth: 1, borderTopColor: colors.hairline },
  fill: { flex: 1 },
});
