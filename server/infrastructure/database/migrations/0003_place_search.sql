ALTER TABLE "places" ADD CONSTRAINT "places_seq_unique" UNIQUE("seq");--> statement-breakpoint
CREATE TABLE "place_search" (
	"seq" bigint PRIMARY KEY NOT NULL,
	"folded" text NOT NULL,
	"grams" integer[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "place_search" ADD CONSTRAINT "place_search_seq_places_seq_fk" FOREIGN KEY ("seq") REFERENCES "public"."places"("seq") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "place_search_grams_index" ON "place_search" USING gin ("grams") WITH (fastupdate=off);
