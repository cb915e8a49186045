import { createApi, readAllPages, type Api } from '@roq/client';
import {
  parseCode,
  type CustomerEvent,
  type CustomerOrder,
  type CustomerTicket,
  type InputOf,
  type PublicMenu,
  type Push,
  type CustomerReservation,
  type Routes,
} from '@roq/domain';
import { listen, type Listener } from './listen';

type BodyOf<Name extends keyof Routes['customer']> =
  InputOf<Routes['customer'][Name]> extends { body: infer Body } ? Body : never;

/** A customer's phone. It knows only the customer API; `api.customer` has the rest of it. */
export class Customer {
  readonly api: Api;

  constructor(
    readonly serverUrl: string,
    readonly session: { token: string; customerId: string },
  ) {
    this.api = createApi({ baseUrl: () => serverUrl, token: () => session.token });
  }

  static async arrive(serverUrl: string, body: BodyOf<'startSession'> = {}): Promise<Customer> {
    const api = createApi({ baseUrl: () => serverUrl, token: () => null });
    return new Customer(serverUrl, await api.customer.startSession({ body }));
  }

  menu(storeId: string): Promise<PublicMenu> {
    return this.api.customer.menu({ params: { id: storeId } });
  }

  order(
    storeId: string,
    body: BodyOf<'placeOrder'>,
    idempotencyKey?: string,
  ): Promise<CustomerOrder> {
    return this.api.customer.placeOrder({ params: { id: storeId }, body, idempotencyKey });
  }

  /** `code` is the scanned text, which also names the store. */
  takeNumber(code: string, partySize: number): Promise<CustomerTicket> {
    const storeId = parseCode(code)?.id;
    if (!storeId) throw new Error('That is not a queue code. One reads q:STORE_ID:CODE.');
    return this.api.customer.takeTicket({ params: { id: storeId }, body: { code, partySize } });
  }

  reserve(storeId: string, body: BodyOf<'reserve'>): Promise<CustomerReservation> {
    return this.api.customer.reserve({ params: { id: storeId }, body });
  }

  /** Oldest first. */
  async pushes(): Promise<Push[]> {
    return (await readAllPages((cursor) => this.api.customer.pushes({ query: { cursor } }))).items;
  }

  async pushTitles(): Promise<string[]> {
    return (await this.pushes()).map(({ title }) => title);
  }

  listen(
    storeId?: string,
    onEvent?: (event: CustomerEvent) => void,
  ): Promise<Listener<CustomerEvent>> {
    return listen(this.serverUrl, { token: this.session.token, storeId }, onEvent);
  }
}
