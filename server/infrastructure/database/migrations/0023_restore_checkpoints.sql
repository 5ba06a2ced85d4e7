CREATE TABLE "shelter_version" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"created_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_logs" DROP CONSTRAINT "search_logs_dedupe_key_unique";--> statement-breakpoint
-- Adding "signing_key" rewrites the row in this transaction, which must not look like a restore.
UPDATE "restore_marker" SET "fingerprint" = concat(tableoid, '/', pg_current_xact_id()::xid) WHERE "fingerprint" = concat(tableoid, '/', xmin);--> statement-breakpoint
ALTER TABLE "restore_marker" ADD COLUMN "signing_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "restore_marker" ADD COLUMN "restored_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "search_logs" DROP COLUMN "dedupe_key";