// EXIF values.

/** Returns the `YYYY-MM-DD` part of the first EXIF time (`YYYY:MM:DD HH:mm:ss`) in text, or null. */
export function parseExifDate(text) {
  return (
    /(\d{4}):(\d\d):(\d\d) /
      .exec(text ?? '')
      ?.slice(1)
      .join('-') ?? null
  );
}
