/** How many of a file's first bytes `startsLikeAudio` needs. */
export const HEAD_BYTES = 12;

// MP3 with a tag, a bare MP3 or AAC frame, M4A, WAV.
const SIGNATURE = /^(ID3|\xff[\xe0-\xfd]|[^]{4}ftyp|RIFF[^]{4}WAVE)/;

/** Tells a recording from a page sent in its place. `head` has one character for each byte. */
export const startsLikeAudio = head => SIGNATURE.test(head);

/** `totalBytes` is zero or less when the server named no length. */
export const isWholeAnswer = ({status, bytes, totalBytes}) =>
  status === 200 && bytes > 0 && bytes >= totalBytes;
