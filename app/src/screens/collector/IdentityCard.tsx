import type { CollectorProfile } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFlipFollow } from "../../api/profiles";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Bone, Skeleton } from "../../components/Skeleton";
import { CollectorCounts } from "../../components/social/CollectorCounts";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { radii, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { countryName, formatDate } from "../../utils/format";

const AVATAR_SIZE = 88;

function ContactButtons({ user }: { user: CollectorProfile }): ReactElement {
  const navigation = useAppNavigation();
  const flipFollow = useFlipFollow();
  const toast = useToast();
  const invitation = user.followsYou ? "Follow back" : "Follow";
  return (
    <View style={styles.buttons}>
      <Button
        label={user.followed ? "Unfollow" : invitation}
        variant={user.followed ? "outlined" : "filled"}
        onPress={() => void flipFollow(user).catch(toast.showError)}
        style={styles.button}
      />
      <Button
        label="Message"
        variant="outlined"
        onPress={() => navigation.push("Chat", { userId: user.id })}
        style={styles.button}
      />
    </View>
  );
}

export function IdentityCard({ user }: { user: CollectorProfile }): ReactElement {
  const { userId } = useAccount();
  const facts = [countryName(user.country), `Joined ${formatDate(user.createdAt)}`];
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <Text role="heading" variant="figure" color="heading" centered style={styles.handle}>
          {user.handle}
        </Text>
        <Text variant="small" color="secondary" centered>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View style={styles.details}>
        <CollectorCounts user={user} />
        {user.id === userId ? (
          <Text variant="small" color="secondary" centered>
            Others see the cars below, but never your private cars or what you paid.
          </Text>
        ) : (
          <ContactButtons user={user} />
        )}
      </View>
    </Card>
  );
}

export function IdentitySkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={[styles.card, styles.bones]}>
        <Bone width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={AVATAR_SIZE / 2} />
        <Bone width="45%" height={22} />
        <Bone width="60%" height={14} />
        <Bone width="85%" height={44} />
        <Bone width="100%" height={48} borderRadius={radii.control} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  bones: { alignItems: "center", marginBottom: spacing.lg },
  identity: { alignItems: "center", gap: spacing.xs },
  handle: { alignSelf: "stretch", marginTop: spacing.xs },
  details: { width: "100%", maxWidth: 420, alignSelf: "center", gap: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
