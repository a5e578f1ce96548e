CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Requests run as this role. It owns nothing, so row security applies to it.
DO $$ BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'latchway_app') THEN
    CREATE ROLE latchway_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
DO $$ BEGIN
  SET LOCAL ROLE latchway_app;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN GRANT latchway_app TO CURRENT_USER;
END $$;
GRANT USAGE ON SCHEMA public TO latchway_app;
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO latchway_app;
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO latchway_app;

-- An unset scope reads as NULL, which no policy accepts.
CREATE FUNCTION app_user() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.user_id', true), '')::uuid;
CREATE FUNCTION app_tenants() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.tenants', true), '')::uuid[];
CREATE FUNCTION app_stores() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.stores', true), '')::uuid[];
CREATE FUNCTION app_roles() RETURNS text[] LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.roles', true), '')::text[];

CREATE FUNCTION unit_vector(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- Lower case with no accents, so that "cafe" finds "Café".
CREATE FUNCTION search_fold(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize(words, NFKD), '[\u0300-\u036f]', '', 'g'));
