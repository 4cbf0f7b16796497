import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { PHOTO_FILES, type PhotoFile } from "@shelfpark/contract";
import type { Settings } from "../settings";
import { photoPath, type PhotoStore } from "./photoStore";

const TIMEOUT_MS = 30_000;

export function createS3Store(settings: Settings): PhotoStore {
  const client = new S3Client({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Several S3-compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });
  const at = (key: string, file: PhotoFile): { Bucket: string | undefined; Key: string } => ({
    Bucket: settings.S3_BUCKET,
    Key: photoPath(key, file),
  });
  // One deadline for a call with its retries and its body: the SDK's own cover only parts.
  const inTime = (): { abortSignal: AbortSignal } => ({
    abortSignal: AbortSignal.timeout(TIMEOUT_MS),
  });

  return {
    async put(key, file, bytes) {
      await client.send(new PutObjectCommand({ ...at(key, file), Body: bytes }), inTime());
    },
    async get(key, file) {
      try {
        const { Body } = await client.send(new GetObjectCommand(at(key, file)), inTime());
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(key) {
      await Promise.all(
        PHOTO_FILES.map((file) => client.send(new DeleteObjectCommand(at(key, file)), inTime())),
      );
    },
  };
}
