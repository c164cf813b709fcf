import type { ApiClient } from '@island-ride/core/api';
import { type Tariff, type Zone, type ZoneFare } from '@island-ride/core/fares';
import { inXcd } from '@island-ride/core/money';

/** Every quote and receipt names its zones, so the label goes wherever a sample fare does. */
function zone(id: string, name: string, box: [number, number, number, number]): Zone {
  const [south, west, north, east] = box;
  const corners = [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
  return { id, name: `${name} (sample)`, corners };
}

function usdFrom(from: string, fares: Record<string, number>): ZoneFare[] {
  return Object.entries(fares).map(([to, usd]) => ({
    from,
    to,
    amount: inXcd(String(usd), 'USD'),
  }));
}

/** Invented zones at likely prices. It is not the government's tariff. */
const SAMPLE_TARIFF: Tariff = {
  active: true,
  nightPercent: 50,
  nightFrom: '22:00',
  nightUntil: '06:00',
  includedPassengers: 4,
  perExtraPassenger: inXcd('4', 'USD'),
  zones: [
    zone('skb', 'Airport', [17.306, -62.722, 17.317, -62.708]),
    zone('basseterre', 'Basseterre', [17.283, -62.745, 17.312, -62.703]),
    zone('frigate', 'Frigate Bay', [17.272, -62.7, 17.3, -62.672]),
    zone('cockleshell', 'Cockleshell', [17.218, -62.662, 17.245, -62.622]),
    zone('brimstone', 'Brimstone Hill', [17.338, -62.858, 17.368, -62.828]),
    zone('charlestown', 'Charlestown', [17.125, -62.636, 17.146, -62.612]),
    zone('pinneys', "Pinney's Beach", [17.146, -62.636, 17.168, -62.612]),
    zone('nev', 'Oualie and Newcastle', [17.188, -62.618, 17.21, -62.575]),
  ],
  fares: [
    ...usdFrom('skb', { basseterre: 15, frigate: 25, cockleshell: 35, brimstone: 30 }),
    ...usdFrom('basseterre', { basseterre: 10, frigate: 15, cockleshell: 28, brimstone: 25 }),
    ...usdFrom('frigate', { cockleshell: 22, brimstone: 35 }),
    ...usdFrom('charlestown', { pinneys: 10, nev: 20 }),
    ...usdFrom('pinneys', { nev: 15 }),
  ],
};

export async function isTariffOn(operator: ApiClient): Promise<boolean> {
  return (await operator.fares.tariff.get()).live.active;
}

/** Switching it on replaces whatever tariff there is. */
export async function setSampleTariff(operator: ApiClient, on: boolean): Promise<void> {
  const { tariff } = operator.fares;
  const { version, live } = await tariff.get();
  const draft = on ? SAMPLE_TARIFF : { ...live, active: false };
  await tariff.publish({ version: (await tariff.saveDraft({ version, draft })).version });
}
