export const CREATE_VEHICLES = `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    engine_cc INTEGER,
    power_hp REAL,
    weight_kg REAL,
    tyres TEXT,
    notes TEXT,
    created_at_ms INTEGER NOT NULL
  );
`;
