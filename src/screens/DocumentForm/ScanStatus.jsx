import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PageImage } from '../../components/documents/PageImage';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translateError } from '../../locales/translateError';
import { formatExpiry } from '../../utils/formatDates';

function describeScan({ task, pages, analysis: { fields } }, t) {
  if (task.isPending) return { icon: 'scan', color: 'onDark', text: t('capture.reading') };
  if (task.error)
    return { icon: 'alert-circle', color: 'plateYellow', text: translateError(task.error) };
  if (fields.expiryDate)
    return {
      icon: 'checkmark-circle',
      color: 'brand',
      text: t('camera.expiryFound', { date: formatExpiry(fields) }),
    };
  if (pages.at(-1)?.bytes)
    return { icon: 'help-circle', color: 'plateYellow', text: t('camera.noExpiry') };
  return { icon: 'scan', color: 'onDark', text: t('camera.guide') };
}

/** The last captured page, and what has been read so far. */
export function ScanStatus({ draft }) {
  const { t } = useTranslation();
  const { icon, color, text } = describeScan(draft, t);
  const lastPageBytes = draft.pages.at(-1)?.bytes;
  useAnnouncement(text);

  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2.5">
      {lastPageBytes && (
        <View className="h-14 w-11">
          <PageImage bytes={lastPageBytes} label={t('camera.lastPage')} />
        </View>
      )}
      <Icon name={icon} color={color} />
      <AppText variant="barTitle" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
