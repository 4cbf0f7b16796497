export interface SubscriptionTables {
  purchases: { id: string; userId: string; proof: string };
}
