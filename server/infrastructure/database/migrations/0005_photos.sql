CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid,
	"draft_expires_at" timestamp (3) with time zone,
	"post_id" uuid,
	"place_id" uuid
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_post_id_index" ON "photos" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "photos_place_id_index" ON "photos" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "photos_draft_expires_at_index" ON "photos" USING btree ("draft_expires_at") WHERE post_id is null and place_id is null;