import type { Story } from '../story';
import { desk } from './desk';
import { journeys } from './journeys';
import { officeAndPlaces } from './office';
import { rides } from './rides';
import { safety } from './safety';
import { store } from './store';
import { tours } from './tours';

export const STORIES: Story[] = [officeAndPlaces, rides, tours, journeys, store, safety, desk];
