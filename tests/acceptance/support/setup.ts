import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for every element that it makes, and Jest asks for 100 frames. The preset
// needs them until the modules have loaded, to find its mocks.
beforeAll(() => void (Error.stackTraceLimit = 3));
// React also times every component, and the preset's mock would keep each call.
performance.now = Date.now;

configure({ asyncUtilTimeout: 15_000 });

// A real server answers when it is ready, so most updates come outside `act`, as they do on a phone.
// Two phones in one tree also make the navigator think that linking is set up twice.
const report = console.error;
console.error = (message, ...rest) => {
  if (
    !/not wrapped in act|not configured to support act|linking in multiple places/.test(
      String(message),
    )
  )
    report(message, ...rest);
};
