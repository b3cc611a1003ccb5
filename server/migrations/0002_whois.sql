CREATE TABLE "whois_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "whois_cache_expires_at_index" ON "whois_cache" USING btree ("expires_at");