export const PRODUCTS_TABLES = {
  categories: { name: 'text', deleted: 'boolean' },
  products: {
    name: 'text',
    otherNames: 'text?', // separated by commas
    barcode: 'text?',
    categoryId: 'text?',
    brand: 'text?',
    unit: 'text',
    mrpPaise: 'integer?',
    salePricePaise: 'integer',
    costPaise: 'integer?', // without GST in a shop that charges it; null is unknown
    gstRateBp: 'integer?', // null is not chosen yet, and is asked for before GST is charged
    priceIncludesGst: 'boolean',
    hsn: 'text?',
    tracked: 'boolean',
    lowStockMilli: 'integer?',
    imageId: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
};
