CREATE TABLE "place_recommendations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "place_recommendations_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"place_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"tip" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"hidden_reason" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "name_ja" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "opening_hours" jsonb;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "open_ranges" "int4multirange";--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "departments" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "prices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "website_url" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "booking_url" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "instagram" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "edit" jsonb;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "edit_photo_urls" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "place_recommendations" ADD CONSTRAINT "place_recommendations_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_recommendations" ADD CONSTRAINT "place_recommendations_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "place_recommendations_author_id_place_id_index" ON "place_recommendations" USING btree ("author_id","place_id");--> statement-breakpoint
CREATE INDEX "place_recommendations_place_id_seq_index" ON "place_recommendations" USING btree ("place_id","seq");--> statement-breakpoint
CREATE INDEX "place_recommendations_hidden_index" ON "place_recommendations" USING btree ("seq") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "places_review_queue_index" ON "places" USING btree ("seq") WHERE status = 'pending' or (status = 'verified' and edit ->> 'status' = 'pending');--> statement-breakpoint
CREATE UNIQUE INDEX "places_import_key_unique" ON "places" USING btree (md5(import_key)) WHERE import_key is not null;--> statement-breakpoint
UPDATE "places"
SET "previous_version" = '{"name_ja": "", "opening_hours": null, "departments": [], "prices": [], "website_url": "", "booking_url": "", "instagram": ""}' || "previous_version"
WHERE "previous_version" IS NOT NULL;
