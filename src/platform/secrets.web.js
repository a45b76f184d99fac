import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has nothing safer than the origin's own storage.
export const secrets = AsyncStorage;
