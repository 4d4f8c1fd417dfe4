ALTER TABLE "dogs" ADD COLUMN "estimate_unit" text;--> statement-breakpoint
ALTER TABLE "dogs" ADD COLUMN "focal_points" jsonb DEFAULT '{}'::jsonb NOT NULL;