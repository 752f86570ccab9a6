import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { i18n } from '@/i18n/i18n';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const androidPicker = {
  getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
  confirm: (date) => androidPicker.getProps().onValueChange({}, date),
  cancel: () => androidPicker.getProps().onDismiss(),
};
const iosPicker = {
  getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
  confirm(date) {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: i18n.t('common.done') }));
  },
  cancel: () => fireEvent.press(screen.getByRole('button', { name: i18n.t('common.cancel') })),
};
const picker = Platform.select({ android: androidPicker, ios: iosPicker });

function renderPicker(props) {
  render(
    <DesignSystemProvider themeName="light">
      <TimePicker
        title="Start"
        value="02:30"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
        {...props}
      />
    </DesignSystemProvider>,
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-08T12:00') }));
afterEach(() => jest.runOnlyPendingTimers());

test('opens at the given time, even on the day when that time is skipped', () => {
  renderPicker();

  expect(picker.getProps().value.toTimeString()).toMatch(/^02:30/);
});

test('confirms the chosen time as HH:mm', () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });
  picker.confirm(new Date('2020-01-15T16:05'));

  expect(onConfirm).toHaveBeenCalledWith('16:05');
});

test('reports a cancellation', () => {
  const onCancel = jest.fn();
  renderPicker({ onCancel });
  picker.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
