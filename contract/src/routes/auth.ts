import { z } from "zod";
import type { RouteTable } from "../core/route";
import { optionalTextSchema } from "../core/text";

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const CODE_RESEND_SECONDS = 60;

const notAnAddress = "Enter an e-mail address, such as name@example.com.";
export const emailSchema = z
  .string(notAnAddress)
  .trim()
  .toLowerCase()
  .max(254, notAnAddress)
  .pipe(z.email(notAnAddress));

const notACode = `Enter the ${CODE_DIGITS} digits from the e-mail.`;
const codeSchema = z
  .string(notACode)
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), notACode);

export const codeRequestSchema = z.strictObject({ email: emailSchema });

export const signInSchema = z.strictObject({
  email: emailSchema,
  code: codeSchema,
  deviceName: optionalTextSchema("Device name", 80).optional(),
});
export type SignIn = z.output<typeof signInSchema>;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const authRoutes = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    access: "public",
    summary: "Mail a sign-in code",
    body: codeRequestSchema,
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    access: "public",
    summary: "Trade a mailed code for tokens",
    body: signInSchema,
    response: tokensSchema,
  },
  refresh: {
    method: "POST",
    path: "/auth/refresh",
    access: "public",
    summary: "Trade a refresh token for new tokens",
    body: z.strictObject({ refreshToken: z.string().max(500) }),
    response: tokensSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    access: "account",
    summary: "End this sign-in",
  },
} as const satisfies RouteTable;
