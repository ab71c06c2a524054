-- +goose Up
CREATE TABLE observations (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    grid_cell integer NOT NULL, -- Spatial index key, derived from lat and lon.
    observed_at timestamptz NOT NULL,
    surface_state text NOT NULL,
    surface_temp_c double precision,
    snow_depth_cm double precision,
    note text,
    elevation_m double precision,
    elevation_due_at timestamptz, -- Null unless a lookup is pending.
    elevation_client_key text NOT NULL DEFAULT '', -- Empty unless a lookup is pending.
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE INDEX observations_grid_cell_idx ON observations (grid_cell, observed_at);
CREATE INDEX observations_user_id_idx ON observations (user_id, observed_at);
CREATE INDEX observations_elevation_due_at_idx ON observations (elevation_due_at)
    WHERE elevation_due_at IS NOT NULL;
