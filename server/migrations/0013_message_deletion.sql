ALTER TABLE "conversations" ADD COLUMN "deletion_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "deletion_revision" integer;--> statement-breakpoint
CREATE INDEX "messages_conversation_id_deletion_revision_index" ON "messages" USING btree ("conversation_id","deletion_revision") WHERE "messages"."deletion_revision" is not null;