export const DRAFT_ORDERS = 'openOrders';
export const OPEN_DELIVERY = 'openDelivery';
export const SHELF_COUNT = 'shelfCount';

const UNFINISHED = `
  SELECT
    (SELECT count(*) FROM localValues AS held, json_each(held.value) AS draft
     WHERE held.key = '${DRAFT_ORDERS}' AND draft.value ->> 'untouched' IS NOT 1
       AND json_array_length(draft.value, '$.lines') > 0) AS orderCount,
    (SELECT count(*) FROM localValues AS held, json_each(held.value, '$.lines') AS line
     CROSS JOIN products ON products.id = line.value ->> 'productId'
     WHERE held.key = '${OPEN_DELIVERY}' AND NOT deleted) AS deliveryLineCount,
    (SELECT count(*) FROM shelfCount CROSS JOIN products ON products.id = productId
     WHERE NOT deleted) AS countLineCount`;

// The stock work that is on this device alone: orders not sent, a half-entered delivery and an unfinished count.
export const readUnfinishedStockWork = async (reader) => ({ ...(await reader.first(UNFINISHED)) });
