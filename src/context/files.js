import { files } from '../platform/files';

export const createFiles = () => files;
