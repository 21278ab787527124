import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppearance } from '../../context/AppearanceContext';
import { selectDocumentById } from '../../features/Documents/documentSelectors';
import { selectIsInBackground, selectIsUnlocked } from '../../features/Lock/lockSlice';
import { usePreventScreenCapture } from '../../hooks/usePreventScreenCapture';
import { useRecord } from '../../hooks/useRecord';

/** Shows `original` from a decrypted temporary file, which exists only while this is mounted. */
function DecryptedPdf({ original }) {
  const { t } = useTranslation();
  const { vault, temporaryFiles, PdfView } = useAdapters();
  const { colors } = useAppearance();
  const [uri, setUri] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    let releaseFile;
    const unmounted = new Promise((resolve) => {
      releaseFile = resolve;
    });
    async function showUntilUnmounted() {
      const bytes = await vault.readFile(original.id);
      await temporaryFiles.withTemporaryFile({ bytes, extension: 'pdf' }, (fileUri) => {
        setUri(fileUri);
        return unmounted;
      });
    }
    showUntilUnmounted().catch(() => setHasFailed(true));
    return releaseFile;
  }, [vault, temporaryFiles, original.id]);

  if (hasFailed) {
    return (
      <View className="flex-1 px-5">
        <EmptyState
          icon="warning"
          tone="error"
          title={t('original.failedTitle')}
          message={t('original.failedMessage')}
        />
      </View>
    );
  }
  if (!uri) return <Skeleton style={{ flex: 1, margin: 20 }} />;
  return (
    <PdfView
      uri={uri}
      password={original.password}
      backgroundColor={colors.background}
      onError={() => setHasFailed(true)}
    />
  );
}

export function OriginalPdfScreen({ route }) {
  const { t } = useTranslation();
  const { original } = useRecord(selectDocumentById, route.params.documentId);
  const canDraw = usePreventScreenCapture();
  const isUnlocked = useSelector(selectIsUnlocked);
  const isInBackground = useSelector(selectIsInBackground);
  return (
    <ScreenFrame title={t('original.title')}>
      {canDraw && isUnlocked && !isInBackground && <DecryptedPdf original={original} />}
    </ScreenFrame>
  );
}
