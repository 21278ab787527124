import { systemScreenClosed, systemScreenOpened } from './lockSlice';

/** Runs `openScreen`, which shows a picker, share sheet or dialog, with the longer lock timeout. */
export const runSystemScreen = (openScreen) => async (dispatch) => {
  dispatch(systemScreenOpened());
  try {
    return await openScreen();
  } finally {
    dispatch(systemScreenClosed());
  }
};
