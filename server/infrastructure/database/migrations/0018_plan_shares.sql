CREATE TABLE "plan_shares" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source_id" uuid NOT NULL,
	"token" text NOT NULL,
	"include_memos" boolean NOT NULL,
	"include_costs" boolean NOT NULL,
	"restore_marker_id" smallint DEFAULT 1 NOT NULL,
	CONSTRAINT "plan_shares_user_id_kind_source_id_pk" PRIMARY KEY("user_id","kind","source_id"),
	CONSTRAINT "plan_shares_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "plan_shares" ADD CONSTRAINT "plan_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_shares" ADD CONSTRAINT "plan_shares_restore_marker_id_restore_marker_id_fk" FOREIGN KEY ("restore_marker_id") REFERENCES "public"."restore_marker"("id") ON DELETE cascade ON UPDATE no action;