import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TaskButton } from '../../components/TaskButton';
import { useAdapters } from '../../context/AdaptersContext';
import { runSystemScreen } from '../../features/Lock/runSystemScreen';
import { inspectPackage } from '../../features/Transfer/unlockPackage';
import { useTask } from '../../hooks/useTask';
import { logError } from '../../utils/logError';
import { RestorePreview } from './RestorePreview';
import { SecretStep } from './SecretStep';
import { VehiclePreview } from './VehiclePreview';

/** Opens a sale package or a backup: the file at `route.params.uri`, or one that the user picks. */
export function ImportPackageScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pickers, fileSystem } = useAdapters();
  const task = useTask();
  const [file, setFile] = useState(null);
  const [contents, setContents] = useState(null);

  const openFile = (getUris) =>
    task.runTask(async () => {
      const [uri] = await getUris();
      if (uri) setFile({ uri, reader: await dispatch(inspectPackage(uri)) });
    });
  const pickFile = () => openFile(() => dispatch(runSystemScreen(() => pickers.pickFile('*/*'))));

  const openIncomingFile = useEffectEvent(() => openFile(() => [route.params?.uri]));
  useEffect(() => {
    openIncomingFile();
  }, []);

  useEffect(() => {
    if (!file) return undefined;
    return () => {
      fileSystem.deleteFile(file.uri).catch(logError);
    };
  }, [file, fileSystem]);

  if (contents?.kind === 'transfer') return <VehiclePreview contents={contents} />;
  if (contents?.kind === 'backup') return <RestorePreview contents={contents} />;
  if (file) return <SecretStep reader={file.reader} onUnlocked={setContents} />;
  return (
    <Screen
      title={t('import.title')}
      footer={
        <TaskButton
          task={task}
          icon="document-outline"
          label={t('import.chooseFile')}
          onPress={pickFile}
        />
      }
    >
      <EmptyState
        icon="download"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
    </Screen>
  );
}
