/** Raise it only together with a migration and a sample of the old format. */
export const FORMAT_VERSION = 1;
