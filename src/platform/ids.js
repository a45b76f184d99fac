import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// Hermes has no crypto.getRandomValues. Version 7 ids rise with time, which keeps index writes together.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
