-- Up Migration

-- Usage totals. No row holds a photo, a recognized value or anything about a client.
CREATE TABLE recognition_daily_counts (
  day date NOT NULL,
  outcome text NOT NULL,
  model_version text NOT NULL,
  request_count bigint NOT NULL,
  total_duration_ms bigint NOT NULL,
  PRIMARY KEY (day, outcome, model_version)
);

-- Down Migration

DROP TABLE recognition_daily_counts;
