DROP INDEX "pending_pushes_due_at_index";--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD COLUMN "lane" text DEFAULT 'direct' NOT NULL;--> statement-breakpoint
CREATE INDEX "pending_pushes_lane_due_at_index" ON "pending_pushes" USING btree ("lane","due_at");