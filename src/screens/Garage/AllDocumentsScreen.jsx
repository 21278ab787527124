import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/Screen';
import { StatusBadge } from '../../components/StatusBadge';
import { DOCUMENT_ICONS } from '../../constants/documentIcons';
import { selectGaragePapers } from '../../features/Documents/documentSelectors';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { formatPlate } from '../../features/Vehicles/plates';
import { joinDetails } from '../../features/Vehicles/vehicleText';
import { formatDate } from '../../utils/formatDates';

export function AllDocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { dated, missing } = useSelector(selectGaragePapers);
  const isValid = ({ paper }) => paper.status === 'valid';
  const rows = [...dated.filter((row) => !isValid(row)), ...missing, ...dated.filter(isValid)];

  function renderRow({ vehicle, paper: { type, tracked } }) {
    const plate = formatPlate(vehicle.plate);
    const badge = <StatusBadge document={tracked} />;
    if (tracked)
      return (
        <DocumentRow
          document={tracked}
          subtitle={joinDetails(plate, formatDate(tracked.expiryDate))}
          badge={badge}
        />
      );
    return (
      <ListRow
        icon={DOCUMENT_ICONS[type]}
        title={getDocumentName({ type })}
        subtitle={plate}
        badge={badge}
        onPress={() => navigation.navigate('AddDocument', { vehicleId: vehicle.id, type })}
      />
    );
  }

  return (
    <ScreenFrame title={t('garage.allDocuments')}>
      <CardList
        data={rows}
        keyExtractor={({ vehicle, paper }) => paper.tracked?.id ?? `${vehicle.id}-${paper.type}`}
        initialNumToRender={12}
        emptyState={
          <EmptyState
            icon="documents"
            title={t('garage.noDocumentsTitle')}
            message={t('garage.noDocumentsMessage')}
          />
        }
        renderItem={({ item }) => <Card className="px-4">{renderRow(item)}</Card>}
      />
    </ScreenFrame>
  );
}
