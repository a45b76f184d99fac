import { LAST_BACKUP_FILE, readBackupState } from '../../services/session/backupReminder.js';
import { useServices } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

// { madeAt, isDue } for a shop with no account. It is read once a day and after a backup, and never during a sale.
export function useBackupState() {
  const services = useServices();
  const read = () => readBackupState(services);
  return useStoreQuery({ key: [LAST_BACKUP_FILE, useToday()], watch: [LAST_BACKUP_FILE], read }).data ?? {};
}
