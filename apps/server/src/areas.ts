import { routes } from '@roq/domain';
import type { FastifyInstance } from 'fastify';
import { serveAppAssociations } from './accounts/app-associations';
import { accountRoutes } from './accounts/routes';
import { announcementRoutes } from './announcements/routes';
import { billRoutes } from './bills/routes';
import { checkoutRoutes } from './checkout/routes';
import { customerRoutes } from './customers/routes';
import { wholeList } from './db/paging';
import { floorRoutes } from './floor/routes';
import { historyRoutes } from './history/routes';
import type { Endpoints } from './http/endpoints';
import { intakeRoutes } from './intake/routes';
import { junkRoutes } from './junk/routes';
import { kitchenRoutes } from './kitchen/routes';
import { mediaRoutes } from './media/routes';
import { menuImportRoutes } from './menu-import/routes';
import { menuRoutes } from './menu/routes';
import { orderRoutes } from './orders/routes';
import { queueRoutes } from './queue/routes';
import { reportRoutes } from './reports/routes';
import { reservationRoutes } from './reservations/routes';
import type { Services } from './services';
import { staffRoutes } from './staff/routes';
import { storeRoutes } from './store-setup/routes';
import { tableRoutes } from './tables/routes';

const AREAS: ((api: Endpoints, services: Services) => void)[] = [
  accountRoutes,
  storeRoutes,
  staffRoutes,
  menuRoutes,
  menuImportRoutes,
  mediaRoutes,
  orderRoutes,
  intakeRoutes,
  kitchenRoutes,
  billRoutes,
  checkoutRoutes,
  tableRoutes,
  floorRoutes,
  queueRoutes,
  reportRoutes,
  historyRoutes,
  reservationRoutes,
  announcementRoutes,
  junkRoutes,
  customerRoutes,
];

export function addAreas(app: FastifyInstance, api: Endpoints, services: Services): void {
  for (const addRoutes of AREAS) addRoutes(api, services);
  serveAppAssociations(app, services.settings);
  api.on(routes.system.health, async () => {
    await services.health.check();
    return { status: 'ok' as const };
  });
  api.on(routes.system.warnings, async () => wholeList(await services.health.warnings()));
}
