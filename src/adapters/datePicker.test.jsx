import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { describeInEachTimeZone } from '../../test/timeZones';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

describeInEachTimeZone(() => {
  test.each([
    ['date', '2027-09-14'],
    ['time', '00:01'],
  ])('an unchanged %s picker returns %s', (mode, value) => {
    const onChange = jest.fn();
    render(<datePicker.InlinePicker mode={mode} value={value} onChange={onChange} />);
    const [pickerProps] = DateTimePicker.mock.lastCall;

    pickerProps.onValueChange({}, pickerProps.value);

    expect(onChange).toHaveBeenCalledWith(value);
  });
});

test("opens the system's dialog on Android", () => {
  jest.resetModules();
  require('react-native').Platform.OS = 'android';

  require('./datePicker').datePicker.openDialog({ mode: 'date', value: '2027-09-14' });

  const { DateTimePickerAndroid } = require('@react-native-community/datetimepicker');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'date', value: new Date(2027, 8, 14) }),
  );
});
