import { randomBytes } from "node:crypto";

/** The settings for a new bucket in the store at TEST_S3_URL (`http://key:secret@host:port`). */
export async function newBucketSettings() {
  const { CreateBucketCommand, S3Client } = await import("@aws-sdk/client-s3");
  const { origin, username, password } = new URL(process.env.TEST_S3_URL!);
  const bucket = `shelfpark-${randomBytes(6).toString("hex")}`;
  const credentials = { accessKeyId: username, secretAccessKey: password };
  const client = new S3Client({
    endpoint: origin,
    region: "us-east-1",
    forcePathStyle: true,
    credentials,
  });
  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  return {
    S3_ENDPOINT: origin,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
}

export const hasS3 = Boolean(process.env.TEST_S3_URL);

/** Vitest runs this once, before any test. */
export function setup() {
  if (!hasS3) console.log("The tests on an S3 store are left out: set TEST_S3_URL to run them.");
}
