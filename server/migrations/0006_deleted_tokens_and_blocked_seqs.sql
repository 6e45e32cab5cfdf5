CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "blocked_seqs" integer[] DEFAULT '{}' NOT NULL;