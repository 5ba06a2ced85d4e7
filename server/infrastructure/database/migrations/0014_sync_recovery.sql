CREATE TABLE "synced_records" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"key" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"value" jsonb,
	"field_revisions" jsonb NOT NULL,
	"deletion_revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "synced_records_user_id_collection_key_pk" PRIMARY KEY("user_id","collection","key")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restore_marker" (
	"id" smallint PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revision_ranges" (
	"user_id" uuid NOT NULL,
	"epoch" text NOT NULL,
	"first_revision" bigint DEFAULT 0 NOT NULL,
	"last_revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "revision_ranges_user_id_epoch_pk" PRIMARY KEY("user_id","epoch")
);
--> statement-breakpoint
ALTER TABLE "day_plans" ADD COLUMN "recovered_revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "day_plans" ADD COLUMN "is_resent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "study_words" ADD COLUMN "correct_times" bigint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "study_words" ADD COLUMN "miss_times" bigint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "study_words" ADD COLUMN "recovered_times" bigint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD COLUMN "original_revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "synced_records" ADD CONSTRAINT "synced_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_ranges" ADD CONSTRAINT "revision_ranges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "synced_records_user_id_revision_index" ON "synced_records" USING btree ("user_id","revision");--> statement-breakpoint
-- No revision issued so far counts as lost.
INSERT INTO "revision_ranges" ("user_id", "epoch", "last_revision")
SELECT "user_id", 'initial', max("revision")
FROM (
	SELECT "user_id", "revision" FROM "day_plans"
	UNION ALL
	SELECT "user_id", "revision" FROM "study_revisions"
) AS "revisions"
GROUP BY "user_id";--> statement-breakpoint
-- Each word gets the times of its latest 30 answers.
UPDATE "study_words"
SET "correct_times" = "history"."correct_times", "miss_times" = "history"."miss_times"
FROM (
	SELECT "user_id", "word_id",
		coalesce(array_agg("time" ORDER BY "time") FILTER (WHERE "correct"), '{}') AS "correct_times",
		coalesce(array_agg("time" ORDER BY "time") FILTER (WHERE NOT "correct"), '{}') AS "miss_times"
	FROM (
		SELECT "user_id", "word_id", "correct",
			(extract(epoch FROM "answered_at") * 1000)::bigint AS "time",
			row_number() OVER (PARTITION BY "user_id", "word_id" ORDER BY "answered_at" DESC) AS "recency"
		FROM "quiz_attempts"
	) AS "answers"
	WHERE "recency" <= 30
	GROUP BY "user_id", "word_id"
) AS "history"
WHERE "history"."user_id" = "study_words"."user_id" AND "history"."word_id" = "study_words"."word_id";
