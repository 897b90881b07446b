/** The emulators run on the computer that serves the bundle. */
export function metroHostOf(bundleUrl: string): string {
  const host = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1];
  if (!host) {
    throw new Error(`This bundle did not come from Metro: ${bundleUrl}`);
  }
  return host;
}
