-- An agency has hundreds of keys called "Front door", so their properties order them.
CREATE OR REPLACE FUNCTION index_key() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  home record;
BEGIN
  SELECT name, address INTO home FROM properties WHERE id = NEW.property_id;
  -- Two spaces put "Back" before "Back door", whatever their properties are called.
  NEW.sort_label := natural_order(concat(NEW.label, '  ', home.name));
  NEW.search_text := search_fold(concat_ws(' ', '', NEW.label, array_to_string(NEW.tags, ' '),
    NEW.hook, NEW.fob_uid, NEW.owner_reference, NEW.holder_name, home.name, home.address));
  RETURN NEW;
END $$;

UPDATE keys SET label = label;
