CREATE TABLE "chat_presences" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"chat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_weeks" (
	"week_start" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "final_ranks" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"rank" integer NOT NULL,
	"correct_count" integer NOT NULL,
	CONSTRAINT "final_ranks_user_id_week_start_pk" PRIMARY KEY("user_id","week_start")
);
--> statement-breakpoint
DROP INDEX "comments_author_id_index";--> statement-breakpoint
ALTER TABLE "chat_presences" ADD CONSTRAINT "chat_presences_member_fk" FOREIGN KEY ("chat_id","user_id") REFERENCES "public"."chat_members"("chat_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "final_ranks" ADD CONSTRAINT "final_ranks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "final_ranks" ADD CONSTRAINT "final_ranks_week_start_closed_weeks_week_start_fk" FOREIGN KEY ("week_start") REFERENCES "public"."closed_weeks"("week_start") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_presences_chat_id_user_id_index" ON "chat_presences" USING btree ("chat_id","user_id");--> statement-breakpoint
CREATE INDEX "final_ranks_rank_index" ON "final_ranks" USING btree ("rank");--> statement-breakpoint
CREATE INDEX "comments_author_id_created_at_index" ON "comments" USING btree ("author_id","created_at");