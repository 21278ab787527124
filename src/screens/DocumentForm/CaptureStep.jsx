import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { MAX_DOCUMENT_PAGE_COUNT } from '../../constants/limits';
import { PDF_MIME_TYPE } from '../../constants/pages';
import { useAdapters } from '../../context/AdaptersContext';
import { runSystemScreen } from '../../features/Lock/runSystemScreen';
import { CameraStep } from './CameraStep';
import { PdfPasswordStep } from './PdfPasswordStep';

/** Adds pages to `draft` from the camera, photos or a PDF, then calls `onDone`. */
export function CaptureStep({ title, draft, initialError, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pickers } = useAdapters();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { task } = draft;
  const { cancelTask } = task;
  useEffect(() => cancelTask, [cancelTask]);

  if (draft.passwordPrompt) return <PdfPasswordStep {...draft.passwordPrompt} />;
  if (isCameraOpen)
    return <CameraStep draft={draft} onDone={onDone} onClose={() => setIsCameraOpen(false)} />;

  const addPickedFiles = (openPicker) =>
    draft.addFiles(() => dispatch(runSystemScreen(openPicker)), { onAdded: onDone });
  const sources = [
    { name: 'camera', icon: 'camera-outline', onPress: () => setIsCameraOpen(true) },
    {
      name: 'photos',
      icon: 'images-outline',
      onPress: () => addPickedFiles(() => pickers.pickPhotos(MAX_DOCUMENT_PAGE_COUNT)),
    },
    {
      name: 'pdf',
      icon: 'document-outline',
      onPress: () => addPickedFiles(() => pickers.pickFile(PDF_MIME_TYPE)),
    },
  ];
  const footer = task.progress ? (
    <TaskProgress task={task} label={t('capture.reading')} />
  ) : (
    <>
      <ErrorNotice error={task.error ?? initialError} />
      <RowCard>
        {sources.map(({ name, icon, onPress }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`capture.${name}.title`)}
            subtitle={t(`capture.${name}.hint`)}
            onPress={onPress}
          />
        ))}
      </RowCard>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <EmptyState icon="scan" title={t('capture.title')} message={t('capture.message')} />
    </Screen>
  );
}
