CREATE TABLE "keyword_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "keyword_alerts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"keyword" text NOT NULL,
	"match_key" text NOT NULL,
	"stem" text GENERATED ALWAYS AS (left(match_key, 4)) STORED NOT NULL,
	"with_equivalents" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keyword_push_counts" (
	"user_id" uuid NOT NULL,
	"japan_date" date NOT NULL,
	"pushes" smallint NOT NULL,
	CONSTRAINT "keyword_push_counts_user_id_japan_date_pk" PRIMARY KEY("user_id","japan_date")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"post_id" uuid,
	"comment_id" uuid,
	"place_id" uuid,
	"keyword" text,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"notice_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "keyword_alerts" ADD CONSTRAINT "keyword_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keyword_push_counts" ADD CONSTRAINT "keyword_push_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "keyword_alerts_user_id_match_key_index" ON "keyword_alerts" USING btree ("user_id","match_key");--> statement-breakpoint
CREATE INDEX "keyword_alerts_stem_index" ON "keyword_alerts" USING btree ("stem" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "notices_user_id_seq_index" ON "notices" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","seq") WHERE "notices"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notices_post_id_index" ON "notices" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "notices_comment_id_index" ON "notices" USING btree ("comment_id") WHERE "notices"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "notices_place_id_index" ON "notices" USING btree ("place_id") WHERE "notices"."place_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once_a_post" ON "notices" USING btree ("post_id","user_id") WHERE kind = 'keyword';--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once_a_comment" ON "notices" USING btree ("comment_id","user_id") WHERE kind in ('comment', 'reply');--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once_an_answer" ON "notices" USING btree ("comment_id") WHERE kind = 'answer_selected';--> statement-breakpoint
CREATE INDEX "pending_pushes_notice_id_index" ON "pending_pushes" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "pending_pushes_due_at_index" ON "pending_pushes" USING btree ("due_at");