import { use } from 'react';
import { AppUpdateContext } from '../../context/AppUpdateProvider.js';

export const useAppUpdate = () => use(AppUpdateContext);
