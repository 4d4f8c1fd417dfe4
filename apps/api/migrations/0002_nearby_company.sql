CREATE TABLE "passes" (
	"user_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "passes_pkey" PRIMARY KEY("user_id","dog_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "visiting_cell" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "visiting_area_name" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_used_on" date DEFAULT (now() at time zone 'utc')::date NOT NULL;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passes_user_id_created_at_dog_id_index" ON "passes" USING btree ("user_id","created_at","dog_id");--> statement-breakpoint
CREATE INDEX "passes_dog_id_index" ON "passes" USING btree ("dog_id");