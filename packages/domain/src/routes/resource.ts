import type { z } from 'zod';
import { byId, listOf } from '../schemas/common';
import { CREATES, type Access, type Route } from './route';

interface Resource<Item, New, Change, Readers> {
  path: string;
  /** With its article: "a holiday". */
  noun: string;
  item: Item;
  create: New;
  change: Change;
  readers: Readers;
}

type Endpoint<Who, Response, Parts = unknown> = Pick<Route, 'method' | 'path' | 'summary'> & {
  access: Who;
  response: Response;
} & Parts;

/** The four routes of a list that the owner keeps. Such a list is short enough for one page. */
export function resource<
  Item extends z.ZodObject,
  New extends z.ZodObject,
  Change extends z.ZodObject,
  Readers extends Access,
>({
  path,
  noun,
  item,
  create,
  change,
  readers,
}: Resource<Item, New, Change, Readers>): {
  list: Endpoint<Readers, ReturnType<typeof listOf<Item>>>;
  create: Endpoint<'owner', Item, typeof CREATES & { body: New }>;
  update: Endpoint<'owner', Item, { method: 'PATCH'; params: typeof byId; body: Change }>;
  remove: Endpoint<'owner', Item, { params: typeof byId }>;
} {
  const one = { path: `${path}/:id`, access: 'owner', params: byId, response: item } as const;
  const plural = path.slice(1).replace('-', ' ');
  return {
    list: {
      method: 'GET',
      path,
      access: readers,
      summary: `List ${plural}`,
      response: listOf(item),
    },
    create: {
      ...CREATES,
      path,
      access: 'owner',
      summary: `Add ${noun}`,
      body: create,
      response: item,
    },
    update: { ...one, method: 'PATCH', summary: `Change ${noun}`, body: change },
    remove: { ...one, method: 'DELETE', summary: `Delete ${noun}` },
  };
}
