-- For a dish that is off until the next opening day: since when, and whether its count is meant
-- for that day.
ALTER TABLE menu_items
  ADD "restingSince" timestamptz,
  ADD "countedForReturn" boolean NOT NULL DEFAULT false;

UPDATE menu_items SET "restingSince" = "updatedAt" WHERE "backOnSaleAt" IS NOT NULL;

UPDATE menu_items dish
SET "onSale" = false, "offSaleReason" = 'no_choice', version = version + 1
WHERE ("onSale" OR "offSaleReason" = 'sold_out') AND EXISTS (
  SELECT FROM option_groups required
  WHERE required."storeId" = dish."storeId"
    AND dish."optionGroupIds"::jsonb ? required.id::text
    AND required."minChoices" > (
      SELECT count(*) FROM json_array_elements(required.choices) choice
      WHERE (choice ->> 'onSale')::boolean
    )
);
