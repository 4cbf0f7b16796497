import { randomInt } from "node:crypto";
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_RESEND_SECONDS,
  type SignIn,
  type Tokens,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { ApiError, InputError, TooManyRequestsError } from "../../errors";
import type { MailFailure } from "../../mail/mailer";
import { signInMail } from "../../mail/signInMail";
import {
  countLastHoursCodes,
  deleteUntriedCode,
  insertCode,
  lockRecentCodes,
  recordGuess,
  type CodeRow,
} from "../../models/accounts/signInCodes";
import { findUserByEmail, insertUser, type UserRow } from "../../models/accounts/users";
import { createDefaultAlbums } from "../cars/albums";
import { startSession } from "./sessions";
import { keyedHash } from "./tokens";

const MAX_GUESSES = 5;
const DAILY_CODES_FROM_ONE_CLIENT = 20;
const DAILY_CODES = 100;
// To any addresses. A whole swap meet can share one client address.
const HOURLY_CODES_FROM_ONE_CLIENT = 1000;
const DAY_SECONDS = 24 * 60 * 60;

function checkCodeLimits(codes: CodeRow[], clientHash: string): void {
  const fromClient = codes.filter((code) => code.clientHash === clientHash);
  const limiting = fromClient[DAILY_CODES_FROM_ONE_CLIENT - 1] ?? codes[DAILY_CODES - 1];
  if (limiting) {
    const message = "Too many codes were sent to this address. Try again tomorrow.";
    throw new TooManyRequestsError(message, DAY_SECONDS - limiting.ageSeconds);
  }
  const [last] = codes;
  if (last && !last.used && last.ageSeconds < CODE_RESEND_SECONDS) {
    const message = "We've just sent you a code. Wait a minute before asking for another.";
    throw new TooManyRequestsError(
      message,
      CODE_RESEND_SECONDS - last.ageSeconds,
      "code_just_sent",
    );
  }
}

function explainMailFailure(
  { log }: Context,
  { code, command, responseCode, response }: MailFailure,
): ApiError {
  // Not the error's own text, which may quote the address.
  log.error({ code, command, responseCode }, "The mail server took no sign-in code");
  // Enhanced status 5.1.x blames the address. Any other refusal may be the operator's set-up.
  if (command === "RCPT TO" && response?.includes(" 5.1.")) {
    return new InputError({ email: "That address takes no e-mail. Check its spelling." });
  }
  const message = "We can't send e-mail right now. Try again in a few minutes.";
  return new ApiError(503, "mail_unavailable", message);
}

/** A code that never left costs its address nothing, unless that would make guessing free. */
function withdrawCode({ db }: Context, emailHash: string, id: number): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lockRecentCodes(tx, emailHash);
    await deleteUntriedCode(tx, id);
  });
}

/** Never looks at accounts, so that its answer can't tell who has one. */
export async function requestCode(ctx: Context, email: string, client: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const emailHash = keyedHash(ctx.secret, "email", email);
  const clientHash = keyedHash(ctx.secret, "client", client);
  const codeHash = keyedHash(ctx.secret, "code", email, code);

  if ((await countLastHoursCodes(ctx.db, clientHash)) >= HOURLY_CODES_FROM_ONE_CLIENT) {
    throw new TooManyRequestsError("Too many sign-ins from this network. Try again later.", 600);
  }
  const { id } = await ctx.db.transaction().execute(async (tx) => {
    checkCodeLimits(await lockRecentCodes(tx, emailHash), clientHash);
    return insertCode(tx, { emailHash, clientHash, codeHash });
  });

  try {
    await ctx.mailer.send(signInMail(email, code));
  } catch (error) {
    await withdrawCode(ctx, emailHash, id);
    throw explainMailFailure(ctx, error as MailFailure);
  }
}

export async function createAccount(tx: Transaction, email: string): Promise<UserRow> {
  const user = await insertUser(tx, email);
  await createDefaultAlbums(tx, user.id);
  return user;
}

function isOpen(code: CodeRow): boolean {
  return !code.used && code.guesses < MAX_GUESSES && code.ageSeconds < CODE_MINUTES * 60;
}

export async function signIn({ db, secret }: Context, input: SignIn): Promise<Tokens> {
  // A refusal is returned and thrown afterwards, so that the wrong guess is committed.
  const outcome = await db.transaction().execute(async (tx) => {
    const [code] = await lockRecentCodes(tx, keyedHash(secret, "email", input.email));
    if (!code || !isOpen(code)) return "That code is no longer good. Ask for a new one.";

    const isRight = code.codeHash === keyedHash(secret, "code", input.email, input.code);
    await recordGuess(tx, code, isRight);
    if (!isRight) return "That code isn't right. Check the latest e-mail and try again.";

    const user = (await findUserByEmail(tx, input.email)) ?? (await createAccount(tx, input.email));
    return startSession({ db: tx, secret }, user.id, input.deviceName ?? null);
  });
  if (typeof outcome !== "string") return outcome;
  throw new ApiError(401, "wrong_code", outcome, { code: outcome });
}
