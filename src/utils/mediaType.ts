export interface MediaType {
  extension: string;
  mimeType: string;
}

export const MEDIA_HEADER_BYTES = 32;

// Matched against the header with one character a byte. The first match wins.
const SIGNATURES: [RegExp, MediaType][] = [
  [/^\xff\xd8\xff/, {extension: '.jpg', mimeType: 'image/jpeg'}],
  [/^\x89PNG/, {extension: '.png', mimeType: 'image/png'}],
  [/^GIF8/, {extension: '.gif', mimeType: 'image/gif'}],
  [/^RIFF.{4}WEBP/s, {extension: '.webp', mimeType: 'image/webp'}],
  [/^MM.\*.{4}APPLEDNG/s, {extension: '.dng', mimeType: 'image/x-adobe-dng'}],
  [/^.{4}ftyp.*avi[fs]/s, {extension: '.avif', mimeType: 'image/avif'}],
  [/^.{4}ftyp.*he[iv][cx]/s, {extension: '.heic', mimeType: 'image/heic'}],
  [/^.{4}ftypm[is]f1/s, {extension: '.heif', mimeType: 'image/heif'}],
  [/^.{4}ftypqt/s, {extension: '.mov', mimeType: 'video/quicktime'}],
  [/^.{4}ftyp(iso|mp4|avc1)/s, {extension: '.mp4', mimeType: 'video/mp4'}],
];

/** Reads the type from a file's first bytes, because iOS calls HEIC "jpg". */
export function detectMediaType(header: Uint8Array): MediaType | null {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1] ?? null;
}
