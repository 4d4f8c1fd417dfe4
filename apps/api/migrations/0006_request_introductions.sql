ALTER TABLE "friendships" ADD COLUMN "from_dog_id" uuid;--> statement-breakpoint
ALTER TABLE "friendships" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_from_dog_id_dogs_id_fk" FOREIGN KEY ("from_dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "friendships_from_dog_id_index" ON "friendships" USING btree ("from_dog_id");