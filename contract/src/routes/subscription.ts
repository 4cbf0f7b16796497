import { z } from "zod";
import type { RouteTable } from "../core/route";
import { textSchema } from "../core/text";
import { meSchema } from "./profile";

const MAX_PROOF_LENGTH = 32_000;

export const subscriptionRoutes = {
  claimPurchase: {
    method: "POST",
    path: "/subscription",
    access: "collector",
    summary: "Tie a new or restored proof of purchase to one's account",
    body: z.strictObject({ proof: textSchema("Proof of purchase", 1, MAX_PROOF_LENGTH) }),
    response: meSchema,
  },
} as const satisfies RouteTable;
