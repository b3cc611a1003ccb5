-- Unlogged tables stay out of the write-ahead log, and so out of its archives and standbys.
-- A crash empties them, which only resets the budgets.
ALTER TABLE "budget_keys" SET UNLOGGED;--> statement-breakpoint
ALTER TABLE "budget_usage" SET UNLOGGED;
