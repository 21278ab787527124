import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { selectEarlierDocuments } from '../../features/Documents/documentSelectors';
import { DocumentBadge } from './DocumentBadge';

export function EarlierDocumentsScreen({ route }) {
  const { t } = useTranslation();
  const documents = useSelector((state) => selectEarlierDocuments(state, route.params.vehicleId));
  return (
    <ScreenFrame title={t('earlier.title')}>
      <CardList
        data={documents}
        header={
          documents.length > 0 ? <AppText color="textMuted">{t('earlier.message')}</AppText> : null
        }
        emptyState={
          <EmptyState
            icon="archive"
            title={t('earlier.emptyTitle')}
            message={t('earlier.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <Card className="px-4">
            <DocumentRow document={item} badge={<DocumentBadge document={item} />} />
          </Card>
        )}
      />
    </ScreenFrame>
  );
}
