CREATE TABLE "leftovers" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "slots" DROP CONSTRAINT "slots_owner_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "messages" DROP CONSTRAINT "messages_conversation_id_conversations_id_fk";
--> statement-breakpoint
ALTER TABLE "messages" DROP CONSTRAINT "messages_sender_id_users_id_fk";
--> statement-breakpoint
DROP INDEX "slots_owner_id_size_index";--> statement-breakpoint
CREATE INDEX "slots_owner_id_created_at_size_index" ON "slots" USING btree ("owner_id","created_at","size");