export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const KIB = 1024;
export const MIB = 1024 * KIB;

/** Lengths in characters as people see them. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  groupName: { min: 2, max: 40 },
  description: { min: 0, max: 200 },
  area: { min: 0, max: 40 },
  message: { min: 1, max: 2000 },
  deviceName: { min: 1, max: 100 },
  search: { min: 0, max: 80 },
} as const;

export const MAX_TAGS = 5;
export const MAX_GROUP_MEMBERS = 500;
export const HISTORY_RETENTION_MS = 180 * DAY;
export const DECLINED_REQUEST_COOLDOWN_MS = 7 * DAY;
export const CALL_RING_MS = 30 * SECOND;

export const SIGN_IN_CODE = {
  digits: 6,
  ttlMs: 10 * MINUTE,
  maxTries: 5,
  /** Includes the wait in the server's mail queue. Shorter than a proxy's usual 60 s timeout. */
  mailTimeoutMs: 55 * SECOND,
} as const;

export const CLIP = {
  minMs: 500,
  maxMs: 60 * SECOND,
  /** A minute at the stated bit rate is 480 KiB; the rest is room for recorders that pad or overshoot. */
  maxBytes: MIB,
  contentType: 'audio/mp4',
  sampleRate: 48_000,
  bitRate: 64_000,
  waveformBars: 24,
} as const;

export const PHOTO = { maxBytes: 10 * MIB, longEdgePx: 2048 } as const;
export const VIDEO = { maxBytes: 50 * MIB, maxMs: 60 * SECOND } as const;

export const SIGNED_URL_TTL_MS = HOUR;
export const UNUSED_SLOT_TTL_MS = DAY;

export const SOCKET = {
  pingIntervalMs: 10 * SECOND,
  /** Either side closes a connection that is idle for this long. */
  idleTimeoutMs: 28 * SECOND,
  /**
   * The maximum of unacknowledged clip bytes from a sender. On a 2G link this takes
   * about 6 s to drain, so pings still get through behind it.
   */
  windowBytes: 32 * KIB,
  /** The same for a recipient. It starts at the limit for 2G, then adapts to the throughput. */
  listenerWindow: { startBytes: 64 * KIB, minBytes: 32 * KIB, maxBytes: 256 * KIB },
  maxChunkBytes: 8 * KIB,
  /** Concurrent chunked uploads per socket. A further one evicts the oldest. */
  maxOpenClips: 4,
  /** A session that has not acknowledged a clip within this time gets a push. */
  receiptTimeoutMs: 5 * SECOND,
} as const;

export const PAGE_SIZE = { messages: 40, maxMessages: 200, groups: 20 } as const;

export const SHARING = {
  minutes: [15, 60, 480],
  movingIntervalMs: 15 * SECOND,
  stationaryIntervalMs: 60 * SECOND,
  movedMetres: 20,
  staleAfterMs: 5 * MINUTE,
} as const;
