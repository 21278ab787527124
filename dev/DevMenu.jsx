import { lockRequested } from '../src/features/Lock/lockSlice';
import { getStore } from '../src/store/getStore';
import { drawSpecimenPage } from './browser/drawSpecimenPage';
import { addSampleVehicles, listFleetVehicles } from './sampleGarage';
import { deleteVaultKey, toggleBlobCorruption } from './vaultFaults';

const MENU_STYLE = {
  position: 'fixed',
  top: 0,
  left: '50%',
  translate: '-50%',
  zIndex: 10000,
  padding: '0 10px',
  borderRadius: '0 0 8px 8px',
  background: 'indigo',
  color: 'white',
  font: '12px/18px sans-serif',
};
const ITEM_STYLE = { display: 'block', padding: '5px 0' };
const FLEET_SIZES = [5, 50, 500];

/** Operates the stand-in phone from outside the app's screens. */
export function DevMenu({ adapters }) {
  const { dispatch } = getStore(adapters);
  const { authentication, network, notifications, pickers, sharing, appState } = adapters;

  const actions = {
    'Load sample garage': () => dispatch(addSampleVehicles(drawSpecimenPage)),
    ...Object.fromEntries(
      FLEET_SIZES.map((size) => [
        `Load fleet of ${size}`,
        () => dispatch(addSampleVehicles(drawSpecimenPage, listFleetVehicles(size))),
      ]),
    ),
    'Share a file to Criss': async () => {
      const uris = await pickers.pickFile('*/*');
      await sharing.shareToApp(uris);
      await Promise.all(uris.map(adapters.fileSystem.deleteFile));
    },
    'Lock now': () => dispatch(lockRequested()),
    'Lose the key': () => deleteVaultKey(adapters).then(() => location.reload()),
  };

  function changeSystemSetting(state, changes) {
    Object.assign(state, changes);
    appState.emitEvent('active');
  }
  const switches = {
    Offline: (isOn) => network.setOnline(!isOn),
    'Failed unlock': (isOn) =>
      changeSystemSetting(authentication.state, { result: isOn ? 'failed' : 'success' }),
    'No screen lock': (isOn) =>
      changeSystemSetting(authentication.state, { result: isOn ? 'noScreenLock' : 'success' }),
    'Notifications denied': (isOn) =>
      changeSystemSetting(notifications.state, { permission: isOn ? 'denied' : 'granted' }),
    'Tampered files': () => toggleBlobCorruption(adapters),
  };

  return (
    <details id="dev-menu" style={MENU_STYLE}>
      <summary>dev</summary>
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={runAction} style={ITEM_STYLE}>
          {label}
        </button>
      ))}
      {Object.entries(switches).map(([label, setSwitch]) => (
        <label key={label} style={ITEM_STYLE}>
          <input type="checkbox" onChange={({ target }) => setSwitch(target.checked)} /> {label}
        </label>
      ))}
    </details>
  );
}
