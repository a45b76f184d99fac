// `base` and `size` convert between units of one kind: 1 kg is 1000 of the base g.
export const MEASURED_UNITS = {
  kg: { base: 'g', size: 1000 },
  g: { base: 'g', size: 1 },
  l: { base: 'ml', size: 1000 },
  ml: { base: 'ml', size: 1 },
};

// A shop may also make up its own.
export const COMMON_UNITS = ['pcs', 'kg', 'g', 'l', 'ml', 'pack', 'box', 'dozen', 'm'];

export const DEFAULT_UNIT = 'pcs';

export const isLoose = (unit) => Object.keys(MEASURED_UNITS).includes(unit);
