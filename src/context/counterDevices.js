import { createKeyboard } from '../platform/keyboard';
import { createKeyRouter } from '../services/scanner/keyRouter.js';

export { createCamera } from '../platform/camera';
export { createFeedback } from '../platform/feedback';

export const createKeys = () => createKeyRouter({ keyboard: createKeyboard() });
