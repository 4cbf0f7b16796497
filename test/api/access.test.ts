import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { routes } from "@shelfpark/contract";
import { handlers } from "@shelfpark/server/routes/index";
import { expect, test } from "vitest";
import { apiClient } from "../support/client";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const fingerprint = (pair) => Array(32).fill(pair).join(":");
const site = await siteForTests({
  env: {
    APPLE_APP_ID: "ABCDE12345.app.shelfpark",
    ANDROID_PACKAGE: "app.shelfpark",
    ANDROID_CERT_SHA256: `${fingerprint("0a")}, ${fingerprint("1B")}`,
  },
});
const guest = apiClient(site.url);
const nameOf = ({ method, path }) => `${method} ${path}`;
const all = Object.values(routes);

test("every route has one handler, and a place in the OpenAPI document", async () => {
  expect(handlers.map(({ route }) => nameOf(route)).sort()).toEqual(
    [...new Set(all.map(nameOf))].sort(),
  );
  const { paths } = await guest.call(routes.openApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(all.length);
});

test.each(all)("$method $path declares its access, and holds a guest to it", async (route) => {
  expect(["public", "account", "active", "collector", "admin"]).toContain(route.access);
  const { status } = await guest.send(route, {
    params: new Proxy({}, { get: () => randomUUID() }),
  });
  expect(status === 401).toBe(route.access !== "public");
});

test("a second user can change nothing of the first's", async () => {
  const [ann, bob] = [await signUp(site), await signUp(site)];
  const album = await ann.call(routes.createAlbum, { body: { name: "Rally" } });
  const car = await ann.addCar({ albumIds: [album.id], quantity: 3 });
  const sale = { id: randomUUID(), price: "5", currency: "USD", soldOn: "2026-01-01" };
  await ann.call(routes.recordSale, { params: car, body: sale });
  const [key, avatarKey] = [await ann.upload(), await ann.upload("avatar")];
  const own = await bob.addCar();
  const everything = () =>
    Promise.all([
      ann.call(routes.sync, { query: {} }),
      ann.call(routes.getMe),
      site.db
        .selectFrom("media")
        .selectAll()
        .where("ownerId", "=", ann.id)
        .orderBy("key")
        .execute(),
    ]);
  const before = await everything();

  for (const [status, route, request] of [
    [404, routes.updateCar, { params: car, body: { model: "Mine" } }],
    [404, routes.deleteCar, { params: car }],
    [404, routes.recordSale, { params: car, body: { ...sale, id: randomUUID() } }],
    [404, routes.undoSale, { params: { id: car.id, saleId: sale.id } }],
    [404, routes.renameAlbum, { params: album, body: { name: "Mine" } }],
    [404, routes.deleteAlbum, { params: album }],
    [404, routes.deleteMedia, { params: { key } }],
    [409, routes.createCar, { body: await bob.carInput({ id: car.id }) }],
    [409, routes.createAlbum, { body: { id: album.id, name: "Mine" } }],
    [400, routes.createCar, { body: await bob.carInput({ photoKeys: [key] }) }],
    [400, routes.updateCar, { params: own, body: { albumIds: [album.id] } }],
    [400, routes.updateCar, { params: own, body: { ownerId: ann.id } }],
    [400, routes.updateMe, { body: { avatarKey } }],
  ]) {
    expect(await bob.refusal(route, request), nameOf(route)).toMatchObject({ status });
  }
  expect(await everything()).toEqual(before);
});

test.each([
  ["malformed JSON", '{"email":', 400, "malformed_json"],
  ["a list", "[]", 400, "invalid_input"],
  ["an oversized body", JSON.stringify({ email: "x".repeat(200_000) }), 413, "too_large"],
])("%s is refused by name", async (_, body, status, code) => {
  const response = await fetch(`${site.url}/auth/code`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test.each([
  ["/albums", "application/json"],
  ["/media", "multipart/form-data; boundary=edge"],
])("a huge body for %s is refused before its end, announced or not", async (path, type) => {
  const authorization = `Bearer ${(await signUp(site)).accessToken}`;
  for (const [announced, sent] of [
    [{ "content-length": 1e9 }, 1],
    [{}, 12e6],
  ]) {
    const headers = { authorization, "content-type": type, ...announced };
    const upload = http.request(site.url + path, { method: "POST", headers });
    upload.write(" ".repeat(sent));
    const [response] = await once(upload, "response");
    upload.destroy();
    expect(response).toMatchObject({ statusCode: 413, headers: { "cache-control": "no-store" } });
  }
});

test("the files that let the phone apps open links are served as JSON to anyone", async () => {
  const read = async (name) => {
    const response = await fetch(`${site.url}/.well-known/${name}`, { redirect: "error" });
    expect(response.headers.get("content-type")).toMatch(/^application\/json/);
    return response.json();
  };
  expect((await read("apple-app-site-association")).applinks.details).toEqual([
    { appIDs: ["ABCDE12345.app.shelfpark"], components: [{ "/": "/app/*" }] },
  ]);
  expect(await read("assetlinks.json")).toMatchObject([
    {
      target: {
        package_name: "app.shelfpark",
        sha256_cert_fingerprints: ["0A", "1B"].map(fingerprint),
      },
    },
  ]);
});

test("a part's name can't build a huge list", async () => {
  const upload = { body: { "purpose[4000000000]": "car" }, file: "x" };
  expect(await (await signUp(site)).refusal(routes.uploadMedia, upload)).toMatchObject({
    code: "malformed_upload",
  });
});

test("calls that offer to upgrade to HTTP/2 are answered as they are, on one connection", async () => {
  const headers = {
    authorization: `Bearer ${(await signUp(site)).accessToken}`,
    "content-type": "application/json",
    connection: "Upgrade, keep-alive",
    upgrade: "h2c",
  };
  for (const name of ["Rally", "Vans"]) {
    const call = http.request(`${site.url}/albums`, { method: "POST", headers });
    const [response] = await once(call.end(JSON.stringify({ name }).padStart(90_000)), "response");
    expect(await json(response)).toMatchObject({ name });
  }
});
