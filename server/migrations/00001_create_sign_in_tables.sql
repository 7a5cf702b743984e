-- +goose Up
CREATE TABLE users (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- The one code that an address can currently sign in with.
CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- One row for each message sent. Rows outlive their codes, because the daily limit counts them.
CREATE TABLE code_requests (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email        text NOT NULL,
    requested_at timestamptz NOT NULL,
    is_verified  boolean NOT NULL
);
CREATE INDEX code_requests_email_requested_at_idx ON code_requests (email, requested_at);

-- A fixed-window count of sign-in requests for each IPv4 address or IPv6 /64.
CREATE TABLE ip_windows (
    network       text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ip_windows, code_requests, sign_in_codes, users;
