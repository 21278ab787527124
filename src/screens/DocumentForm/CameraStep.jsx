import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import { selectCanInterrupt } from '../../features/Lock/lockSlice';
import { Scanner } from './Scanner';
import { useCameraPermission } from './useCameraPermission';

/** The scanner, or why the camera cannot be used. */
export function CameraStep({ draft, onDone, onClose }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const isGranted = useCameraPermission();
  const isVisible = useSelector(selectCanInterrupt);
  const [hasFailed, setHasFailed] = useState(false);

  // The camera must not keep running behind the Lock screen or Officer Mode.
  if (isGranted === null || !isVisible) return <View className="flex-1 bg-dark" />;
  if (isGranted && !hasFailed)
    return (
      <Scanner draft={draft} onDone={onDone} onClose={onClose} onError={() => setHasFailed(true)} />
    );

  const reason = hasFailed ? 'failed' : 'denied';
  const footer = (
    <>
      {!hasFailed && <Button label={t('common.openSettings')} onPress={links.openAppSettings} />}
      <Button variant="secondary" label={t('camera.useFiles')} onPress={onClose} />
    </>
  );
  return (
    <Screen title={t('camera.title')} footer={footer}>
      <EmptyState
        icon="camera"
        tone="error"
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      />
    </Screen>
  );
}
