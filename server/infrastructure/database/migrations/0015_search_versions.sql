ALTER TABLE "post_search" ADD COLUMN "version" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "place_search" ADD COLUMN "version" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "keyword_alerts" ADD COLUMN "lookup_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "keyword_alerts" ADD COLUMN "lookup_version" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "keyword_alerts" DROP COLUMN "stem";--> statement-breakpoint
ALTER TABLE "keyword_alerts" ADD COLUMN "stem" text GENERATED ALWAYS AS (left(lookup_key, 4)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "keyword_alerts_stem_index" ON "keyword_alerts" USING btree ("stem" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "keyword_alerts_lookup_version_index" ON "keyword_alerts" USING btree ("lookup_version");--> statement-breakpoint
CREATE INDEX "post_search_version_index" ON "post_search" USING btree ("version");--> statement-breakpoint
CREATE INDEX "place_search_version_index" ON "place_search" USING btree ("version");
