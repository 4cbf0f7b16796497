import { PHOTO_FILES, photoUrl, routes } from "@shelfpark/contract";
import { ago } from "@shelfpark/server/db/expressions";
import { sweepUploads } from "@shelfpark/server/services/media/media";
import { signedPhoto } from "@shelfpark/server/services/media/photoAccess";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { signUp } from "../support/collectors";
import { cameraPhoto, smallPhoto, topAndBottom } from "../support/photos";
import { startSite } from "../support/site";
import { hasS3, newBucketSettings } from "../support/stores";

const statusOf = async (url) => (await fetch(url)).status;

for (const store of ["a folder", "S3"]) {
  describe.skipIf(store === "S3" && !hasS3)(`photos in ${store}`, () => {
    let site, ann;
    beforeAll(async () => {
      site = await startSite({ env: store === "S3" ? await newBucketSettings() : {} });
      ann = await signUp(site);
    });
    afterAll(() => site.stop());

    const statusesOf = (key, query = "") =>
      Promise.all(PHOTO_FILES.map((file) => statusOf(photoUrl(site.url, key, file) + query)));
    const storedFiles = async (key) =>
      (await Promise.all(PHOTO_FILES.map((file) => site.ctx.photos.get(key, file)))).filter(Boolean)
        .length;

    test("a camera's photo is stored upright, smaller and with no metadata", async () => {
      const original = await cameraPhoto();
      expect(await sharp(original).metadata()).toMatchObject({
        orientation: 6,
        exif: expect.any(Buffer),
      });
      const { photos } = await ann.addCar({ photoKeys: [await ann.upload("car", original)] });

      for (const [url, size] of [
        [photos[0].url, [1200, 1600]],
        [photoUrl(site.url, photos[0].key, "medium.webp"), [1080, 1440]],
        [photos[0].thumbUrl, [360, 480]],
      ]) {
        const response = await fetch(url);
        expect(response.headers.get("cache-control")).toContain("immutable");
        const bytes = Buffer.from(await response.arrayBuffer());
        const { width, height, exif, xmp, iptc, icc } = await sharp(bytes).metadata();
        expect([width, height]).toEqual(size);
        expect(exif ?? xmp ?? iptc ?? icc).toBeUndefined();
        expect(await topAndBottom(bytes)).toEqual(["red", "blue"]);
      }
    });

    test.each([
      ["text", async () => "not a photo", 400, /isn't a photo/],
      ["nothing", async () => "", 400, /isn't a photo/],
      [
        "a drawing",
        async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        400,
        /isn't a photo/,
      ],
      ["half a JPEG", async () => (await cameraPhoto()).subarray(0, 20_000), 400, /isn't a photo/],
      [
        "over 10 MB",
        async () => Buffer.concat([await smallPhoto()], 10 * 1024 * 1024 + 1),
        413,
        /10 MB/,
      ],
      [
        "over 50 megapixels",
        async () =>
          sharp(await smallPhoto())
            .resize(7200, 7000, { kernel: "nearest" })
            .jpeg({ optimiseCoding: false })
            .toBuffer(),
        413,
        /megapixels/,
      ],
    ])("a .jpg that is %s is refused", async (_, make, status, message) => {
      const request = { body: { purpose: "car" }, file: await make(), fileName: "car.jpg" };
      expect(await ann.refusal(routes.uploadMedia, request)).toMatchObject({
        status,
        message: expect.stringMatching(message),
      });
    });

    test("a car takes no photo that is in use or was made for something else", async () => {
      const { photoKeys } = await ann.addCar();
      for (const keys of [photoKeys, [await ann.upload("chat")]]) {
        const body = await ann.carInput({ photoKeys: keys });
        expect(await ann.refusal(routes.createCar, { body })).toMatchObject({
          status: 400,
          code: "photo_missing",
        });
      }
    });

    test("a photo goes when it is taken off its car, or with the car", async () => {
      const car = await ann.addCar({ photoKeys: [await ann.upload(), await ann.upload()] });
      const [dropped, kept] = car.photos;
      await ann.call(routes.updateCar, { params: car, body: { photoKeys: [kept.key] } });
      expect([await statusOf(dropped.url), await statusOf(kept.url)]).toEqual([404, 200]);
      expect(await ann.refusal(routes.deleteMedia, { params: kept })).toMatchObject({
        status: 409,
      });

      await ann.call(routes.deleteCar, { params: car });
      expect(await statusesOf(kept.key)).toEqual([404, 404, 404]);
      for (const { key } of car.photos) await expect.poll(() => storedFiles(key)).toBe(0);
      await ann.call(routes.deleteMedia, { params: kept });
    });

    test("the sweep takes only unattached uploads older than a day", async () => {
      const [attached] = (await ann.addCar()).photoKeys;
      const old = await ann.upload();
      await site.db
        .updateTable("media")
        .set({ createdAt: ago("25 hours") })
        .execute();
      const fresh = await ann.upload();
      await sweepUploads(site.ctx);
      await expect
        .poll(() => Promise.all([attached, old, fresh].map(storedFiles)))
        .toEqual([3, 0, 3]);
    });

    test("uploads that the store leaves hanging hold up no other", async () => {
      const giveUps = [];
      const put = vi
        .spyOn(site.ctx.photos, "put")
        .mockImplementation(() => new Promise((resolve) => giveUps.push(resolve)));
      const hanging = [ann.upload(), ann.upload()];
      await expect.poll(() => giveUps).toHaveLength(2 * PHOTO_FILES.length);
      put.mockRestore();

      expect(await storedFiles(await ann.upload())).toBe(3);
      giveUps.forEach((giveUp) => giveUp());
      await Promise.all(hanging);
    });

    test("a chat image opens only with its own signature", async () => {
      const [key, other] = [await ann.upload("chat"), await ann.upload("chat")];
      const { search } = new URL(signedPhoto(site.ctx, key).url);
      expect(await statusesOf(key, search)).toEqual([200, 200, 200]);
      expect(await statusesOf(other, search)).toEqual([404, 404, 404]);
      expect(await statusesOf(key)).toEqual([404, 404, 404]);
    });
  });
}
