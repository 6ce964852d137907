CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "centres_search" ON "centres" USING gin ((' ' || name || ' ' || suburb || ' ' || state || ' ' || address_text) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "events_search" ON "events" USING gin ((' ' || title || ' ' || venue_name) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "magazines_search" ON "magazines" USING gin ((' ' || issue_title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "news_search" ON "news" USING gin ((' ' || title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "officers_search" ON "officers" USING gin ((' ' || office_title || ' ' || holder_name) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "podcasts_search" ON "podcasts" USING gin ((' ' || title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ((' ' || display_name || ' ' || email) gin_trgm_ops);