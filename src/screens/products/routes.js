export const PRODUCTS_ROUTES = ['ProductForm', 'ProductDetail', 'Categories'];
