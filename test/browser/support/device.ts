import type { Page } from "@playwright/test";

/** Leaves a database that the app has yet to create alone, as opening it would create it empty. */
function readDatabase(page: Page, name: string, method: "getAll" | "getAllKeys") {
  return page.evaluate(
    async ([name, method]) => {
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
      const resultOf = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await resultOf(indexedDB.open(name));
      const store = database.objectStoreNames[0]!;
      const found = await resultOf(database.transaction(store).objectStore(store)[method]());
      database.close();
      return found as string[];
    },
    [name, method] as const,
  );
}

export function storedKeys(page: Page, database: string) {
  return readDatabase(page, database, "getAllKeys");
}

/** An account's records in this browser, as text. */
export async function storedRecords(page: Page, userId: string) {
  const keys = await storedKeys(page, `shelfpark/${userId}`);
  const texts = await readDatabase(page, `shelfpark/${userId}`, "getAll");
  return new Map(keys.map((key, index) => [key, texts[index] ?? ""]));
}

const isBeyondTheApp = (url: URL) => !url.pathname.startsWith("/app");

/** Cuts everything but the app's own files, which a phone has installed: a reload is a restart. */
export function cutNetwork(page: Page) {
  return page.context().route(isBeyondTheApp, (route) => route.abort("internetdisconnected"));
}

/** Tells the app nothing, so it has to notice for itself. */
export function restoreNetwork(page: Page) {
  return page.context().unroute(isBeyondTheApp);
}
