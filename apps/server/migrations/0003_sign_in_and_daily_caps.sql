ALTER TABLE sign_in_codes
  ADD "longCodeHash" text NOT NULL DEFAULT '',
  ADD replaced boolean NOT NULL DEFAULT false;

ALTER TABLE invites ADD "mailFailed" boolean NOT NULL DEFAULT false;

ALTER TABLE users ADD "formerStore" json;

-- What counts towards a daily cap. It belongs to no store, so deleting one frees nothing.
CREATE TABLE capped_acts (
  id uuid PRIMARY KEY,
  "counterHash" text NOT NULL,
  "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON capped_acts ("counterHash", "createdAt");
CREATE INDEX ON capped_acts ("createdAt");
