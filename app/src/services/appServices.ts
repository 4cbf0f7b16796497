import type { Money, NotificationType, SubscriptionStatus } from "@shelfpark/contract";
import { createContext, type ComponentType } from "react";
import { useProvided } from "../utils/useProvided";

export interface Plan {
  name: string;
  price: Money;
  currency: string;
  period: "month" | "year";
}

/** The store's side of a subscription. The server's BillingProvider says what a proof means. */
export interface SubscriptionService {
  getPlan(): Promise<Plan>;
  /** Runs the checkout. Gives the proof of purchase, or null if the user backed out. */
  subscribe(): Promise<string | null>;
  /** The proof of an earlier purchase on this store account, if there is one. */
  restore(): Promise<string | null>;
  getStatus(): Promise<SubscriptionStatus>;
}

export interface PushMessage {
  /** The notification's. */
  id: string;
  type: NotificationType;
  targetId: string;
  /** The user tapped it, as opposed to its arriving while the app is open. */
  opened: boolean;
}

export interface PushService {
  requestPermission(): Promise<boolean>;
  /** Ties this device to a user. Gives the function that unties it, for signing out. */
  register(userId: string): Promise<() => void>;
  /** Gives the function that stops listening. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}

/** Draws one native ad. `position` counts a feed's ads from 0. */
export type AdSlot = ComponentType<{ position: number }>;

/** What an entry point hands to the app. It works without any of the optional ones. */
export interface AppServices {
  serverUrl: string;
  subscriptions?: SubscriptionService;
  push?: PushService;
  AdSlot?: AdSlot;
}

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  return useProvided(ServicesContext);
}
