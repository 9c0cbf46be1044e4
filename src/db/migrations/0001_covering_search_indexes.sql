DROP INDEX `items_created_at`;
DROP INDEX `items_category`;
CREATE INDEX `items_created_at` ON `items` (`created_at`,`id`,`search_text`,`brand_id`);
CREATE INDEX `items_category` ON `items` (`category`,`created_at`,`id`,`search_text`,`brand_id`);