-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL, -- Empty until the user sets a password.
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempts_left integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE quota_uses (
    id uuid PRIMARY KEY,
    quota_key text NOT NULL,
    used_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX quota_uses_quota_key_idx ON quota_uses (quota_key);
