import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { DOCUMENT_ICONS } from '../../constants/documentIcons';
import { selectVehiclePapers } from '../../features/Documents/documentSelectors';

export function PapersCard({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const papers = useSelector((state) => selectVehiclePapers(state, vehicleId));

  const renderAddRow = (type, subtitle) => (
    <ListRow
      key={type}
      icon={DOCUMENT_ICONS[type]}
      title={t(`documentTypes.${type}`)}
      subtitle={subtitle}
      accessibilityHint={t('vehicle.actions.AddDocument')}
      accessory={<Icon name="add-circle" size={26} color="accent" />}
      onPress={() => navigation.navigate('AddDocument', { vehicleId, type })}
    />
  );

  const renderPaperRows = ({ type, current, tracked, upcoming }) => [
    current ? (
      <DocumentRow key={current.id} document={current} badge={<StatusBadge document={tracked} />} />
    ) : (
      renderAddRow(type, t('status.missing'))
    ),
    ...upcoming.map((renewal) => (
      <DocumentRow
        key={renewal.id}
        document={renewal}
        icon="return-down-forward"
        badge={<Badge status="missing" icon="calendar" label={t('status.upcoming')} />}
      />
    )),
  ];

  return (
    <RowCard>
      {papers.flatMap(renderPaperRows)}
      {renderAddRow('other', t('vehicle.otherHint'))}
    </RowCard>
  );
}
