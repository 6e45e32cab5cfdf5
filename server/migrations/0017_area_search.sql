DROP INDEX "conversations_language_talked_hour_index";--> statement-breakpoint
DROP INDEX "conversations_tags_index";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "place_names" text[];--> statement-breakpoint
CREATE INDEX "conversations_area_index" ON "conversations" USING gin ("area" gin_trgm_ops) WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_language_talked_hour_index" ON "conversations" USING btree ("language","talked_hour");--> statement-breakpoint
CREATE INDEX "conversations_tags_index" ON "conversations" USING gin ("tags") WITH (fastupdate=off);--> statement-breakpoint
-- The server derives the search columns of these groups again as it starts.
UPDATE "conversations" SET "search_text" = NULL WHERE "area" IS NOT NULL;
