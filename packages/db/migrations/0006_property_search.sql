DROP INDEX "properties_search";--> statement-breakpoint
ALTER TABLE "properties" ADD COLUMN "search_text" text GENERATED ALWAYS AS (search_fold(' ' || name || ' ' || address)) STORED;--> statement-breakpoint
CREATE INDEX "properties_search" ON "properties" USING gin ("tenant_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);