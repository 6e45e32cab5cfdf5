CREATE TABLE "heard_clips" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seqs" "int4multirange" NOT NULL,
	"checkpoint_seq" integer DEFAULT 0 NOT NULL,
	"checkpoint_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "heard_clips_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
