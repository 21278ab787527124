import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

// The pickers work in the phone's zone, so values are parsed and formatted as local time.
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const createPickerProps = ({ mode, value, onChange }) => ({
  mode,
  value: moment(value, VALUE_FORMATS[mode]).toDate(),
  onValueChange: (event, date) => onChange(moment(date).format(VALUE_FORMATS[mode])),
});

function InlinePicker({ colorScheme, ...props }) {
  return (
    <DateTimePicker {...createPickerProps(props)} display="spinner" themeVariant={colorScheme} />
  );
}

const openDialog = (props) => DateTimePickerAndroid.open(createPickerProps(props));

/** Has `openDialog` where the system provides a dialog, and otherwise `InlinePicker` for a sheet. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
