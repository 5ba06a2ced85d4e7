CREATE TABLE "quiz_attempts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mode" text NOT NULL,
	"word_id" smallint NOT NULL,
	"correct" boolean NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quiz_attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "score_histogram" (
	"week_start" date NOT NULL,
	"correct_count" integer NOT NULL,
	"member_count" integer NOT NULL,
	CONSTRAINT "score_histogram_week_start_correct_count_pk" PRIMARY KEY("week_start","correct_count")
);
--> statement-breakpoint
CREATE TABLE "study_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"questions" bigint NOT NULL,
	"correct" bigint NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "study_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "study_revisions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "study_summaries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "study_summaries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "study_words" (
	"user_id" uuid NOT NULL,
	"word_id" smallint NOT NULL,
	"miss_count" bigint NOT NULL,
	"correct_run" bigint NOT NULL,
	"last_missed_at" timestamp (3) with time zone,
	"revision" bigint NOT NULL,
	CONSTRAINT "study_words_user_id_word_id_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "weekly_scores" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"correct_count" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "weekly_scores_user_id_week_start_pk" PRIMARY KEY("user_id","week_start")
);
--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_days" ADD CONSTRAINT "study_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_revisions" ADD CONSTRAINT "study_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_summaries" ADD CONSTRAINT "study_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_words" ADD CONSTRAINT "study_words_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD CONSTRAINT "weekly_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "study_days_user_id_revision_index" ON "study_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "weekly_scores_ranking_index" ON "weekly_scores" USING btree ("week_start","correct_count" DESC NULLS FIRST,"reached_at","user_id");--> statement-breakpoint
CREATE FUNCTION update_score_histogram() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF TG_OP IN ('UPDATE', 'DELETE') THEN
		UPDATE score_histogram SET member_count = member_count - 1
		WHERE week_start = OLD.week_start AND correct_count = OLD.correct_count;
	END IF;
	IF TG_OP IN ('INSERT', 'UPDATE') THEN
		INSERT INTO score_histogram (week_start, correct_count, member_count)
		VALUES (NEW.week_start, NEW.correct_count, 1)
		ON CONFLICT (week_start, correct_count)
		DO UPDATE SET member_count = score_histogram.member_count + 1;
	END IF;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER update_score_histogram AFTER INSERT OR UPDATE OR DELETE ON weekly_scores
FOR EACH ROW EXECUTE FUNCTION update_score_histogram();
