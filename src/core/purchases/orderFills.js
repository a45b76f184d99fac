import sortBy from 'lodash/sortBy.js';

// Shares one product's arrivals among its order lines, and gives each line its `leftMilli` and when it first `cameAt`.
// Goods fill the order that they were received from, then that supplier's, then any; each time the oldest first.
export function fillOrders(orderLines, arrivals) {
  const lines = sortBy(orderLines, ['orderedAt', 'orderId', 'id']).map((line) => ({
    ...line,
    leftMilli: line.qtyMilli,
    cameAt: null,
  }));
  for (const { createdAt, deltaMilli, orderId, supplierId } of sortBy(arrivals, ['createdAt', 'id'])) {
    const wasOpen = (line) => line.orderedAt <= createdAt && createdAt <= (line.closedAt ?? Infinity);
    const waiting = sortBy(
      lines.filter((line) => line.leftMilli > 0 && (line.orderId === orderId || wasOpen(line))),
      [(line) => line.orderId !== orderId, (line) => Boolean(supplierId) && line.supplierId !== supplierId],
    );
    let spareMilli = deltaMilli;
    for (const line of waiting) {
      if (spareMilli === 0) break;
      const takenMilli = Math.min(spareMilli, line.leftMilli);
      spareMilli -= takenMilli;
      line.leftMilli -= takenMilli;
      line.cameAt ??= createdAt;
    }
  }
  return lines;
}
