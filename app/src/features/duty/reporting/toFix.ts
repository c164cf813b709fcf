import type { Fix } from '@island-ride/core/drivers';
import { iso } from '@island-ride/core/time';
import type { Client } from '../../../api';
import type { Reading } from '../../../ports';

/** Dated by the server's clock. Six decimals are 11 cm, and more would only use up prepaid data. */
export function toFix({ lat, lon, time, accuracy }: Reading, { serverClock }: Client): Fix {
  return {
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
    at: iso(serverClock.fromPhoneTime(time)),
    ...(accuracy !== undefined && { accuracy: Math.ceil(accuracy) }),
  };
}
