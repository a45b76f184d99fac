import { notices } from '../platform/notices';
import { pickPhoto } from '../platform/photos';
import { createNotifierOn } from '../services/stock/notifier.js';

export const createNotifier = ({ settings }) => createNotifierOn({ notices, settings });

export const createPhotoPicker = () => ({ pickPhoto });
