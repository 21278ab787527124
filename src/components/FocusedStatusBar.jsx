import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status-bar text for a screen that is dark in both themes. */
export const FocusedStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);
