import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button, DateField, LimitMeter, PickerField, Text, TimeField, toast, ToastHost } from '..';
import { press, type } from '../../../../test/gestures';
import { CrashBoundary, CrashReportsContext } from '../../CrashBoundary';

test('a busy button cannot be pressed again', async () => {
  const onPress = jest.fn();
  render(<Button label="Flatten" busy onPress={onPress} />);
  await press('Flatten');
  expect(onPress).not.toHaveBeenCalled();
});

test('a picker finds an option whatever the case, accents and word order', async () => {
  const onChange = jest.fn();
  const zones = [...Array.from({ length: 99 }, (_, index) => `Etc/Zone_${index}`), 'America/Sao_Paulo'];
  render(
    <PickerField
      label="Zone"
      options={zones.map((value) => ({ value, label: value }))}
      onChange={onChange}
    />,
  );
  await press('Zone');
  expect(screen.getByText('Search to find the other 40.')).toBeVisible();

  await type('Search', 'lisboa');
  expect(screen.getByText(/Nothing matches/)).toBeVisible();

  await type('Search', ' PAULO são ');
  await press('America/Sao_Paulo', 'radio');
  expect(onChange).toHaveBeenCalledWith('America/Sao_Paulo');
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test.each([
  { Field: TimeField, value: '00:00', expected: '23:30' },
  { Field: DateField, value: '', expected: '2027-03-14' },
])("the phone's picker answers $expected, as it showed it", async ({ Field, value, expected }) => {
  const onChange = jest.fn();
  render(<Field label="When" value={value} onChange={onChange} />);
  await press('When');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 2, 14, 23, 30));
  expect(onChange).not.toHaveBeenCalled();
  await press('Done');
  expect(onChange).toHaveBeenCalledWith(expected);
});

test("Android's own dialog opens at the field's time, and answers it", async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  render(<TimeField label="Reset" value="17:00" onChange={onChange} />);
  await press('Reset');
  os.restore();

  const [{ value, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  expect([value.getHours(), value.getMinutes()]).toEqual([17, 0]);
  act(() => onValueChange({}, new Date(2027, 0, 8, 9, 5)));
  expect(onChange).toHaveBeenCalledWith('09:05');
});

test.each([
  [99.7, 99],
  [140, 100],
  [-3, 0],
])('a meter at %d%% reads %d', (usedPct, now) => {
  render(<LimitMeter label="Daily loss" usedPct={usedPct} />);
  expect(screen.getByRole('progressbar', { name: 'Daily loss' })).toHaveAccessibilityValue({ now });
});

test('a toast replaces the one before it, and has its own time on screen', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => toast.success('Saved'));
  act(() => jest.advanceTimersByTime(2000));
  act(() => toast.error('Refused'));
  expect(screen.queryByText('Saved')).toBeNull();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.getByText('Refused')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Refused')).toBeNull();
  jest.useRealTimers();
});

test('a crash is reported, and the app can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const report = jest.fn();
  let fault: Error | null = new Error('Broken');
  function Fragile() {
    if (fault) throw fault;
    return <Text>Working</Text>;
  }
  render(
    <CrashReportsContext value={{ report }}>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </CrashReportsContext>,
  );
  expect(report).toHaveBeenCalledWith(fault);

  fault = null;
  await press('Try again');
  expect(screen.getByText('Working')).toBeVisible();
});
