// Each word of a record has a place, and a set of places is the bits of one small integer. Words beyond the end
// of a field share its last place.
export const FIELDS = {
  name: { first: 0, last: 18 },
  otherNames: { first: 19, last: 23 },
  brand: { first: 24, last: 26 },
  category: { first: 27, last: 28 },
};

export const PLACES_PER_SLOT = 32;

/** Set with the places of a match that took several typed words together. */
export const JOINED = 1 << 29;

export const placesOf = ({ first, last }) => (1 << (last + 1)) - (1 << first);
