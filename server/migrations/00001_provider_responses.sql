-- +goose Up
CREATE TABLE provider_responses (
    lat_hundredths integer NOT NULL,
    lon_hundredths integer NOT NULL,
    fetched_at timestamptz NOT NULL,
    body bytea NOT NULL,
    PRIMARY KEY (lat_hundredths, lon_hundredths)
);

CREATE INDEX provider_responses_fetched_at_idx ON provider_responses (fetched_at);
