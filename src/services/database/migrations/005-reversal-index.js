// Finding which entries were reversed would otherwise read a customer's whole khata for each page of it.
export const reversalIndex = `
CREATE INDEX ledgerByReversed ON ledgerEntries (reversesId) WHERE reversesId IS NOT NULL;
`;
