import type { Story } from '../story';
import { officeAndPlaces } from './office';
import { rides } from './rides';
import { tours } from './tours';

export const STORIES: Story[] = [officeAndPlaces, rides, tours];
