/** Recomputes whether the day of `row`, and the day after it, start a run of consecutive days. */
function buildStreakUpdate(row: 'NEW' | 'OLD'): string {
  return `
    DELETE FROM streak_starts
    WHERE member_id = ${row}.member_id AND local_day IN (${row}.local_day, ${row}.local_day + 1);
    INSERT INTO streak_starts
    SELECT ${row}.member_id, day FROM (SELECT ${row}.local_day AS day UNION ALL SELECT ${row}.local_day + 1)
    WHERE EXISTS (SELECT 1 FROM readings WHERE member_id = ${row}.member_id AND local_day = day)
      AND NOT EXISTS (SELECT 1 FROM readings WHERE member_id = ${row}.member_id AND local_day = day - 1);`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    birth_date TEXT,
    sex TEXT,
    height_cm REAL,
    avatar TEXT NOT NULL,
    photo_base64 TEXT,
    sort_index INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    member_id TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
    kind TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    local_day INTEGER NOT NULL,
    source TEXT NOT NULL,
    status TEXT NOT NULL,
    note TEXT NOT NULL,
    systolic INTEGER,
    diastolic INTEGER,
    pulse INTEGER,
    arm TEXT,
    posture TEXT,
    glucose_mgdl REAL,
    glucose_type TEXT,
    exercised INTEGER,
    medicated INTEGER,
    tc_mgdl REAL,
    hdl_mgdl REAL,
    ldl_mgdl REAL,
    tg_mgdl REAL,
    height_cm REAL,
    weight_kg REAL,
    bmi REAL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX readings_by_day ON readings (member_id, local_day, taken_at);
  CREATE INDEX readings_by_kind_and_day ON readings (member_id, kind, local_day, taken_at);
  CREATE INDEX readings_by_kind_and_instant ON readings (member_id, kind, taken_at);
  CREATE INDEX hba1c_readings ON readings (member_id, local_day, taken_at) WHERE glucose_type = 'hba1c';

  -- The first day of each run of consecutive days with a reading. A streak of any length is one lookup.
  CREATE TABLE streak_starts (
    member_id TEXT NOT NULL,
    local_day INTEGER NOT NULL,
    PRIMARY KEY (member_id, local_day)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER update_streaks_after_insert AFTER INSERT ON readings
  BEGIN ${buildStreakUpdate('NEW')} END;
  CREATE TRIGGER update_streaks_after_delete AFTER DELETE ON readings
  BEGIN ${buildStreakUpdate('OLD')} END;
  CREATE TRIGGER update_streaks_after_update AFTER UPDATE OF member_id, local_day ON readings
  BEGIN ${buildStreakUpdate('OLD')} ${buildStreakUpdate('NEW')} END;

  CREATE TABLE dismissed_notices (
    reading_id TEXT PRIMARY KEY REFERENCES readings ON DELETE CASCADE,
    reading_updated_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    member_id TEXT REFERENCES members ON DELETE CASCADE,
    template TEXT NOT NULL,
    title TEXT NOT NULL,
    time TEXT NOT NULL,
    start_date TEXT NOT NULL,
    repeat TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    month_day INTEGER,
    sound TEXT NOT NULL,
    vibrate INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    notification_ids TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE doses (
    reminder_id TEXT NOT NULL REFERENCES reminders ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    PRIMARY KEY (reminder_id, due_date)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX doses_by_date ON doses (due_date);

  CREATE TABLE feedback_drafts (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    message TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
`;
