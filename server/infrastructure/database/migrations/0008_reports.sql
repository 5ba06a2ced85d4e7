CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_revision" integer NOT NULL,
	"reported_text" text NOT NULL,
	"author_id" uuid,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_target_reporter_revision_unique" ON "reports" USING btree ("target_id","target_type","reporter_id","target_revision");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("seq") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "users_suspended_at_index" ON "users" USING btree ("suspended_at") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "comments_hidden_index" ON "comments" USING btree ("seq") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "posts_hidden_index" ON "posts" USING btree ("seq") WHERE status = 'hidden';