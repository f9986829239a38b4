/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. Each string is one statement. Once a version is
 * released its entry never changes; append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE card_holders (
      id TEXT PRIMARY KEY,
      issuing_nation TEXT NOT NULL, -- empty if the card names none
      driver_id TEXT NOT NULL,
      label TEXT,
      created_time INTEGER NOT NULL,
      last_import_time INTEGER NOT NULL,
      data_start_time INTEGER,
      data_end_time INTEGER,
      UNIQUE (issuing_nation, driver_id)
    )`,
    `CREATE TABLE cards (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      card_rank INTEGER NOT NULL,
      card_number TEXT NOT NULL,
      surname TEXT NOT NULL,
      first_names TEXT NOT NULL,
      generation INTEGER NOT NULL,
      version INTEGER NOT NULL,
      issue_seconds INTEGER,
      expiry_seconds INTEGER,
      PRIMARY KEY (card_holder_id, card_rank)
    ) WITHOUT ROWID`,
    `CREATE TABLE imported_files (
      import_index INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      file_name TEXT NOT NULL,
      sha256 TEXT NOT NULL UNIQUE,
      size_bytes INTEGER NOT NULL,
      import_time INTEGER NOT NULL,
      previous_download_seconds INTEGER,
      day_count INTEGER NOT NULL,
      damage TEXT, -- CardDamage as JSON; NULL if the whole file was read
      data_start_time INTEGER,
      data_end_time INTEGER,
      oldest_vehicle_seconds INTEGER,
      oldest_place_seconds INTEGER,
      oldest_position_seconds INTEGER
    )`,
    'CREATE INDEX imported_files_by_holder ON imported_files (card_holder_id)',
    `CREATE TABLE original_files (
      file_id TEXT PRIMARY KEY REFERENCES imported_files (id) ON DELETE CASCADE,
      zlib_bytes BLOB NOT NULL
    )`,
    `CREATE TABLE day_records (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      epoch_day INTEGER NOT NULL,
      card_rank INTEGER NOT NULL,
      presence_counter INTEGER NOT NULL,
      distance_km INTEGER NOT NULL,
      activity_words TEXT NOT NULL, -- JSON array; each word starts one activity segment
      end_minute INTEGER NOT NULL,
      known_minutes INTEGER NOT NULL,
      source_file_id TEXT NOT NULL,
      PRIMARY KEY (card_holder_id, epoch_day, card_rank)
    ) WITHOUT ROWID`,
    `CREATE TABLE vehicle_uses (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      card_rank INTEGER NOT NULL,
      source_end_time INTEGER NOT NULL,
      first_use_seconds INTEGER NOT NULL,
      occurrence_index INTEGER NOT NULL,
      last_use_seconds INTEGER,
      odometer_begin_km INTEGER,
      odometer_end_km INTEGER,
      registration TEXT NOT NULL,
      registration_nation TEXT,
      vin TEXT,
      PRIMARY KEY (card_holder_id, first_use_seconds, card_rank, occurrence_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE places (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      card_rank INTEGER NOT NULL,
      time_seconds INTEGER NOT NULL,
      type TEXT NOT NULL,
      country TEXT NOT NULL, -- empty if the record names none
      occurrence_index INTEGER NOT NULL,
      write_index INTEGER NOT NULL, -- orders the records that have the same time
      country_left TEXT,
      region_code INTEGER,
      latitude REAL,
      longitude REAL,
      odometer_km INTEGER,
      PRIMARY KEY (card_holder_id, time_seconds, card_rank, type, country, occurrence_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE card_events (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      card_rank INTEGER NOT NULL,
      source_end_time INTEGER NOT NULL,
      begin_seconds INTEGER NOT NULL,
      kind TEXT NOT NULL,
      code INTEGER NOT NULL,
      occurrence_index INTEGER NOT NULL,
      end_seconds INTEGER,
      vehicle_registration TEXT,
      PRIMARY KEY (card_holder_id, begin_seconds, card_rank, kind, code, occurrence_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE specific_conditions (
      card_holder_id TEXT NOT NULL REFERENCES card_holders ON DELETE CASCADE,
      card_rank INTEGER NOT NULL,
      time_seconds INTEGER NOT NULL,
      type TEXT NOT NULL,
      occurrence_index INTEGER NOT NULL,
      write_index INTEGER NOT NULL,
      PRIMARY KEY (card_holder_id, time_seconds, card_rank, type, occurrence_index)
    ) WITHOUT ROWID`,
  ],
];
