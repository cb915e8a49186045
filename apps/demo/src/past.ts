// The last two weeks and this evening so far, so that the room is full and the reports have a past.
import { addDays, instantOf, MINUTE, zoneFromOffsets } from '@roq/domain';
import { pick } from '@roq/stand-in';
import { dinner, type Party, type Twist } from './dinner';
import { bookingRequest, collectedOrder, phoneCalls, queueing } from './passersBy';
import { seatsAt, type Restaurant } from './restaurant';
import { play, type Cue, type DemoClock, type Story } from './timeline';

export const PAST_DAYS = 14;
const DINNER_STARTS = 17.5 * 60;

const USUAL_TWISTS: Twist[][] = [[], [], [], ['discount'], ['comp'], ['shares'], ['changes']];

/** A party at each of the first `count` tables, most of them from the queue. */
function seating(restaurant: Restaurant, count: number): Story[] {
  return Array.from({ length: count }, (_, index) =>
    dinner(restaurant, {
      tables: [index + 1],
      guests: seatsAt(index + 1) - pick([0, 0, 1]),
      waits: index % 3 === 0 ? undefined : pick([3, 5, 8, 12]),
      twists: pick(USUAL_TWISTS),
    }),
  );
}

function pastEvening(restaurant: Restaurant, start: number): Cue[] {
  const stories = [
    ...seating(restaurant, pick([3, 4, 5])),
    collectedOrder(restaurant, pick(['takeout', 'delivery'])),
    queueing(restaurant, { guests: 2, waits: 9, outcome: pick(['leaves', 'noShow', 'counter']) }),
  ];
  return stories.map((story) => ({ at: start + Math.random() * 180 * MINUTE, story }));
}

/** By how many minutes ago they came. A stay lasts at most 80, so no table is given twice. */
const TONIGHT: [minutesAgo: number, Party][] = [
  [200, { tables: [1], guests: 2, twists: ['discount'] }],
  [190, { tables: [2], guests: 4, waits: 4, twists: ['splits'] }],
  [180, { tables: [3], guests: 2, scans: true, movesTo: 11 }],
  [170, { tables: [8, 9], guests: 8, twists: ['holds', 'shares'] }],
  [160, { tables: [5], guests: 3, waits: 6, twists: ['changes', 'comp'] }],
  [150, { tables: [12], guests: 1, twists: ['walksOut'] }],
  [140, { tables: [7], guests: 6, waits: 8, twists: ['discount', 'splits'] }],
  [90, { tables: [6], guests: 4, waits: 5 }],
  [75, { tables: [3], guests: 2, waits: 7 }],
  // These are still at their tables.
  [55, { tables: [10], guests: 5, waits: 10, twists: ['comp', 'discount', 'splits'] }],
  [30, { tables: [11], guests: 2, movesTo: 4 }],
  [42, { tables: [5], guests: 4, waits: 14 }],
  [21, { tables: [8, 9], guests: 7, twists: ['holds'] }],
  [30, { tables: [7], guests: 6, waits: 16, scans: true }],
  [6.5, { tables: [1], guests: 2, twists: ['changes'] }],
  [25.2, { tables: [2], guests: 3, waits: 20, scans: true }],
  [7, { tables: [12], guests: 2 }],
  [3, { tables: [11], guests: 1 }],
];

const IN_LINE: [minutesAgo: number, guests: number][] = [
  [26, 6],
  [19, 2],
  [14, 4],
  [8, 2],
  [3, 3],
];

function tonight(restaurant: Restaurant, now: number): Cue[] {
  const ago = (minutes: number, story: Story): Cue => ({ at: now - minutes * MINUTE, story });
  return [
    ...TONIGHT.map(([minutes, party]) => ago(minutes, dinner(restaurant, party))),
    ...IN_LINE.map(([minutes, guests]) =>
      ago(minutes, queueing(restaurant, { guests, waits: 30, outcome: 'leaves' })),
    ),
    ago(120, collectedOrder(restaurant, 'delivery')),
    ago(100, queueing(restaurant, { guests: 2, waits: 6, outcome: 'counter' })),
    ago(80, collectedOrder(restaurant, 'takeout')),
    ago(65, queueing(restaurant, { guests: 4, waits: 18, outcome: 'leaves' })),
    ago(50, queueing(restaurant, { guests: 1, waits: 4, outcome: 'counterWithNoSpend' })),
    ago(20, phoneCalls(restaurant, now)),
    ago(14, collectedOrder(restaurant, 'takeout')),
    ago(9, bookingRequest(restaurant, now)),
    ago(7, collectedOrder(restaurant, 'delivery')),
  ];
}

export async function playPast(restaurant: Restaurant, clock: DemoClock): Promise<void> {
  const { api, venue } = restaurant;
  const opened = await api.stores.status({ params: { id: venue.storeId } });
  const zone = zoneFromOffsets(opened.offsets);
  for (let day = 1; day <= PAST_DAYS; day++) {
    const start = instantOf(addDays(opened.serviceDate, day), DINNER_STARTS, zone);
    await play(clock, pastEvening(restaurant, start));
  }
  const now = Date.now();
  await play(clock, tonight(restaurant, now), now);
  clock.hold(null);
  await api.tickets.callNext({ body: { tableId: restaurant.table(3).id } });
}
