ALTER POLICY "tenant_reads" ON "key_events" TO public USING (array_position((select app_tenants()), tenant_id) is not null);--> statement-breakpoint
ALTER POLICY "tenant" ON "keys" TO public USING (array_position((select app_tenants()), tenant_id) is not null) WITH CHECK (array_position((select app_tenants()), tenant_id) is not null);--> statement-breakpoint
-- Instances that start together would race to make the job queue's schema; here they take turns.
CREATE SCHEMA IF NOT EXISTS pgboss;
