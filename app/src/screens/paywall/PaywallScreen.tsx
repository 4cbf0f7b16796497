import type { Me, SubscriptionStatus } from "@shelfpark/contract";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useMe, useMeQuery } from "../../api/me";
import { usePolicies } from "../../api/policies";
import { useBlockingError } from "../../api/useBlockingError";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Bone, Skeleton } from "../../components/Skeleton";
import { Text } from "../../components/Text";
import { radii } from "../../constants/theme";
import { useServices, type Plan } from "../../services/appServices";
import { useIsOnline } from "../../services/connectivity";
import { plural } from "../../utils/format";
import { PolicyLinks } from "../settings/PolicyLinks";
import { Checkout } from "./Checkout";
import { PlanCard } from "./PlanCard";
import { SubscribedCard } from "./SubscribedCard";
import { UsageCard } from "./UsageCard";
import { useNoteOffer, usePostsOverQuota } from "./useQuotaPrompt";

const STATUS_NOTICES: Partial<Record<SubscriptionStatus, string>> = {
  past_due: "Your last payment failed. Update your payment method in the store, then tap Restore.",
  canceled: "Your subscription has ended.",
};

function Usage({ me }: { me: Me }): ReactElement {
  const waiting = usePostsOverQuota();
  const subject = waiting === 1 ? "Your new car is" : `${plural(waiting, "new car")} are`;
  const statusNotice = STATUS_NOTICES[me.subscriptionStatus];
  return (
    <>
      {statusNotice ? <Notice icon="alert-circle-outline" message={statusNotice} /> : null}
      <UsageCard me={me} />
      {waiting > 0 && (
        <Notice
          icon="car-sport-outline"
          message={`${subject} saved on this device, and will be posted once you're subscribed.`}
        />
      )}
    </>
  );
}

function Unavailable(): ReactElement {
  const advice = usePolicies()?.supportUrl
    ? "Ask Support for one."
    : "Editing, comments, boards and messages stay free.";
  return (
    <EmptyState
      icon="card-outline"
      title="Subscribing is unavailable"
      hint={`Subscriptions can't be bought in the app right now. ${advice}`}
    />
  );
}

function Offer({ plan }: { plan: UseQueryResult<Plan> }): ReactElement {
  const { subscriptions } = useServices();
  const error = useBlockingError(plan);
  const account = useMeQuery();
  const retry = (): Promise<unknown> => Promise.all([plan.refetch(), account.refetch()]);
  if (!subscriptions) return <Unavailable />;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!plan.data)
    return (
      <Skeleton>
        <Bone height={200} borderRadius={radii.card} />
      </Skeleton>
    );
  return (
    <>
      <PlanCard plan={plan.data} />
      <Text variant="caption" color="secondary" centered>
        Renews every {plan.data.period} until you cancel. Editing, comments, boards and messages are
        always free.
      </Text>
    </>
  );
}

export function PaywallScreen(): ReactElement {
  const me = useMe();
  const isOnline = useIsOnline();
  const { subscriptions: store } = useServices();
  const plan = useQuery({ queryKey: ["plan"], queryFn: store ? () => store.getPlan() : skipToken });
  useNoteOffer();

  const isSubscribed = me.subscriptionStatus === "active";
  const canBuy = store && plan.data && isOnline && !isSubscribed;
  return (
    <Screen title="Subscription" footer={canBuy && <Checkout store={store} />}>
      <ScrollBody>
        {isSubscribed ? (
          <SubscribedCard me={me} />
        ) : (
          <>
            <Usage me={me} />
            <Offer plan={plan} />
          </>
        )}
        <PolicyLinks />
      </ScrollBody>
    </Screen>
  );
}
