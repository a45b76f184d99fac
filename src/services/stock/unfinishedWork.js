export const OPEN_DELIVERY = 'openDelivery';
export const SHELF_COUNT = 'shelfCount';

const WAITING_LINES = `
  SELECT
    (SELECT count(*) FROM localValues AS held, json_each(held.value, '$.lines') AS line
     CROSS JOIN products ON products.id = line.value ->> 'productId'
     WHERE held.key = '${OPEN_DELIVERY}' AND NOT deleted) AS deliveryLineCount,
    (SELECT count(*) FROM shelfCount CROSS JOIN products ON products.id = productId
     WHERE NOT deleted) AS countLineCount`;

export const countWaitingLines = (reader) => reader.first(WAITING_LINES);
