DROP INDEX "reports_target_reporter_revision_unique";--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "previous_version" jsonb;--> statement-breakpoint
ALTER TABLE "search_logs" ADD COLUMN "dedupe_key" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "reported_photo_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_target_reporter_revision_unique" ON "reports" USING btree ("target_id","target_type","reporter_id","target_revision") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
ALTER TABLE "search_logs" ADD CONSTRAINT "search_logs_dedupe_key_unique" UNIQUE("dedupe_key");--> statement-breakpoint
UPDATE "posts" SET "trade_status" = 'sold' WHERE "author_id" IS NULL AND "trade_status" = 'open';
