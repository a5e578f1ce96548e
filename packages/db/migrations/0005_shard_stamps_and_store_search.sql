CREATE TABLE "key_stamps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid NOT NULL,
	"shard" integer NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "key_stamps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE INDEX "key_stamps_by_shard" ON "key_stamps" USING btree ("tenant_id","shard");--> statement-breakpoint
CREATE INDEX "stores_by_country" ON "stores" USING btree ("country","name","id");--> statement-breakpoint
CREATE INDEX "stores_not_open" ON "stores" USING btree ("status","name","id") WHERE status <> 'open';--> statement-breakpoint
CREATE INDEX "stores_search" ON "stores" USING gin ((' ' || search_fold("name" || ' ' || "address")) gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE POLICY "tenant" ON "key_stamps" AS PERMISSIVE FOR ALL TO public USING (tenant_id = any ((select app_tenants())::uuid[])) WITH CHECK (tenant_id = any ((select app_tenants())::uuid[]));--> statement-breakpoint
CREATE FUNCTION key_shard(key_id uuid) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN get_byte(uuid_send(key_id), 0) % 64;

CREATE FUNCTION stamp_shard(tenant uuid, changed int) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE key_stamps SET stamp = DEFAULT WHERE id = (
    SELECT id FROM key_stamps WHERE tenant_id = tenant AND shard = changed
    LIMIT 1 FOR UPDATE SKIP LOCKED);
  IF NOT FOUND THEN
    INSERT INTO key_stamps (tenant_id, shard) VALUES (tenant, changed);
  END IF;
END $$;

CREATE FUNCTION stamp_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    -- A key that changes hands leaves one tenant's map and joins another's.
    PERFORM stamp_shard(tenant_id, shard) FROM (
      SELECT tenant_id, key_shard(id) AS shard FROM touched
      UNION SELECT tenant_id, key_shard(id) FROM old_keys) AS shards;
  ELSE
    PERFORM stamp_shard(tenant_id, shard)
    FROM (SELECT DISTINCT tenant_id, key_shard(id) AS shard FROM touched) AS shards;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_inserted AFTER INSERT ON keys REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_keys();
CREATE TRIGGER stamp_updated AFTER UPDATE ON keys
  REFERENCING OLD TABLE AS old_keys NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_keys();
CREATE TRIGGER stamp_deleted AFTER DELETE ON keys REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_keys();

INSERT INTO key_stamps (tenant_id, shard) SELECT DISTINCT tenant_id, key_shard(id) FROM keys;

-- The search index needs statistics of its own.
ANALYZE stores;
