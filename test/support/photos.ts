import sharp from "sharp";

function canvas(width: number, height: number, background: string) {
  return { create: { width, height, channels: 3 as const, background } };
}

export function smallPhoto(color = "red") {
  return sharp(canvas(64, 48, color))
    .jpeg()
    .toBuffer();
}

/**
 * Twelve megapixels as a phone held upright saves them: on their side, with a rotation and a GPS
 * position in EXIF. Shown upright, the upper half is red and the lower half blue.
 */
export function cameraPhoto() {
  return sharp(canvas(4000, 3000, "blue"))
    .composite([{ input: canvas(2000, 3000, "red"), left: 0, top: 0 }])
    .withExif({
      IFD0: { Make: "Phone" },
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "51/1 30/1 32/1",
        GPSLongitudeRef: "W",
        GPSLongitude: "0/1 7/1 43/1",
      },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** The leading colour near a picture's top and bottom edges. */
export async function topAndBottom(picture: Uint8Array) {
  const pixels = await sharp(picture).resize(1, 8, { fit: "fill" }).removeAlpha().raw().toBuffer();
  return [1, 6].map((row) => (pixels[row * 3]! > pixels[row * 3 + 2]! ? "red" : "blue"));
}
