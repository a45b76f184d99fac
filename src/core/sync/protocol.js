// What the device and the server agree on. docs/api.md describes the calls.

const MIB = 1024 * 1024;

// Calls and replies name their version in this header. Without it, the version is 1.
export const PROTOCOL_VERSION = 2;
export const VERSION_HEADER = 'sync-version';
export const versionIn = (headers) => Number(headers[VERSION_HEADER] ?? 1);

// The server's clock when it replied, in milliseconds since 1970.
export const TIME_HEADER = 'server-time';

// A version 1 server ignores the header, and would merge a push by its own rule. It refuses this type unread.
export const PUSH_TYPE = 'application/vnd.shop-rows+json';

// The most that one push may hold. A 5,000-row import is one group of up to 15,000 rows, and must fit.
export const MAX_PUSH_ROWS = 25_000;
export const MAX_PUSH_BYTES = 32 * MIB;

// The most that one row may hold. A purchase of 300 lines is under 400 KB, and no form takes a text of over 1,000 characters.
export const MAX_ROW_BYTES = MIB / 2;
export const MAX_ROW_FIELDS = 100;
export const MAX_TEXT_LENGTH = 5_000;

// A device fills a push with whole groups until it holds this many rows.
export const PUSH_BATCH_ROWS = 1_000;

// The most rows that a device may ask for in a page, and the default.
export const MAX_PAGE_ROWS = 5_000;

export const MAX_IMAGE_BYTES = 5 * MIB;
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// A second device pulls these first, so that it can bill while the history arrives. They are all that finding,
// pricing and printing an item needs.
export const FIRST_TABLES = [
  'shops',
  'letterheads',
  'categories',
  'products',
  'productCodes',
  'packs',
  'scaleLayouts',
  'merges',
  'learnedWords',
];

// The paths that belong to the API, and never to a screen.
export const API_PREFIXES = ['/auth', '/sync', '/media', '/account', '/health'];

// Each error code of the API, with the one status that it comes with.
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  wrong_account: 403,
  https_required: 403,
  not_found: 404,
  server_restored: 409,
  google_in_use: 409,
  other_shop: 409,
  account_deleted: 410,
  too_large: 413,
  unsupported_type: 415,
  app_too_old: 426,
  too_many_requests: 429,
  server_error: 500,
  server_too_old: 501,
  disk_full: 503,
  account_full: 507,
};

// An `owner` link is the server's own, and a `device` link is made by a signed-in device for one more.
// The secret is in the fragment, which a browser never sends, so no proxy can log it.
export const ownerLink = (origin, secret) => `${origin}/#owner=${secret}`;
export const deviceLink = (origin, secret) => `${origin}/#device=${secret}`;
export const DEVICE_LINK_MS = 10 * 60 * 1000;

// The { origin, secret } of either link, or null for any other text.
export function parseOwnerLink(text) {
  const match = /^(https?:\/\/[^/#\s]+)[^#\s]*#(?:owner|device)=([\w-]+)$/.exec(text.trim());
  return match && { origin: match[1], secret: match[2] };
}
