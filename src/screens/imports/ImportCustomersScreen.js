import { ImportPage } from './ImportPage.js';

export const ImportCustomersScreen = () => <ImportPage kind="customers" />;
