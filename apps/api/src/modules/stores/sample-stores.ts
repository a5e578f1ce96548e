import { storePartners, stores } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import { everyDay, type OpeningHours } from '@latchway/shared/contracts/hours';
import { travel } from '@latchway/shared/rules/distance';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Samples } from '../../infra/samples.ts';
import { SAMPLE_CITIES } from './sample-cities.ts';
import { fillStore } from './sample-neighbour.ts';
import type { StoreDraft } from './stores.service.ts';

const SPLIT_DAYS: OpeningHours = {
  weekly: {
    ...everyDay({ open: '08:00', close: '13:00' }, { open: '15:00', close: '19:30' }).weekly,
    sat: [{ open: '09:00', close: '13:00' }],
    sun: [],
  },
  closures: [],
};

type Format = Pick<StoreDraft, 'name' | 'kind' | 'capacity'> &
  Partial<StoreDraft> & { metres: number };

/** Every city has one of each. None is a real business. */
const FORMATS: Format[] = [
  {
    name: 'Night Owl Grocery',
    kind: 'shop',
    capacity: 40,
    open24h: true,
    metres: 220,
    accessNotes: 'Ask at the till. After midnight, use the hatch beside the door.',
  },
  {
    name: 'Station Lockers',
    kind: 'locker',
    capacity: 24,
    open24h: true,
    outdoors: true,
    metres: 480,
    accessNotes: 'Under the canopy, left of the main entrance. Step-free.',
  },
  {
    name: 'Lantern Café',
    kind: 'shop',
    capacity: 15,
    hours: everyDay({ open: '07:00', close: '23:00' }),
    metres: 640,
  },
  {
    name: 'Spin Laundry',
    kind: 'locker',
    capacity: 12,
    hours: everyDay({ open: '06:00', close: '02:00' }),
    metres: 850,
    accessNotes: 'The lockers are at the back, past the dryers.',
  },
  { name: 'Paper & Ink', kind: 'shop', capacity: 10, hours: SPLIT_DAYS, metres: 1100 },
];

/** Another host's keys fill it. */
const FULL: Format = {
  name: 'Corner Kiosk',
  kind: 'shop',
  capacity: 2,
  open24h: true,
  metres: 360,
};
/** Where the sample partner works every counter. */
const PARTNER_CITIES = ['London', 'Lisbon'];
const GOLDEN_ANGLE = 2.4;

const sampleStores = (): StoreDraft[] =>
  SAMPLE_CITIES.flatMap(([city, country, lat, lng, timezone], cityIndex) =>
    [...FORMATS, ...(city === 'London' ? [FULL] : [])].map(({ metres, ...format }, index) => ({
      open24h: false,
      hours: everyDay(),
      ...format,
      ...travel({ lat, lng }, cityIndex + index * GOLDEN_ANGLE, metres),
      name: `${format.name} ${city}`,
      address: `${index * 7 + 3} Sample Street, ${city}`,
      country,
      timezone,
      isSample: true,
    })),
  );

@Injectable()
export class SampleStores {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    samples: Samples,
  ) {
    samples.add({
      name: 'stores',
      order: 20,
      load: () => this.load(),
      retire: () =>
        db.orm.update(stores).set({ status: 'closed' }).where(eq(stores.isSample, true)),
    });
  }

  private async load(): Promise<void> {
    const { orm } = this.db;
    const made = await orm.insert(stores).values(sampleStores()).returning();
    await fillStore(
      orm,
      made.find(({ name }) => name.startsWith(FULL.name))!,
      this.clock.now(),
    );
    const [partner] = await orm
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, 'partner@example.com'));
    if (!partner) return;
    const worked = made.filter(({ name }) => PARTNER_CITIES.some((city) => name.endsWith(city)));
    await orm
      .insert(storePartners)
      .values(worked.map(({ id }) => ({ userId: partner.id, storeId: id })));
  }
}
