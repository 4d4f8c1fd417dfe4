CREATE TABLE "cap_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"cap_key" text NOT NULL,
	"lifts_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number_hash" text,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"successor_id" uuid
);
--> statement-breakpoint
CREATE TABLE "kept_blocks" (
	"blocker_id" uuid NOT NULL,
	"former_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kept_blocks_pkey" PRIMARY KEY("blocker_id","former_id")
);
--> statement-breakpoint
CREATE TABLE "number_key" (
	"value" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_uses" DROP CONSTRAINT "media_uses_one_subject";--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "earlier_codes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "is_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "media_uses" ADD COLUMN "report_id" uuid;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "is_inherited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "copy" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "walk_participants" ADD COLUMN "is_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "former_accounts" ADD CONSTRAINT "former_accounts_successor_id_users_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_blocks" ADD CONSTRAINT "kept_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_blocks" ADD CONSTRAINT "kept_blocks_former_id_former_accounts_id_fk" FOREIGN KEY ("former_id") REFERENCES "public"."former_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cap_uses_cap_key_lifts_at_index" ON "cap_uses" USING btree ("cap_key","lifts_at");--> statement-breakpoint
CREATE INDEX "cap_uses_lifts_at_index" ON "cap_uses" USING btree ("lifts_at");--> statement-breakpoint
CREATE INDEX "former_accounts_number_hash_index" ON "former_accounts" USING btree ("number_hash");--> statement-breakpoint
CREATE INDEX "former_accounts_successor_id_index" ON "former_accounts" USING btree ("successor_id");--> statement-breakpoint
CREATE INDEX "kept_blocks_former_id_index" ON "kept_blocks" USING btree ("former_id");--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_uses_report_id_index" ON "media_uses" USING btree ("report_id") WHERE "media_uses"."report_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_uncopied_index" ON "reports" USING btree ("id") WHERE "reports"."copy" is null;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_one_subject" CHECK (num_nonnulls("media_uses"."dog_id", "media_uses"."business_id", "media_uses"."message_id", "media_uses"."avatar_user_id", "media_uses"."report_id") = 1);--> statement-breakpoint
INSERT INTO "cap_uses" ("id", "cap_key", "lifts_at") SELECT "id", "cap_key", "sent_at" FROM "sent_texts";--> statement-breakpoint
DROP TABLE "sent_texts";--> statement-breakpoint
-- 0.1.0 did not record whether a report was removed or dismissed. A removal left the dog like this.
UPDATE "dogs" SET "is_removed" = true
WHERE "is_hidden" AND "notes" = '' AND "breed_other" = '' AND "photo_urls" = '{}'
	AND "id" IN (SELECT "target_id" FROM "reports" WHERE "target_type" = 'dog' AND "resolved_at" IS NOT NULL);
