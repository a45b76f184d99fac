import { speech } from '../platform/speech';
import { createVoiceSearch } from '../services/voice/voiceSearch.js';

export const createVoice = (services) => createVoiceSearch({ ...services, speech });
