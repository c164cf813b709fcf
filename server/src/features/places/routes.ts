import type { Contract } from '@island-ride/core/api';
import type { Handlers } from '../../http';
import type { Services } from '../../services';

export function startPlaces(_services: Services): Handlers<Contract['places']> {
  return {};
}
