import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { readCheckedFile } from '../../features/Documents/documentFiles';
import { selectIsUnlocked } from '../../features/Lock/lockSlice';
import { useThunkResult } from '../../hooks/useThunkResult';
import { translateError } from '../../locales/translateError';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Skeleton } from '../Skeleton';
import { PageImage } from './PageImage';

function DecryptedPage({ page, skeletonFill, ...imageProps }) {
  const { t } = useTranslation();
  const { result, error } = useThunkResult(readCheckedFile, page);
  const alteredBadge = result?.isAltered && (
    <Badge status="expired" icon="warning" label={t('integrity.altered')} />
  );

  if (!result && !error) return <Skeleton fill={skeletonFill} style={{ flex: 1 }} />;
  if (!result?.bytes) {
    return (
      <View className="flex-1 items-center justify-center gap-3 overflow-hidden rounded-lg bg-surfaceMuted p-2">
        {alteredBadge}
        <AppText variant="pageNote" color="textMuted" className="text-center">
          {error ? translateError(error) : t('integrity.pageHidden')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <PageImage bytes={result.bytes} {...imageProps} />
      {alteredBadge && <View className="absolute left-2 top-2">{alteredBadge}</View>}
    </>
  );
}

/** Decrypts and draws a stored `page`, filling its parent. Locking drops the decrypted bytes. */
export const VaultPage = (props) =>
  useSelector(selectIsUnlocked) ? <DecryptedPage {...props} /> : null;
