CREATE TABLE "database_identity" (
	"value" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "restored_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "restored_seq" integer DEFAULT 0 NOT NULL;