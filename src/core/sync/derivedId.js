import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6b0c5a52-7d0e-4f43-9c7e-3f1f8a2d4e19');

// The same id on every device, so that two devices doing one thing make one row.
export const derivedId = (purpose, key) => v5(`${purpose}:${key}`, NAMESPACE);
