CREATE TABLE "database_identity" (
	"value" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "restores" jsonb DEFAULT '[]'::jsonb NOT NULL;