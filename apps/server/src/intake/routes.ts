import { routes } from '@roq/domain';
import type { Endpoints } from '../http/endpoints';
import { customerOrderOf } from '../orders/customer-view';
import type { Services } from '../services';
import { orderIntake } from './place';

export function intakeRoutes(api: Endpoints, { database }: Services): void {
  const intake = orderIntake(database);

  api.on(routes.orders.create, ({ caller, body, attempt }) =>
    intake.add(caller.store.id, { request: body, attempt, staff: caller }),
  );
  api.on(routes.customer.placeOrder, async ({ caller, params, body, attempt }) =>
    customerOrderOf(await intake.add(params.id, { request: body, attempt, customer: caller })),
  );
}
