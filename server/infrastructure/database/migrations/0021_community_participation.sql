CREATE TABLE "attendances" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attendances_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	CONSTRAINT "attendances_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "helpful_votes" (
	"comment_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "helpful_votes_comment_id_user_id_pk" PRIMARY KEY("comment_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "saved_posts" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_posts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "saved_posts_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "ward_id" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "job_duties" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "workplace" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "employer_name" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "employer_address" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "employer_contact" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "place_id" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "capacity" integer;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "attendee_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "waiting_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "closed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "announcement" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "save_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_votes" ADD CONSTRAINT "helpful_votes_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_votes" ADD CONSTRAINT "helpful_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attendances_post_id_seq_index" ON "attendances" USING btree ("post_id","seq");--> statement-breakpoint
CREATE INDEX "helpful_votes_user_id_index" ON "helpful_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_posts_user_id_seq_index" ON "saved_posts" USING btree ("user_id","seq");--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "posts_ward_id_seq_index" ON "posts" USING btree ("ward_id","seq") WHERE ward_id is not null;--> statement-breakpoint
CREATE INDEX "posts_price_yen_seq_index" ON "posts" USING btree ("price_yen","seq") WHERE price_yen is not null;--> statement-breakpoint
CREATE INDEX "posts_meet_at_index" ON "posts" USING btree ("meet_at") WHERE meet_at is not null;--> statement-breakpoint
CREATE INDEX "posts_place_id_index" ON "posts" USING btree ("place_id") WHERE place_id is not null;--> statement-breakpoint
CREATE INDEX "posts_pinned_index" ON "posts" USING btree ("board","seq") WHERE announcement = 'pinned';