import { createReader } from "exifreader/core";
import { jpeg } from "exifreader/formats";
import { ExposureTime, FNumber, ISOSpeedRatings } from "exifreader/tags/exif";

const reader = createReader({ formats: [jpeg], tags: [ExposureTime, FNumber, ISOSpeedRatings] });

function readRational(tag) {
  return tag && tag.value[0] / tag.value[1];
}

/** Resolves to the {exposureDurationS, iso, aperture} in the EXIF of `jpegBuffer`. A missing value is undefined. */
export async function parseExposureTags(jpegBuffer) {
  const { exif = {} } = await reader.load(jpegBuffer);
  // The tag may hold one number or a list.
  const [iso] = [exif.ISOSpeedRatings?.value].flat();
  return { exposureDurationS: readRational(exif.ExposureTime), iso, aperture: readRational(exif.FNumber) };
}
