const MB = 1024 * 1024;

/** What the share server accepts. Each is above what 50,000 quotes and 2,000 covers need. */
export const SHARE_LIMITS = {
  /** One request's body, and also the whole library once its hashes are filled in. */
  snapshotBytes: 64 * MB,
  snapshotDepth: 32,
  /** JSON values in one body. Tiny values take far more memory parsed than sent. */
  snapshotValues: 1_500_000,
  /** Books, groups and short runs of quotes, as the server stores them. */
  parts: 100_000,
  books: 10_000,
  quotes: 200_000,
  coverBytes: 5 * MB,
  coversPerLink: 10_000,
  coverBytesPerLink: 2048 * MB,
  /** Publishes, cover uploads and deletes together, from one address. */
  writesPerMinute: 3_000,
} as const;
