ALTER TABLE "photos" ADD COLUMN "parent_type" text, ADD COLUMN "parent_id" uuid;--> statement-breakpoint
UPDATE "photos" SET
	"parent_type" = CASE WHEN "post_id" IS NOT NULL THEN 'post' WHEN "place_id" IS NOT NULL THEN 'place' END,
	"parent_id" = coalesce("post_id", "place_id");--> statement-breakpoint
ALTER TABLE "photos" DROP COLUMN "post_id", DROP COLUMN "place_id";--> statement-breakpoint
CREATE INDEX "photos_parent_id_index" ON "photos" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "photos_draft_expires_at_index" ON "photos" USING btree ("draft_expires_at") WHERE parent_id is null;--> statement-breakpoint
ALTER TABLE "pending_pushes" DROP CONSTRAINT "pending_pushes_notice_id_notices_id_fk";--> statement-breakpoint
DROP INDEX "pending_pushes_notice_id_index";--> statement-breakpoint
ALTER TABLE "pending_pushes" RENAME COLUMN "notice_id" TO "source_id";--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD COLUMN "source_type" text DEFAULT 'notice' NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_pushes" ALTER COLUMN "source_type" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "notices" RENAME COLUMN "keyword" TO "detail";--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "subject_id" uuid, ADD COLUMN "link" jsonb, ADD COLUMN "dedupe_key" text;--> statement-breakpoint
UPDATE "notices" SET
	"subject_id" = coalesce("place_id", "comment_id", "post_id"),
	"link" = jsonb_strip_nulls(jsonb_build_object('post_id', "post_id", 'place_id', "place_id")),
	"dedupe_key" = CASE WHEN "kind" IN ('comment', 'reply') THEN 'comment' WHEN "kind" IN ('keyword', 'answer_selected') THEN "kind" END;--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "subject_id" SET NOT NULL, ALTER COLUMN "link" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "post_id", DROP COLUMN "comment_id", DROP COLUMN "place_id";--> statement-breakpoint
CREATE UNIQUE INDEX "notices_dedupe_unique" ON "notices" USING btree ("subject_id","user_id","dedupe_key");
