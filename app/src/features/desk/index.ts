import { type Feature, lazyScreen } from '../../navigation';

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

type Console = typeof import('./console');

function onDemand<Name extends keyof Console>(name: Name): Console[Name] {
  return lazyScreen(() => import('./console'), name);
}

const audience = 'operator';

export const desk: Feature = {
  screens: {
    Desk: { component: onDemand('DeskScreen'), path: 'console/desk', audience },
    DeskBooking: { component: onDemand('BookingScreen'), path: 'console/desk/book', audience },
    ConsoleRides: { component: onDemand('RidesScreen'), path: 'console/rides', audience },
    ConsoleFigures: { component: onDemand('FiguresScreen'), path: 'console/figures', audience },
    ConsoleClosures: { component: onDemand('StormScreen'), path: 'console/storm', audience },
    ConsoleNewClosure: { component: onDemand('CloseScreen'), path: 'console/storm/new', audience },
  },
  fills: {
    operatorRide: onDemand('RideActions'),
    consoleAttention: onDemand('DeskAttention'),
    consoleRides: onDemand('DeskMenu'),
  },
};
