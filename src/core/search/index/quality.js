/** How well a word answers what was typed, out of 100. */
export const QUALITY = {
  exact: 100,
  plural: 99,
  otherScript: 98,
  respaced: 96, // joined or split differently
  sameSound: 92,
  nearSound: 92, // less its distance
  prefix: 84,
  longSoundPrefix: 83, // कुरक for Kurkure
  translatedPrefix: 81, // "shakka" for Sugar, by way of shakkar
  soundPrefix: 78,
  typo: 80,
  nearSpelling: 79, // the most for a near sound typed in English letters
  ending: 78,
  nearSoundPrefix: 72,
  twoTypos: 68,
  typoInPrefix: 66,
};

export function keepBest(found, entry, quality) {
  if (!(found.get(entry) >= quality)) found.set(entry, quality);
}

/** Runs lookups, and gives the best quality offered for each entry. A word that no record holds now is left out. */
export function collect(find) {
  const found = new Map();
  find((entry, quality) => entry.postings?.length !== 0 && keepBest(found, entry, quality));
  return found;
}

export function bestOf(found) {
  let best = 0;
  for (const quality of found.values()) if (quality > best) best = quality;
  return best;
}

export const atLeast = (least, offer) => (entry, quality) => quality >= least && offer(entry, quality);

export const lessIfBySound = (cost, offer) => (entry, quality) =>
  offer(entry, quality === QUALITY.sameSound ? quality - cost : quality);
