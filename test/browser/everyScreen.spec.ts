import type { Locator, Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import { expectAccessible } from "./support/accessibility";
import { button, expect, openTab, test as base } from "./support/fixtures";
import { furnishedAccount } from "./support/furnishedAccount";

const SCREENS = new URL("../../app/src/screens/", import.meta.url);

/** An address under /app/, a text that shows once its content is there, and a text tab to open. */
type Visit = [address: string, content: string | RegExp, tab?: string];

function visitsTo(account: Awaited<ReturnType<typeof furnishedAccount>>): Visit[] {
  const { ann, bob, eve, album, car, bobsCar, thread } = account;
  return [
    ["explore", car.model],
    ["collection", car.model],
    ["community", thread.title],
    ["community", bob.handle, "Messages"],
    ["community", "Updated every hour", "Rankings"],
    ["profile", ann.handle],
    ["add", "The basics"],
    ["admin", "Atelier Miniatures"],
    ["admin", "Wire the money", "Reports"],
    ["admin", "Deactivate", "Catalog"],
    ["admin", "No one is suspended", "Suspended"],
    ["admin/log", ann.handle],
    ["albums", album.name],
    [`albums/${album.id}`, car.model],
    [`albums/${album.id}/add`, "Twin Mill"],
    ["blocked", eve.handle],
    [`boards/${thread.boardId}`, thread.title],
    [`boards/${thread.boardId}/new`, "Post in General"],
    [`cars/${car.id}`, "Stunning"],
    [`cars/${car.id}/edit`, album.name],
    [`cars/${bobsCar.id}`, "Contact seller"],
    ["cars/cut-short", "This link doesn't work"],
    [`chat?userId=${bob.id}&carId=${bobsCar.id}`, "Wire the money"],
    [`collectors/${bob.id}`, car.model],
    [`collectors/${bob.id}/followers`, ann.handle],
    [`collectors/${bob.id}/following`, ann.handle],
    ["export", "PDF"],
    ["for-sale", "Contact seller"],
    ["import", "Choose a file"],
    ["notifications", "Stunning"],
    ["photograph", "Twin Mill"],
    ["requests", "Atelier Miniatures"],
    ["settings", /^Shelfpark \d+\.\d+/],
    ["settings/delete-account", "Export first"],
    ["settings/devices", "This device"],
    ["settings/profile", "Handle"],
    ["sold", car.model],
    ["stats", "Most valuable"],
    ["subscribe", "$2.99"],
    [`threads/${thread.id}`, "Gift cards only"],
  ];
}

/** The paths of `stackScreens`, read from the source, as Node can't load React Native. */
function stackPaths() {
  return readdirSync(SCREENS, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith("stack.ts"))
    .flatMap((file) => readFileSync(new URL(file, SCREENS), "utf8").match(/(?<=path: ")[^"]+/g)!);
}

/** As the browser's own Back and Forward do, which is far quicker than a new start. */
function goTo(page: Page, address: string) {
  return page.evaluate((path) => {
    history.pushState(null, "", path);
    dispatchEvent(new PopStateEvent("popstate"));
  }, `/app/${address}`);
}

/** The page clips what sticks out, so each element is measured. Chips may scroll, but no tabs. */
function stickingOut(page: Page) {
  return page.locator("#root").evaluate((root) => {
    const search = (element: Element): string[] => {
      const { left, right } = element.getBoundingClientRect();
      const { visibility, overflowX, textOverflow } = getComputedStyle(element);
      if (visibility === "visible" && (left < -1 || right > innerWidth + 1)) {
        return [element.textContent || element.outerHTML];
      }
      const mayScroll = overflowX === "auto" && !element.closest("[role=tablist]");
      const holdsItsContent = mayScroll || textOverflow === "ellipsis";
      return holdsItsContent ? [] : [...element.children].flatMap(search);
    };
    return search(root);
  });
}

/** A browser has no text size setting, so this doubles the buttons' labels as a phone's would. */
function outgrownByLargeText(buttons: Locator) {
  return buttons.evaluateAll((all) => {
    const labels = all.map((button) => button.lastElementChild as HTMLElement);
    for (const label of labels) {
      label.style.fontSize = `calc(2 * ${getComputedStyle(label).fontSize})`;
      label.style.whiteSpace = "nowrap";
    }
    return labels
      .filter((label) => label.scrollWidth > label.parentElement!.clientWidth - 4)
      .map((label) => label.textContent);
  });
}

// A worker, and so a site, of its own: other tests count on empty admin queues and rankings.
const test = base.extend<object, { apart: true }>({ apart: [true, { scope: "worker" }] });

test("every screen is accessible, and fits a 320 pt phone", async ({ site, openApp }) => {
  const account = await furnishedAccount(site);
  const visits = visitsTo(account);
  const page = await openApp(account.ann);
  await page.setViewportSize({ width: 320, height: 1600 });

  await page.getByRole("tablist").waitFor();
  const tabPaths = await page
    .getByRole("tab")
    .evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel!.match(/\w+/)![0].toLowerCase()));
  const unvisited = [...tabPaths, ...stackPaths()].filter((path) => {
    const pattern = new RegExp(`^${path.replace(/:\w+/g, "[^/]+")}(\\?|$)`);
    return !visits.some(([address]) => pattern.test(address));
  });
  expect(unvisited).toEqual([]);

  for (const [address, content, tab] of visits) {
    await (tab ? openTab(page, tab) : goTo(page, address));
    await expect(page.getByText(content).filter({ visible: true }).first(), address).toBeVisible();
    expect.soft(await stickingOut(page), address).toEqual([]);
    await expectAccessible(page);
  }

  for (const [address, names] of [
    [`collectors/${account.bob.id}`, /^(Unfollow|Message)$/],
    ["admin", /^(Reject|Approve)$/],
  ] as const) {
    await goTo(page, address);
    await expect(button(page, names)).toHaveCount(2);
    expect.soft(await outgrownByLargeText(button(page, names)), address).toEqual([]);
  }

  await goTo(page, "add");
  await button(page, /^Manufacturer: /).click();
  await button(page, "Request a manufacturer").click();
  await page.getByRole("dialog", { name: "New manufacturer" }).getByText("Send request").click();
  await expect(page.getByRole("alert"), "an error in a sheet over a picker").toBeVisible();
  await expectAccessible(page);
});
