import { runSystemScreen } from '../Lock/runSystemScreen';
import { deviceChanged } from './deviceSlice';

export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { notifications }) => {
    const notificationPermission = await dispatch(runSystemScreen(notifications.requestPermission));
    dispatch(deviceChanged({ notificationPermission }));
  };
