CREATE TABLE "budget_keys" (
	"expires_at" timestamp with time zone PRIMARY KEY NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "budget_usage" (
	"caller_hash" text PRIMARY KEY NOT NULL,
	"used_amount" bigint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "budget_usage_expires_at_index" ON "budget_usage" USING btree ("expires_at");