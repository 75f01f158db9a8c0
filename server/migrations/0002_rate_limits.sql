-- Up Migration

-- The one HMAC key with which every instance hashes client addresses.
CREATE TABLE rate_limit_hash_key (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  hash_key bytea NOT NULL
);

-- gen_random_uuid() is cryptographically strong and needs no extension. Two give 244 random bits.
INSERT INTO rate_limit_hash_key (hash_key)
VALUES (uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()));

-- Unlogged, so that client hashes never reach the write-ahead log, its archives or a replica.
CREATE UNLOGGED TABLE rate_limit_windows (
  client_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE rate_limit_windows;
DROP TABLE rate_limit_hash_key;
