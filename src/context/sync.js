import { watchComeback } from '../platform/comeback';
import { createSyncSchedule } from '../services/sync/syncSchedule.js';

export const createDeviceSync = (services) => createSyncSchedule({ ...services, watchComeback });
