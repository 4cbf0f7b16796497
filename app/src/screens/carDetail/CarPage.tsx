import { carTitle } from "@shelfpark/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import type { ShownCar } from "../../components/cars/ribbonsOf";
import { IconButton } from "../../components/IconButton";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Page } from "../../components/Page";
import { CommentList } from "../../components/social/CommentList";
import { useShareCar } from "../../components/social/useShareCar";
import { Text } from "../../components/Text";
import { colors, shadow, spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { Carousel, CAROUSEL_HEIGHT } from "./Carousel";
import { CarSummary } from "./CarSummary";
import { publicFacts } from "./facts";
import { FactsCard } from "./FactsCard";

interface CarPageProps {
  car: ShownCar;
  canShare: boolean;
  hasComments: boolean;
  menu: (SheetAction | false)[];
  /** Under the photos, before anything else. */
  notice?: ReactNode;
  /** The sticky bar. */
  bar: ReactNode;
  /** Cards between the details and the comments. */
  children: ReactNode;
}

/** What one's own car and anyone else's have in common. */
export function CarPage({
  car,
  canShare,
  hasComments,
  menu,
  notice,
  bar,
  children,
}: CarPageProps): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const shareCar = useShareCar();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isPastPhotos, setPastPhotos] = useState(false);
  const disc = isPastPhotos ? undefined : "card";

  return (
    <Page
      footer={bar}
      header={
        <View style={[styles.statusBar, { paddingTop: top }]}>
          <OfflineNotice />
        </View>
      }
    >
      <View style={[styles.topBar, isPastPhotos && styles.solid]}>
        <IconButton icon="arrow-back" label="Back" disc={disc} onPress={navigation.goBack} />
        <Text
          variant="title"
          color="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {isPastPhotos && carTitle(car)}
        </Text>
        {canShare && (
          <IconButton
            icon="share-outline"
            label="Share"
            disc={disc}
            onPress={() => shareCar(car)}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          disc={disc}
          onPress={() => setMenuOpen(true)}
        />
      </View>
      <CommentList
        carId={car.id}
        ownerId={car.ownerId}
        enabled={hasComments}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y > CAROUSEL_HEIGHT - TOUCH_TARGET)
        }
        header={
          <>
            <Carousel photoKeys={car.photoKeys} />
            {notice ? <View style={styles.notice}>{notice}</View> : null}
            <CarSummary car={car} />
            <View style={styles.cards}>
              <FactsCard
                title="Details"
                facts={publicFacts(car)}
                note={{ label: "Notes", text: car.notes }}
              />
              {children}
            </View>
          </>
        }
      />
      <ActionSheet
        title={carTitle(car)}
        visible={isMenuOpen}
        actions={menu}
        onClose={() => setMenuOpen(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.card },
  topBar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    pointerEvents: "box-none",
  },
  solid: { ...shadow, backgroundColor: colors.card, pointerEvents: "auto" },
  title: { flex: 1, pointerEvents: "none" },
  notice: { padding: spacing.lg, paddingBottom: 0, backgroundColor: colors.card },
  cards: { padding: spacing.lg, gap: spacing.lg },
});
