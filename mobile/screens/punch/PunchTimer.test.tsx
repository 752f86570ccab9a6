import { act, render, screen } from '@testing-library/react-native';

import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { ProgressBar } from '@/components/ProgressBar';
import { RuntimeContext } from '@/hooks/useRuntime';
import '@/i18n/i18n';
import { createOfflinePhone } from '@/test/phone';

import { PunchTimer } from './PunchTimer';

jest.mock('@/components/ProgressBar', () => ({ ProgressBar: jest.fn(() => null) }));

afterEach(() => jest.useRealTimers());

test('a second passing renders the time and nothing around it', async () => {
  const { runtime, services } = await createOfflinePhone();
  const punch = { inAt: services.clock.getTime().toISOString(), breaks: [] };
  jest.useFakeTimers();
  render(
    <RuntimeContext value={runtime}>
      <DesignSystemProvider themeName="light">
        <PunchTimer punch={punch} regularHoursLeft={8} />
      </DesignSystemProvider>
    </RuntimeContext>,
  );
  ProgressBar.mockClear();

  services.clock.advance(1000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('0:00:01')).toBeOnTheScreen();
  expect(ProgressBar).not.toHaveBeenCalled();
});
