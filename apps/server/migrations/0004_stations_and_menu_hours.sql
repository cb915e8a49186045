ALTER TABLE categories
  ADD station text DEFAULT 'Kitchen',
  ADD hours json;

-- Limits count whole units in currencies such as IDR, which passes 2^31 minor units.
ALTER TABLE menu_items ALTER "priceCents" TYPE bigint;
ALTER TABLE queue_tickets ALTER "spendCents" TYPE bigint;

UPDATE option_groups SET choices = (
  SELECT json_agg(choice::jsonb || '{"isDefault": false}' ORDER BY place)
  FROM json_array_elements(choices) WITH ORDINALITY AS listed (choice, place)
);
