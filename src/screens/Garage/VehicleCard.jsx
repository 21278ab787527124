import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LicencePlate } from '../../components/LicencePlate';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { ValueColumns } from '../../components/ValueColumns';
import { STATUS_STYLES } from '../../constants/themeColors';
import { getDocumentName } from '../../features/Documents/documentTypes';
import { formatVehicleName, joinDetails, spellPlate } from '../../features/Vehicles/vehicleText';
import { formatDate } from '../../utils/formatDates';

const DATE_COLORS = {
  valid: 'text',
  amber: 'amberText',
  urgent: 'urgentText',
  expired: 'danger',
  missing: 'textMuted',
};

export const VehicleCard = memo(function VehicleCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle, papers, status, missingCount, nextDocument } = summary;
  const params = { vehicleId: vehicle.id };
  const dueOtherPaper = papers.find((paper) => paper.type === 'other' && paper.status !== 'valid');

  const createColumn = (paper) => ({
    label: getDocumentName(paper.tracked ?? paper),
    value: paper.tracked ? formatDate(paper.tracked.expiryDate) : t('status.missing'),
    color: DATE_COLORS[paper.status],
    barColor: STATUS_STYLES[paper.status].bar,
  });

  return (
    <Card testID="vehicle-card">
      <Touchable onPress={() => navigation.navigate('VehicleDetail', params)} className="gap-2.5">
        <AdaptiveRow>
          <LicencePlate plate={vehicle.plate} />
          {status === 'missing' ? (
            <Badge status="missing" label={t('status.missingCount', { total: missingCount })} />
          ) : (
            <StatusBadge document={nextDocument} />
          )}
        </AdaptiveRow>
        <AppText variant="heading">
          {`${formatVehicleName(vehicle)}  `}
          <AppText variant="caption" color="textMuted">
            {joinDetails(vehicle.year, vehicle.colour)}
          </AppText>
        </AppText>
        <ValueColumns
          valueVariant="label"
          columns={papers.filter((paper) => paper.type !== 'other').map(createColumn)}
        />
        {dueOtherPaper && (
          <ValueColumns valueVariant="label" columns={[createColumn(dueOtherPaper)]} />
        )}
      </Touchable>
      <Button
        variant="secondary"
        isCompact
        icon="shield-checkmark"
        label={t('officer.title')}
        aria-label={`${t('officer.title')}, ${spellPlate(vehicle.plate)}`}
        onPress={() => navigation.navigate('OfficerMode', params)}
      />
    </Card>
  );
});
