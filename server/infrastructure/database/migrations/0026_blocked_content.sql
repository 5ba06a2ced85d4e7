CREATE TABLE "blocked_content" (
	"blocker_id" uuid NOT NULL,
	"content_id" uuid NOT NULL,
	CONSTRAINT "blocked_content_blocker_id_content_id_pk" PRIMARY KEY("blocker_id","content_id")
);
--> statement-breakpoint
ALTER TABLE "blocked_content" ADD CONSTRAINT "blocked_content_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;