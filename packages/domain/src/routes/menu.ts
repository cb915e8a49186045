import { z } from 'zod';
import { LIMITS } from '../limits';
import { byId, id, listOf } from '../schemas/common';
import {
  categoryChangeSchema,
  categorySchema,
  menuItemChangeSchema,
  menuItemSchema,
  newCategorySchema,
  newMenuItemSchema,
  newOptionGroupSchema,
  optionGroupChangeSchema,
  optionGroupSchema,
  sequenceSchema,
} from '../schemas/menu';
import {
  importOutcomeSchema,
  menuImportSchema,
  menuPreviewSchema,
  previewQuerySchema,
} from '../schemas/menu-import';
import { resource } from './resource';
import { CREATES, type Route } from './route';

export const categories = {
  ...resource({
    path: '/categories',
    noun: 'a category',
    item: categorySchema,
    create: newCategorySchema,
    change: categoryChangeSchema,
    readers: 'staff',
  }),
  reorder: {
    method: 'PUT',
    path: '/categories/sequence',
    access: 'owner',
    summary: 'Reorder the categories',
    body: sequenceSchema,
    response: listOf(categorySchema),
  },
  reorderItems: {
    method: 'PUT',
    path: '/categories/:id/sequence',
    access: 'owner',
    summary: "Reorder a category's dishes",
    params: byId,
    body: sequenceSchema,
    response: listOf(menuItemSchema),
  },
  setOnSale: {
    method: 'PUT',
    path: '/categories/:id/on-sale',
    access: 'owner',
    summary: 'Take a whole category off sale, or put back the dishes that this took off',
    params: byId,
    body: z.object({ onSale: z.boolean() }),
    response: listOf(menuItemSchema),
  },
} as const satisfies Record<string, Route>;

const dishes = resource({
  path: '/menu-items',
  noun: 'a dish',
  item: menuItemSchema,
  create: newMenuItemSchema,
  change: menuItemChangeSchema,
  readers: 'staff',
});

export const menuItems = {
  ...dishes,
  update: {
    ...dishes.update,
    access: 'staff',
    summary: 'Change a dish. Staff can change only whether it is on sale, and its count',
  },
  get: {
    method: 'GET',
    path: '/menu-items/:id',
    access: 'staff',
    summary: 'A dish',
    params: byId,
    response: menuItemSchema,
  },
  csv: {
    method: 'GET',
    path: '/menu-items.csv',
    access: 'owner',
    summary: 'The menu as a spreadsheet, in a form that the import reads',
    produces: 'text/csv',
    response: z.string(),
  },
  duplicate: {
    ...CREATES,
    path: '/menu-items/:id/duplicate',
    access: 'owner',
    summary: 'Copy a dish. Customers do not see the copy until it is put on sale',
    params: byId,
    response: menuItemSchema,
  },
} as const satisfies Record<string, Route>;

export const optionGroups = {
  ...resource({
    path: '/option-groups',
    noun: 'an option group',
    item: optionGroupSchema,
    create: newOptionGroupSchema,
    change: optionGroupChangeSchema,
    readers: 'staff',
  }),
  setChoiceOnSale: {
    method: 'PATCH',
    path: '/option-groups/:id/choices/:choiceId',
    access: 'staff',
    summary: 'Mark a choice sold out, or back on sale',
    params: byId.extend({ choiceId: id }),
    body: z.object({ onSale: z.boolean() }),
    response: optionGroupSchema,
  },
} as const satisfies Record<string, Route>;

export const menuImports = {
  preview: {
    method: 'POST',
    path: '/menu-imports/preview',
    access: 'owner',
    summary: 'Read a CSV, tab-separated or .xlsx menu, and change nothing',
    upload: true,
    query: previewQuerySchema,
    response: menuPreviewSchema,
  },
  create: {
    ...CREATES,
    path: '/menu-imports',
    access: 'owner',
    summary: 'Add and update dishes, matched by category and name: all or nothing',
    body: menuImportSchema,
    bodyBytes: LIMITS.menuFileBytes,
    response: importOutcomeSchema,
  },
} as const satisfies Record<string, Route>;
