CREATE TABLE "store_counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"country" text NOT NULL,
	"stores" integer NOT NULL,
	"nearly_full" integer NOT NULL,
	"capacity" bigint NOT NULL,
	"used" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "store_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "codes_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "store_codes" ADD COLUMN "sent_to" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_codes" ADD COLUMN "is_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "search_text" text GENERATED ALWAYS AS (search_fold(' ' || name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))) STORED;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "is_nearly_full" boolean GENERATED ALWAYS AS (status <> 'closed' and used >= capacity * 0.8) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "loaded_samples" ADD COLUMN "is_retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "store_counts_by_country" ON "store_counts" USING btree ("country");--> statement-breakpoint
CREATE INDEX "bookings_by_plan_end" ON "bookings" USING btree ("codes_withdrawn","plan_ends_at") WHERE status = 'stored' and stopped_at is null;--> statement-breakpoint
CREATE INDEX "contacts_search" ON "contacts" USING gin ("tenant_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "stores_nearly_full" ON "stores" USING btree ("name","id") WHERE is_nearly_full;--> statement-breakpoint
CREATE POLICY "admin" ON "store_counts" AS PERMISSIVE FOR ALL TO public USING ((select 'admin' = any (app_roles()))) WITH CHECK ((select 'admin' = any (app_roles())));--> statement-breakpoint
-- The argument is 1 for stores as they now are, and -1 for stores as they were.
CREATE FUNCTION count_stores() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  way int := TG_ARGV[0];
  shift record;
BEGIN
  FOR shift IN
    SELECT country, way * count(*) AS stores, way * count(*) FILTER (WHERE is_nearly_full) AS nearly_full,
      way * sum(capacity) AS capacity, way * sum(used) AS used
    FROM touched WHERE status <> 'closed' GROUP BY country
  LOOP
    UPDATE store_counts SET stores = stores + shift.stores, nearly_full = nearly_full + shift.nearly_full,
      capacity = capacity + shift.capacity, used = used + shift.used
    WHERE id = (SELECT id FROM store_counts WHERE country = shift.country LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
      INSERT INTO store_counts (country, stores, nearly_full, capacity, used)
      VALUES (shift.country, shift.stores, shift.nearly_full, shift.capacity, shift.used);
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON stores REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_stores('1');
CREATE TRIGGER count_updated AFTER UPDATE ON stores REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_stores('1');
CREATE TRIGGER uncount_updated AFTER UPDATE ON stores REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_stores('-1');
CREATE TRIGGER uncount_deleted AFTER DELETE ON stores REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_stores('-1');

INSERT INTO store_counts (country, stores, nearly_full, capacity, used)
SELECT country, count(*), count(*) FILTER (WHERE is_nearly_full), sum(capacity), sum(used)
FROM stores WHERE status <> 'closed' GROUP BY country;

UPDATE bookings SET codes_withdrawn = true WHERE stopped_at IS NOT NULL OR ended_at IS NOT NULL;

UPDATE store_codes SET sent_to = reached.addresses
FROM (SELECT about_id, array_agg(DISTINCT recipient) AS addresses FROM messages
  WHERE status IN ('sent', 'waiting') GROUP BY about_id) AS reached
WHERE store_codes.id = reached.about_id;

UPDATE store_codes SET is_withdrawn = true
WHERE sent_to <> '{}' AND booking_id IN (SELECT id FROM bookings WHERE codes_withdrawn);
