import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ValueColumns } from '../../components/ValueColumns';
import { selectNow } from '../../features/Clock/clockSlice';
import { getTicketBadge } from '../../features/Tickets/getTicketBadge';
import { formatDate } from '../../utils/formatDates';
import { formatJmd } from '../../utils/formatMoney';

export function TicketCard({ ticket }) {
  const { t } = useTranslation();
  const badge = getTicketBadge(ticket, useSelector(selectNow));
  const columns = [
    { label: t('tickets.fine'), value: formatJmd(Number(ticket.fineJmd)) },
    { label: t('tickets.points'), value: ticket.demeritPoints },
    {
      label: t('tickets.courtDate'),
      value: ticket.courtDate ? formatDate(ticket.courtDate) : t('tickets.noCourtDate'),
    },
  ];

  return (
    <Card accessible>
      <AdaptiveRow>
        <View className="max-w-full shrink">
          <AppText variant="heading">{ticket.offence}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('tickets.number', { number: ticket.ticketNo })}
          </AppText>
        </View>
        <Badge {...badge} />
      </AdaptiveRow>
      <ValueColumns columns={columns} />
      {Boolean(ticket.courtLocation) && ticket.status !== 'paid' && (
        <AppText variant="caption" color="textMuted">
          {ticket.courtLocation}
        </AppText>
      )}
    </Card>
  );
}
