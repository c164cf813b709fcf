import type { Target } from '@island-ride/core/notifications';
import { type } from 'arktype';

/** What the panel in the app and its routes on the development server say to each other. */
export const PANEL_PATH = '/demo-panel';

export const Switches = type({ simulatedDrivers: 'boolean', sampleTariff: 'boolean' });
export type Switches = typeof Switches.infer;

export interface SentCode {
  email: string;
  code: string;
}

export interface SentPush extends Target {
  token: string;
  title: string;
  body: string;
  ttlSeconds?: number;
}

export interface PanelNews {
  switches?: Switches;
  code?: SentCode;
  push?: SentPush;
}
