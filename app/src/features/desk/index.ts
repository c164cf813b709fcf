import { consolePages, type Feature, lazyScreen } from '../../navigation';

declare module '../../navigation/feature' {
  interface Screens {
    Desk: undefined;
    /** `again` is a ride whose caller and trip fill the form. */
    DeskBooking: { again: string } | undefined;
    ConsoleRides: { only: 'scheduled' | 'unpaid' } | undefined;
    ConsoleFigures: undefined;
    ConsoleClosures: undefined;
    ConsoleNewClosure: undefined;
  }
}

const load = (): Promise<typeof import('./console')> => import('./console');
const page = consolePages(load);

export const desk: Feature = {
  screens: {
    Desk: page('DeskScreen', 'desk'),
    DeskBooking: page('BookingScreen', 'desk/book'),
    ConsoleRides: page('RidesScreen', 'rides'),
    ConsoleFigures: page('FiguresScreen', 'figures'),
    ConsoleClosures: page('StormScreen', 'storm'),
    ConsoleNewClosure: page('CloseScreen', 'storm/new'),
  },
  fills: {
    operatorRide: lazyScreen(load, 'RideActions'),
    consoleAttention: lazyScreen(load, 'DeskAttention'),
    consoleRides: lazyScreen(load, 'DeskMenu'),
  },
};
