import { configure } from '@testing-library/react-native';

// A screen's first render also loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Sync and the database answer when they like, as on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
