import type {Migration} from '../migrate';

/** docs/storage.md describes each table. */
export const HEALTH_MIGRATIONS: readonly Migration[] = [
  [
    // Records, as the health store gave them.
    `CREATE TABLE sample_blocks (
      sample_type TEXT NOT NULL,
      utc_day_index INTEGER NOT NULL,
      source TEXT NOT NULL,
      start_ms INTEGER NOT NULL,
      id_hashes BLOB NOT NULL,
      start_offsets BLOB NOT NULL,
      durations BLOB NOT NULL,
      utc_offsets BLOB NOT NULL,
      sample_values BLOB NOT NULL,
      variants BLOB NOT NULL,
      PRIMARY KEY (sample_type, utc_day_index, source)
    )`,
    `CREATE TABLE workouts (
      id TEXT PRIMARY KEY,
      source TEXT NOT NULL,
      sport TEXT NOT NULL,
      start_ms INTEGER NOT NULL,
      end_ms INTEGER NOT NULL,
      utc_offset_min INTEGER NOT NULL,
      detail_rank INTEGER NOT NULL,
      distance_m REAL,
      moving_duration_s REAL NOT NULL,
      elevation_gain_m REAL,
      best_efforts_json TEXT NOT NULL,
      overview_polyline TEXT
    )`,
    'CREATE INDEX workouts_by_start ON workouts (start_ms)',
    `CREATE TABLE workout_records (
      id TEXT PRIMARY KEY,
      record_json TEXT NOT NULL,
      track_positions TEXT,
      track_profile TEXT
    )`,
    `CREATE TABLE blood_pressure_readings (
      id TEXT NOT NULL,
      source TEXT NOT NULL,
      time_ms INTEGER NOT NULL,
      utc_offset_min INTEGER NOT NULL,
      date TEXT NOT NULL,
      systolic REAL NOT NULL,
      diastolic REAL NOT NULL,
      PRIMARY KEY (id, time_ms)
    )`,
    'CREATE INDEX blood_pressure_readings_by_date ON blood_pressure_readings (date)',
    `CREATE TABLE skipped_records (
      record_type TEXT NOT NULL,
      id TEXT NOT NULL,
      PRIMARY KEY (record_type, id)
    ) WITHOUT ROWID`,

    // Derived from the records.
    `CREATE TABLE day_summaries (
      date TEXT PRIMARY KEY,
      sleep_sources_json TEXT NOT NULL,
      summary_json TEXT NOT NULL
    )`,
    `CREATE TABLE day_workouts (
      date TEXT NOT NULL,
      start_ms INTEGER NOT NULL,
      id TEXT NOT NULL,
      sport TEXT NOT NULL,
      moving_duration_s REAL NOT NULL,
      average_bpm INTEGER,
      peak_bpm INTEGER,
      effort REAL,
      zone_durations_json TEXT,
      PRIMARY KEY (date, start_ms, id)
    ) WITHOUT ROWID`,
    'CREATE INDEX day_workouts_by_id ON day_workouts (id)',
    `CREATE TABLE daily_metrics (
      date TEXT PRIMARY KEY,
      recovery INTEGER,
      stress INTEGER,
      resting_baseline_bpm REAL,
      metrics_json TEXT NOT NULL
    )`,

    // Work that remains, so that a stopped sync resumes.
    `CREATE TABLE sync_states (
      record_type TEXT PRIMARY KEY,
      cursor TEXT NOT NULL,
      imported_from_ms INTEGER
    )`,
    'CREATE TABLE dirty_days (day_index INTEGER PRIMARY KEY)',
    `CREATE TABLE scoring_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      preferred_sleep_source TEXT,
      maximum_heart_rate_bpm INTEGER,
      today TEXT,
      utc_offset_min INTEGER,
      first_unscored_date TEXT
    )`,

    // A cache, kept here because it reveals where the user trains and this database is not backed up.
    `CREATE TABLE poi_tiles (
      tile_key TEXT PRIMARY KEY,
      fetched_at_ms INTEGER NOT NULL,
      pois_json TEXT NOT NULL
    )`,
  ],
];
