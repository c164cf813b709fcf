import type { Story } from '../story';
import { officeAndPlaces } from './office';
import { rides } from './rides';
import { store } from './store';
import { tours } from './tours';

export const STORIES: Story[] = [officeAndPlaces, rides, tours, store];
