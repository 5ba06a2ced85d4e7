CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "places_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"phone" text,
	"hours_text" text DEFAULT '' NOT NULL,
	"korean_spoken" boolean DEFAULT false NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"status_reason" text,
	"verified_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_logs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "search_logs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"term" text NOT NULL,
	"term_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "term_ranking" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"terms" text[] NOT NULL,
	"ranked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_status_seq_index" ON "places" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "places_owner_id_seq_index" ON "places" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "places_category_seq_index" ON "places" USING btree ("category","seq") WHERE status = 'verified';--> statement-breakpoint
CREATE INDEX "places_lat_lng_index" ON "places" USING btree ("lat","lng") WHERE status = 'verified';--> statement-breakpoint
CREATE INDEX "search_logs_created_at_index" ON "search_logs" USING btree ("created_at");