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

const loadConsole = (): Promise<typeof import('./console')> => import('./console');
const consolePage = consolePages(loadConsole);

export const desk: Feature = {
  screens: {
    Desk: consolePage('DeskScreen', 'desk'),
    DeskBooking: consolePage('BookingScreen', 'desk/book'),
    ConsoleRides: consolePage('RidesScreen', 'rides'),
    ConsoleFigures: consolePage('FiguresScreen', 'figures'),
    ConsoleClosures: consolePage('StormScreen', 'storm'),
    ConsoleNewClosure: consolePage('CloseScreen', 'storm/new'),
  },
  fills: {
    operatorRide: lazyScreen(loadConsole, 'RideActions'),
    consoleAttention: lazyScreen(loadConsole, 'DeskAttention'),
    consoleRides: lazyScreen(loadConsole, 'DeskMenu'),
  },
};
