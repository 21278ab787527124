import { registerRootComponent } from 'expo';

import { App } from './App';
import { registerBackgroundTask } from './src/adapters/backgroundTask';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { readWidgetContent } from './src/features/Widgets/widgetThunks';
import { getStore } from './src/store/getStore';
import { runBackgroundTask } from './src/store/runUpkeep';
import { registerWidget } from './src/widgets/registerWidget';

// The system starts the widget and the background task without mounting App.
const dispatchHeadless = (thunk) => getStore(adapters).dispatch(thunk);

const adapters = {
  ...createNativeAdapters(),
  widgets: registerWidget(() => dispatchHeadless(readWidgetContent())),
};

registerBackgroundTask(() => dispatchHeadless(runBackgroundTask()));
registerRootComponent(() => <App adapters={adapters} />);
