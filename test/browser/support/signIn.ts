import type { Page } from "@playwright/test";
import type { Site } from "../../support/site";
import { button, field } from "./fixtures";

export async function askForCode(page: Page, email: string) {
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill(email);
  await button(page, "Send code").click();
  await field(page, "Code").waitFor();
}

/** From Welcome, through the mailed code. */
export async function signInOnScreen(page: Page, site: Site, email: string) {
  await askForCode(page, email);
  await field(page, "Code").fill(site.codeFor(email));
  await button(page, "Continue").click();
}
