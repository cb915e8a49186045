ALTER TABLE categories
  ADD station text DEFAULT 'Kitchen',
  ADD hours json;

ALTER TABLE menu_items ALTER "priceCents" TYPE bigint;

UPDATE option_groups SET choices = (
  SELECT json_agg(choice::jsonb || '{"isDefault": false}' ORDER BY place)
  FROM json_array_elements(choices) WITH ORDINALITY AS listed (choice, place)
);
