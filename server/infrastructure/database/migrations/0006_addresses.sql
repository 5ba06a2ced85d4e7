CREATE TABLE "address_points" (
	"town" text NOT NULL,
	"chome" text NOT NULL,
	"block" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "address_points_town_chome_block_city_pk" PRIMARY KEY("town","chome","block","city")
);
