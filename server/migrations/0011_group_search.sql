ALTER TABLE "shown_pages" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "shown_pages" CASCADE;--> statement-breakpoint
DROP INDEX "conversations_search_index";--> statement-breakpoint
DROP INDEX "conversations_tags_index";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "area" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "search_text" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "search_bigrams" text[];--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "name_vector" "tsvector";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "details_vector" "tsvector";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "area_tokens" text[];--> statement-breakpoint
CREATE INDEX "conversations_language_index" ON "conversations" USING btree ("language") WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_search_text_index" ON "conversations" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_search_bigrams_index" ON "conversations" USING gin ("search_bigrams") WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_name_vector_index" ON "conversations" USING gin ("name_vector") WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_details_vector_index" ON "conversations" USING gin ("details_vector") WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_area_tokens_index" ON "conversations" USING gin ("area_tokens") WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
CREATE INDEX "conversations_tags_index" ON "conversations" USING gin ("tags") WITH (fastupdate=off) WHERE "conversations"."is_public";--> statement-breakpoint
ALTER TABLE "conversations" DROP COLUMN "search_key";--> statement-breakpoint
ALTER TABLE "conversations" DROP COLUMN "tag_sets";