import { straightLineDrive } from '@island-ride/core/fares';
import type { Router } from '../ports';

export const straightLineRouter: Router = { route: straightLineDrive };
