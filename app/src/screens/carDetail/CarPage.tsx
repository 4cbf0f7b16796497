import { carTitle } from "@shelfpark/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import type { ShownCar } from "../../components/cars/ribbonsOf";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Page } from "../../components/Page";
import { CommentList } from "../../components/social/CommentList";
import { useShareCar } from "../../components/social/useShareCar";
import { colors, spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAccount } from "../../services/account";
import { Carousel, useCarouselHeight } from "./Carousel";
import { CarSummary } from "./CarSummary";
import { publicFacts } from "./facts";
import { FactsCard } from "./FactsCard";
import { TopBar } from "./TopBar";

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
  const { top } = useSafeAreaInsets();
  const isOwn = car.ownerId === useAccount().userId;
  const shareCar = useShareCar();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isPastPhotos, setPastPhotos] = useState(false);
  const photosHeight = useCarouselHeight(car.photoKeys.length > 0);

  return (
    <Page
      footer={bar}
      header={
        <View style={[styles.statusBar, { paddingTop: top }]}>
          <OfflineNotice detail={isOwn ? undefined : "Reconnect to like or comment."} />
        </View>
      }
    >
      <TopBar
        title={carTitle(car)}
        isOverPhotos={!isPastPhotos}
        onShare={canShare ? () => shareCar(car) : undefined}
        onMore={() => setMenuOpen(true)}
      />
      <CommentList
        carId={car.id}
        ownerId={car.ownerId}
        enabled={hasComments}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y > photosHeight - TOUCH_TARGET)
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
  notice: { padding: spacing.lg, paddingBottom: 0, backgroundColor: colors.card },
  cards: { padding: spacing.lg, gap: spacing.lg },
});
