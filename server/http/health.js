import { randomBytes } from 'node:crypto';
import { MAX_PUSH_BYTES } from '../../src/core/sync/protocol.js';
import { freeBytesIn } from '../database/diskSpace.js';
import { ApiError } from '../errors.js';

// The largest push is written twice: to the log, and then to the database.
const LEAST_FREE_BYTES = 2 * MAX_PUSH_BYTES;
const PROBE_BYTES = 16 * 1024;
// Anyone may ask for /health, so one trial write answers for this long.
const PROBE_LASTS_MS = 1_000;
const FAILURE_LASTS_MS = 60_000;

// 53100 is PostgreSQL's disk_full.
const isDiskFailure = ({ code }) => /^(SQLITE_(FULL|IOERR)|ENOSPC$|53100$)/.test(code);

// Healthy means that a bill could be stored now. A database on a full disk still answers reads.
export function createHealth(db, { inMemory, databaseUrl, dataDir, clock, freeBytes = freeBytesIn }) {
  const hasOwnDisk = !inMemory && !databaseUrl;
  const isWithin = (ms, time) => time !== null && Math.abs(clock() - time) < ms;
  let probe = { at: null };
  let failedAt = null;

  function tryWriting() {
    if (!isWithin(PROBE_LASTS_MS, probe.at)) {
      const write = db.updateTable('healthProbe').set({ filler: randomBytes(PROBE_BYTES) });
      probe = { at: clock(), outcome: write.execute() };
    }
    return probe.outcome;
  }

  return {
    // A small trial can fit into reused pages when real work no longer does.
    noteError(error) {
      if (isDiskFailure(error)) failedAt = clock();
    },
    noteStored: () => void (failedAt = null),

    async check() {
      const diskFull = new ApiError('disk_full', "The database's disk is full or failing.");
      if (isWithin(FAILURE_LASTS_MS, failedAt)) throw diskFull;
      if (hasOwnDisk && freeBytes(dataDir) < LEAST_FREE_BYTES) throw diskFull;
      await tryWriting().catch((error) => Promise.reject(isDiskFailure(error) ? diskFull : error));
      return { status: 'ok' };
    },
  };
}
