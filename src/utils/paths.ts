export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** With its dot, or empty. `.tar.gz` counts as one extension. */
export function extensionOf(name: string): string {
  return /(\.tar)?\.[a-z0-9]{1,16}$/i.exec(name)?.[0] ?? '';
}

/** Encodes each segment, because a raw `#` or `?` would cut the name short. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
