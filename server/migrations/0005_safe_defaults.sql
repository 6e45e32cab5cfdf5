CREATE TABLE "retention_cutoff" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"value" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_code_hash_pk" PRIMARY KEY("email","code_hash");--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "requester_hash" text;--> statement-breakpoint
CREATE INDEX "slots_attachments_index" ON "slots" USING btree ("owner_id","size") WHERE "slots"."kind" <> 'voice';