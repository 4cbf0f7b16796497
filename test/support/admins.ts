import { promoteToAdmin } from "@shelfpark/server/services/moderation/admins";
import { signUp } from "./collectors";
import type { Site } from "./site";

export async function signUpAdmin(site: Site, profile?: Parameters<typeof signUp>[1]) {
  const admin = await signUp(site, profile);
  await promoteToAdmin(site.db, admin.email);
  return admin;
}
