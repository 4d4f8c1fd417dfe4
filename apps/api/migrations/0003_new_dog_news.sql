ALTER TABLE "users" ADD COLUMN "new_dogs_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "new_dogs_told_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "users_new_dogs_since_index" ON "users" USING btree ("new_dogs_since") WHERE "users"."new_dogs_since" is not null;