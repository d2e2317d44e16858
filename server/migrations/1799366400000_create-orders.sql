-- Up Migration

-- Every *_hash column holds a SHA-256 digest in hexadecimal.
CREATE TABLE orders (
  purchase_key_hash text PRIMARY KEY,
  store text NOT NULL,
  order_id text NOT NULL,
  token_hash text NOT NULL,
  restore_code_hash text NOT NULL,
  is_revoked boolean NOT NULL,
  state_changed_at timestamptz NOT NULL,
  expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Not UNIQUE: ON CONFLICT arbitrates one constraint, so a second would fail concurrent upserts.
CREATE INDEX orders_token_hash_index ON orders (token_hash);
CREATE INDEX orders_restore_code_hash_index ON orders (restore_code_hash);

-- Down Migration

DROP TABLE orders;
