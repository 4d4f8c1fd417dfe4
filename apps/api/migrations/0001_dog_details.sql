ALTER TABLE "dogs" ADD COLUMN "second_breed" text;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "is_neutered" boolean;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "in_season_until" date;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "meets_dogs_from" date;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "walk_times" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "pace" text;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "has_died" boolean DEFAULT false NOT NULL;