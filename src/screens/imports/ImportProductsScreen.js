import { ImportPage } from './ImportPage.js';

export const ImportProductsScreen = () => <ImportPage kind="products" />;
