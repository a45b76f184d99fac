// What an owner does, through the app's own services. Each file of work/ is an area, and exports:
//   work: { name: { weight, run(world, shop, device), readsBack } }. It tells the tally of an action only once that has
//     succeeded. One that reads or writes again after its commit says `readsBack`, and meets no disk fault.
//   check(world, shop): holds each device to the tally once all have synced.
import { readdirSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';

const files = readdirSync(new URL('work', import.meta.url)).sort();
const AREAS = await Promise.all(files.map((file) => import(`./work/${file}`)));

export const WORK = Object.assign({}, ...AREAS.map((area) => area.work));
export const WORK_WEIGHTS = mapValues(WORK, 'weight');

export async function checkEveryArea(world, shop) {
  for (const { check } of AREAS) await check(world, shop);
}
