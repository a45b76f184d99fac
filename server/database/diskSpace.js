import { statfsSync } from 'node:fs';

export const MB = 2 ** 20;

export function freeBytesIn(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}
