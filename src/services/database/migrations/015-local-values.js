// In a table WITHOUT ROWID, looking a key up reads the whole of each row that it passes, and an import's undo is large.
export const localValues = `
CREATE TABLE oldLocalValues AS SELECT key, value FROM localValues;
DROP TABLE localValues;
CREATE TABLE localValues (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
INSERT INTO localValues SELECT key, value FROM oldLocalValues;
DROP TABLE oldLocalValues;
`;
