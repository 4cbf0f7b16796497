import type { MediaPurpose, NotificationType, SubscriptionStatus } from "@shelfpark/contract";
import type { Generated } from "kysely";

export interface AccountTables {
  users: {
    id: Generated<string>;
    /** Null once the account is deleted, so that the address can sign up afresh. */
    email: string | null;
    handle: string | null;
    avatarKey: string | null;
    country: string | null;
    role: Generated<"user" | "admin">;
    followerCount: Generated<number>;
    followingCount: Generated<number>;
    /** The owner's own count, private cars included. Others get `listedCarCount`. */
    carCount: Generated<number>;
    listedCarCount: Generated<number>;
    unpostedCarCount: Generated<number>;
    postCount: Generated<number>;
    subscriptionStatus: Generated<SubscriptionStatus>;
    subscriptionRenewsAt: Date | null;
    defaultCurrency: Generated<string>;
    hideValues: Generated<boolean>;
    mutedNotifications: Generated<NotificationType[]>;
    revision: Generated<number>;
    albumsRevision: Generated<number>;
    suspendedAt: Date | null;
    deletedAt: Date | null;
    createdAt: Generated<Date>;
  };
  /** All that outlasts a purge. It tells a deleted account from one that this database never had. */
  deletedAccounts: { idHash: Buffer };
  signInCodes: {
    id: Generated<number>;
    emailHash: string;
    clientHash: string;
    codeHash: string;
    guesses: Generated<number>;
    used: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: string;
    seq: Generated<number>;
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    deviceName: string | null;
    createdAt: Generated<Date>;
    refreshedAt: Generated<Date>;
  };
  media: {
    key: string;
    ownerId: string;
    purpose: MediaPurpose;
    /** The car, user, message, thread or reply that shows it. */
    attachedTo: string | null;
    /** Taken down by a moderator: opens only through a signed address. */
    hidden: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
