CREATE TABLE "deleted_users" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "deferred_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "jobs_queued_index" ON "jobs" USING btree ("user_id",("item_id" is not null),"insertion_order") WHERE "jobs"."state" = 'queued';--> statement-breakpoint
CREATE INDEX "jobs_running_index" ON "jobs" USING btree ("lease_expires_at") WHERE "jobs"."state" = 'running';