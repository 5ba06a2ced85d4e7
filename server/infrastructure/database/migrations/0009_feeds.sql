CREATE TABLE "feed_snapshots" (
	"name" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
