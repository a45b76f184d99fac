export const PRODUCTS_TABLES = {
  categories: { name: 'text', deleted: 'boolean' },
  products: {
    name: 'text',
    otherNames: 'text?', // separated by commas
    barcode: 'text?', // the code that it was made with; later ones are productCodes
    categoryId: 'text?',
    brand: 'text?',
    unit: 'text @price',
    mrpPaise: 'integer? @price',
    salePricePaise: 'integer @price',
    priceIncludesGst: 'boolean @price',
    // The price of the `oldStockMilli` that was on the shelf at `oldPriceAt`, when a new MRP came.
    oldMrpPaise: 'integer? @oldPrice',
    oldSalePricePaise: 'integer? @oldPrice',
    oldStockMilli: 'integer? @oldPrice', // null keeps the price until the owner drops it
    oldPriceAt: 'integer? @oldPrice',
    costPaise: 'integer?', // without GST in a shop that charges it; null is unknown
    gstRateBp: 'integer?', // null is not chosen yet, and is asked for before GST is charged
    hsn: 'text?',
    taxBasis: 'text?', // mrp or price, where no HSN says: see core/gst/taxBasis.js
    tracked: 'boolean',
    lowStockMilli: 'integer?',
    imageId: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
  productCodes: {
    productId: 'text',
    code: 'text',
    isScaleItem: 'boolean', // the product's number in a weighing scale, which is no barcode by itself
    packId: 'text? @use',
    deleted: 'boolean @use',
    createdAt: 'integer',
  },
  packs: {
    productId: 'text',
    name: 'text',
    factorMilli: 'integer @price', // base units in one pack
    salePricePaise: 'integer? @price', // null follows the product's price
    mrpPaise: 'integer? @price', // likewise
    createdAt: 'integer',
    deleted: 'boolean',
  },
  // How a weighing scale's labels are read: see core/products/scaleLabel.js.
  scaleLayouts: { pattern: 'text @layout', measure: 'text @layout', deleted: 'boolean @layout' },
};
