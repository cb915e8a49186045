import { routes } from '@roq/domain';
import type { Endpoints } from '../http/endpoints';
import { customerOrderOf } from '../orders/customer-view';
import type { Services } from '../services';
import { originOf } from '../unanswered/caps';
import { orderIntake } from './place';

export function intakeRoutes(api: Endpoints, services: Services): void {
  const intake = orderIntake(services.database);

  api.on(routes.orders.create, ({ caller, body, attempt }) =>
    intake.add(caller.store.id, { request: body, attempt, staff: caller }),
  );
  api.on(routes.customer.placeOrder, async (call) => {
    const { caller: customer, params, body: request, attempt } = call;
    const origin = originOf(services, call);
    return customerOrderOf(await intake.add(params.id, { request, attempt, customer, origin }));
  });
}
