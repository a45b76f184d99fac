import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withTemporaryFolder(work) {
  const folder = await mkdtemp(join(tmpdir(), 'shop-billing-'));
  try {
    return await work(folder);
  } finally {
    // Windows holds on to a file for a moment after its program has ended.
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
