import { act, renderHook } from '@testing-library/react-native';

import { useToday } from '../useCurrentTime';

afterEach(() => {
  jest.useRealTimers();
});

test('useToday returns the new date after midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:58:30') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toBe('2027-01-09');
});
