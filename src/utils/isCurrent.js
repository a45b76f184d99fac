// Whether a query holds the answer to its present key, and not the one kept from its last.
export const isCurrent = (query) => query.data !== undefined && !query.isPlaceholderData;
