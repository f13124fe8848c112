import type {Migration} from '../migrate';

export const USER_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE routes (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      route_type TEXT NOT NULL,
      sport TEXT NOT NULL,
      created_at_ms INTEGER NOT NULL,
      distance_m REAL NOT NULL,
      elevation_gain_m REAL,
      overview_polyline TEXT NOT NULL,
      path_json TEXT NOT NULL
    )`,
    `CREATE TABLE blood_pressure_tags (
      reading_time_ms INTEGER NOT NULL,
      tag TEXT NOT NULL,
      PRIMARY KEY (reading_time_ms, tag)
    )`,
  ],
];
