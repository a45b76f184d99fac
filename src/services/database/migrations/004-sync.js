export const sync = `
CREATE INDEX outboxByGroup ON outbox (groupId);

-- Base64, since that is what both the camera gives and a data URI needs.
CREATE TABLE images (id TEXT PRIMARY KEY, type TEXT NOT NULL, base64 TEXT NOT NULL);
CREATE INDEX productsByImage ON products (imageId) WHERE imageId IS NOT NULL;

CREATE TABLE imageUploads (
  imageId TEXT PRIMARY KEY, attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT,
  failed INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
`;
