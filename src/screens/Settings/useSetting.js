import { useDispatch, useSelector } from 'react-redux';

import { selectSettings, updateSettings } from '../../features/Settings/settingsSlice';
import { logError } from '../../utils/logError';

/** Returns the setting called `name`, and a function that changes it. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [value, (nextValue) => dispatch(updateSettings({ [name]: nextValue })).catch(logError)];
}
