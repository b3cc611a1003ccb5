CREATE TABLE "premium_purchases" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"state" json NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retired_purchases" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "premium_purchases_expires_at_index" ON "premium_purchases" USING btree ("expires_at");