import type { Ride, RideStatus } from '@island-ride/core/rides';
import { millis, SECOND } from '@island-ride/core/time';
import type { Person } from '../people';

const TYPING_TIME = 2 * SECOND;

const ANSWERS: Partial<Record<RideStatus, string>> = {
  accepted: 'No problem. I will be with you soon.',
  arrived: 'All right. I am here, take your time.',
  in_progress: 'Got it. Not far to go now.',
};

/** Greets the rider, and answers whenever the rider has had the last word. */
export async function keepUpChat({ id, api }: Person, ride: Ride, now: number): Promise<void> {
  const [last] = (await api.rides.messages.list({ id: ride.id })).items;
  if (last && (last.senderId === id || now - millis(last.sentAt) < TYPING_TIME)) return;
  const greeting = `Good day! I am on my way in the ${ride.driver?.vehicleMake ?? 'taxi'}.`;
  const text = last ? ANSWERS[ride.status] : greeting;
  if (text) await api.rides.messages.send({ id: ride.id, text });
}
