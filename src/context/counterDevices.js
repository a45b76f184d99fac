import { createKeyboard } from '../platform/keyboard';
import { createInputStream } from '../services/scanner/inputStream.js';
import { createKeyRouter } from '../services/scanner/keyRouter.js';

export { createFeedback } from '../platform/feedback';

export const createKeys = (services) =>
  createKeyRouter({ keyboard: createKeyboard(), stream: services.use(createInputStream) });
