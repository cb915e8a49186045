import * as accounts from './accounts';
import { bills } from './bills';
import { customer } from './customer';
import * as floor from './floor';
import * as guests from './guests';
import * as menu from './menu';
import { orders } from './orders';
import * as queue from './queue';
import { reports } from './reports';
import { reservations } from './reservations';
import * as stores from './stores';

/** Every route of the API. The server's checks, the client and the OpenAPI file derive from it. */
export const routes = {
  ...accounts,
  ...stores,
  ...menu,
  orders,
  bills,
  ...floor,
  ...queue,
  reports,
  reservations,
  ...guests,
  customer,
};
export type Routes = typeof routes;
