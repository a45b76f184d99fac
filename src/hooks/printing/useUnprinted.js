import { createUnprinted } from '../../services/printing/printStates.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

export const useUnprinted = () => useObservable(useService(createUnprinted));
