import { expect, jest, test } from "@jest/globals";
import { NavigationContainer } from "@react-navigation/native";
import type { SubscriptionStatus } from "@shelfpark/contract";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { meKey } from "../../api/me";
import { ToastProvider } from "../../components/Toast";
import { AccountContext, openAccount } from "../../services/account";
import { ServicesContext, type SubscriptionService } from "../../services/appServices";
import { actionsOn } from "../../services/collection/actions";
import { PaywallScreen } from "./PaywallScreen";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("../../api/http", () => ({}));
jest.mock("../../components/Icon", () => ({ Icon: () => null }));

/** With one car queued past the quota, and a server that accepts any proof. */
async function showPaywall(
  subscriptionStatus: SubscriptionStatus,
  subscriptions?: SubscriptionService,
) {
  const session = { userId: subscriptionStatus, tokens: { accessToken: "", refreshToken: "" } };
  const account = await openAccount("", session, () => undefined);
  const queries = { staleTime: Infinity, gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries } });
  queryClient.setQueryData(meKey, { postCount: 50, subscriptionStatus });
  const call = jest
    .spyOn(account.api, "call")
    .mockResolvedValue({ postCount: 50, subscriptionStatus: "active" } as never);
  await actionsOn(account.collection, "USD").addCar({
    id: "car",
    model: "DS",
    photoKeys: ["photo"],
  });

  render(
    <ServicesContext value={{ serverUrl: "", subscriptions }}>
      <AccountContext value={{ ...account, queryClient }}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <NavigationContainer>
              <PaywallScreen />
            </NavigationContainer>
          </ToastProvider>
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>,
  );
  return call;
}

test("with no store, it says that subscribing is unavailable and that the car is kept", async () => {
  await showPaywall("none");
  expect(screen.getByText("Subscribing is unavailable")).toBeTruthy();
  // The operator has set no support link, so there is no one to send the collector to.
  expect(screen.queryByText(/support/i)).toBeNull();
  expect(screen.getByText(/Your new car is saved on this device/)).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("it says that a payment failed, and backing out of the checkout sends nothing", async () => {
  const subscribe = jest.fn(async () => null);
  const call = await showPaywall("past_due", {
    getPlan: async () => ({ name: "Plus", price: "24.00", currency: "USD", period: "year" }),
    subscribe,
    restore: async () => null,
    getStatus: async () => "past_due",
  });
  await userEvent.press(
    await screen.findByRole("button", { name: "Subscribe" }, { timeout: 60_000 }),
  );
  expect(screen.getByText(/Your last payment failed/)).toBeTruthy();
  expect([subscribe.mock.calls.length, call.mock.calls.length]).toEqual([1, 0]);
});
