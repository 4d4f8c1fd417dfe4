CREATE TABLE "save_tickets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "save_tickets_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "save_tickets" ADD CONSTRAINT "save_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "save_tickets_created_at_index" ON "save_tickets" USING btree ("created_at");