-- +goose Up
CREATE TABLE snapshots (
    user_id             uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    -- Not jsonb, which rejects \u0000 and unpaired surrogates, and reorders keys.
    gzip_content        bytea NOT NULL,
    checksum            text NOT NULL,
    snapshot_updated_at timestamptz NOT NULL
);

-- The content is already compressed, so TOAST compression would only cost CPU time.
ALTER TABLE snapshots ALTER COLUMN gzip_content SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE snapshots;
