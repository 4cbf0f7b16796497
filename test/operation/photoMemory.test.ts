import { readFile } from "node:fs/promises";
import { routes } from "@shelfpark/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { clusterForTest } from "../support/cluster";
import { signUp } from "../support/collectors";

const blank = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: "#f008" } });
const progressive = { progressive: true, chromaSubsampling: "4:4:4" };
const png = (width, height) => blank(width, height, 4).png({ compressionLevel: 1 });

test.runIf(process.platform === "linux")(
  "the costliest photos, sent all at once, are stored or refused within 512 MB",
  async () => {
    const site = await clusterForTest();
    const photos = [
      [201, blank(8000, 6200).jpeg({ optimiseCoding: false })],
      [201, blank(6000, 4400).jpeg(progressive)],
      [413, blank(6000, 4500).jpeg(progressive)],
      [201, png(8192, 6000)],
      [201, png(4096, 4096).toColourspace("rgb16")],
      [413, png(250_000, 20)],
    ];
    const files = await Promise.all(photos.map(([, photo]) => photo.toBuffer()));
    const server = await site.start();
    const ann = await signUp(site);

    const replies = await Promise.all(
      files.flatMap((file) =>
        [1, 2].map(() => ann.send(routes.uploadMedia, { body: { purpose: "car" }, file })),
      ),
    );
    const [, peakKb] = (await readFile(`/proc/${server.pid}/status`, "utf8")).match(
      /VmHWM:\s+(\d+)/,
    );
    expect(peakKb / 1024).toBeLessThan(512);
    expect(replies.map(({ status }) => status)).toEqual(
      photos.flatMap(([status]) => [status, status]),
    );
  },
);
