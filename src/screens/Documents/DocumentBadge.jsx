import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { StatusBadge } from '../../components/StatusBadge';
import { selectVehiclePapers } from '../../features/Documents/documentSelectors';

/** The status of a current `document`, or that it is upcoming, archived or superseded. */
export function DocumentBadge({ document }) {
  const { t } = useTranslation();
  const papers = useSelector((state) => selectVehiclePapers(state, document.vehicleId));
  const currentPaper = papers.find((paper) => paper.current === document);

  if (currentPaper) return <StatusBadge document={currentPaper.tracked} />;
  if (papers.some((paper) => paper.upcoming.includes(document))) {
    return <Badge status="missing" icon="calendar" label={t('status.upcoming')} />;
  }
  return (
    <Badge
      status="missing"
      icon="archive"
      label={t(document.archivedAt ? 'status.archived' : 'status.earlier')}
    />
  );
}
