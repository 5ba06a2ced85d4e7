ALTER TABLE "places" ADD COLUMN "open_hour_slots" smallint[];--> statement-breakpoint
CREATE INDEX "places_open_hour_slots_index" ON "places" USING gin ("open_hour_slots") WITH (fastupdate=off);--> statement-breakpoint
UPDATE "places"
SET "open_hour_slots" = ARRAY(
  SELECT generate_series(lower(period) / 60, (upper(period) - 1) / 60) FROM unnest("open_ranges") AS period
)
WHERE "open_ranges" IS NOT NULL;
