import type { CollectorProfile } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFlipFollow } from "../../api/profiles";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Bone, Skeleton } from "../../components/Skeleton";
import { ButtonPair } from "../../components/ButtonPair";
import { CollectorCounts } from "../../components/social/CollectorCounts";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { radii, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { countryName, formatDate } from "../../utils/format";

const AVATAR_SIZE = 88;
/** Past this many characters, a handle in large type can outgrow a small phone. */
const LONG_HANDLE = 16;
const DETAILS_WIDTH = 420;

function ContactButtons({ user }: { user: CollectorProfile }): ReactElement {
  const navigation = useAppNavigation();
  const flipFollow = useFlipFollow();
  const toast = useToast();
  const invitation = user.followsYou ? "Follow back" : "Follow";
  return (
    <ButtonPair>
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
    </ButtonPair>
  );
}

export function IdentityCard({ user }: { user: CollectorProfile }): ReactElement {
  const { userId } = useAccount();
  const country = countryName(user.country);
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar solid user={user} size={AVATAR_SIZE} />
        <Text
          role="heading"
          variant={user.handle.length > LONG_HANDLE ? "title" : "figure"}
          color="heading"
          centered
          style={styles.handle}
        >
          {user.handle}
        </Text>
        {country ? (
          <Text variant="small" centered>
            {country}
          </Text>
        ) : null}
        <Text variant="caption" color="secondary" centered>
          Joined {formatDate(user.createdAt)}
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
        <Bone width={140} height={22} />
        <Bone width={180} height={14} />
        <Bone width={240} height={44} />
        <Bone width="100%" maxWidth={DETAILS_WIDTH} height={48} borderRadius={radii.control} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  bones: { alignItems: "center", marginBottom: spacing.lg },
  identity: { alignItems: "center", gap: spacing.xs },
  handle: { alignSelf: "stretch", marginTop: spacing.xs },
  details: { width: "100%", maxWidth: DETAILS_WIDTH, alignSelf: "center", gap: spacing.md },
  button: { paddingHorizontal: spacing.xs },
});
