-- Many modules write to keys, so what derives from a key is kept here and none of them can forget.

-- Pads numbers, so that "Flat 2" sorts before "Flat 10".
CREATE FUNCTION natural_order(label text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN left(regexp_replace(regexp_replace(search_fold(label), '([0-9]+)', '00000\1', 'g'),
    '0*([0-9]{6,})', '\1', 'g'), 80);

CREATE FUNCTION index_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.sort_label := natural_order(NEW.label);
  NEW.search_text := search_fold(concat_ws(' ', '', NEW.label, array_to_string(NEW.tags, ' '),
    NEW.hook, NEW.fob_uid, NEW.owner_reference, NEW.holder_name,
    (SELECT name || ' ' || address FROM properties WHERE id = NEW.property_id)));
  RETURN NEW;
END $$;

CREATE TRIGGER index_key
  BEFORE INSERT OR UPDATE OF label, tags, hook, fob_uid, owner_reference, holder_name, property_id
  ON keys FOR EACH ROW EXECUTE FUNCTION index_key();

CREATE FUNCTION index_keys_of_property() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE keys SET property_id = property_id WHERE property_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER index_keys AFTER UPDATE OF name, address ON properties FOR EACH ROW
  WHEN ((OLD.name, OLD.address) <> (NEW.name, NEW.address))
  EXECUTE FUNCTION index_keys_of_property();

-- Adds the statuses in `gained` to a tenant's counts and takes away those in `gone`.
CREATE FUNCTION shift_key_counts(tenant uuid, gained text[], gone text[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  free_row uuid;
  shift int[] := ARRAY(
    SELECT cardinality(array_positions(gained, status)) - cardinality(array_positions(gone, status))
    FROM unnest('{in_office,out,in_store,reserved,lost}'::text[]) AS status);
BEGIN
  SELECT id INTO free_row FROM key_counts WHERE tenant_id = tenant LIMIT 1 FOR UPDATE SKIP LOCKED;
  IF FOUND THEN
    UPDATE key_counts SET in_office = in_office + shift[1], "out" = "out" + shift[2],
      in_store = in_store + shift[3], reserved = reserved + shift[4], lost = lost + shift[5]
    WHERE id = free_row;
  -- Keys that go from a tenant with no counts at all are part of an account being deleted.
  ELSIF cardinality(gained) > 0 OR EXISTS (SELECT FROM key_counts WHERE tenant_id = tenant) THEN
    INSERT INTO key_counts (tenant_id, in_office, "out", in_store, reserved, lost)
    VALUES (tenant, shift[1], shift[2], shift[3], shift[4], shift[5]);
  END IF;
END $$;

CREATE FUNCTION count_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM shift_key_counts(tenant_id, array_agg(status), '{}') FROM new_keys GROUP BY tenant_id;
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM shift_key_counts(tenant_id, '{}', array_agg(status)) FROM old_keys GROUP BY tenant_id;
  ELSE
    PERFORM shift_key_counts(tenant_id, array_remove(array_agg(gained), NULL),
      array_remove(array_agg(gone), NULL))
    FROM (
      SELECT tenant_id, status AS gained, NULL AS gone
      FROM (SELECT tenant_id, status FROM new_keys
        EXCEPT ALL SELECT tenant_id, status FROM old_keys) AS arrivals
      UNION ALL
      SELECT tenant_id, NULL, status
      FROM (SELECT tenant_id, status FROM old_keys
        EXCEPT ALL SELECT tenant_id, status FROM new_keys) AS departures
    ) AS changes GROUP BY tenant_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON keys REFERENCING NEW TABLE AS new_keys
  FOR EACH STATEMENT EXECUTE FUNCTION count_keys();
CREATE TRIGGER count_updated AFTER UPDATE ON keys
  REFERENCING OLD TABLE AS old_keys NEW TABLE AS new_keys
  FOR EACH STATEMENT EXECUTE FUNCTION count_keys();
CREATE TRIGGER count_deleted AFTER DELETE ON keys REFERENCING OLD TABLE AS old_keys
  FOR EACH STATEMENT EXECUTE FUNCTION count_keys();
