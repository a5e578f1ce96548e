ALTER TABLE "waiting_reservations" ADD COLUMN "guest_language" text;--> statement-breakpoint
ALTER TABLE "reservations" ADD COLUMN "listing_id" text;--> statement-breakpoint
ALTER TABLE "reservations" ADD COLUMN "guest_language" text;--> statement-breakpoint
ALTER TABLE "stay_settings" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "stays" ADD COLUMN "guest_language" text;--> statement-breakpoint
ALTER TABLE "stays" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;