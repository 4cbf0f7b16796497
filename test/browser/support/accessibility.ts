import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect } from "./fixtures";

export async function expectAccessible(page: Page) {
  // Describing what passed takes axe-core longer than finding what didn't.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ help, nodes }) => ({ help, elements: nodes.map(({ html }) => html) }));
  expect.soft(serious, page.url()).toEqual([]);
}
