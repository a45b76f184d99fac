// The one merge rule. An equal stamp changes nothing, so a retry is harmless.
export const isNewer = (row, held) =>
  !held ||
  row.updatedAt > held.updatedAt ||
  (row.updatedAt === held.updatedAt && row.updatedBy > held.updatedBy);

// An edit beats the row that it edits, even on a device whose clock is behind.
export const nextUpdatedAt = (nowMs, held) => Math.max(nowMs, (held?.updatedAt ?? 0) + 1);
