import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { HeroOverlap, HeroScreen } from '../../components/HeroScreen';
import { Icon } from '../../components/Icon';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../context/AppearanceContext';
import { selectTickets } from '../../features/Tickets/ticketSelectors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatInstant } from '../../utils/formatDates';
import { TicketCard } from './TicketCard';
import { TicketNotices, TicketSummary } from './TicketSummary';
import { useTicketRefresh } from './useTicketRefresh';
import { useTicketSiteAction } from './useTicketSiteAction';

function LicenceButton({ licenceNo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const digits = licenceNo.slice(-3);
  return (
    <Touchable
      aria-label={t('tickets.editLicence', { digits })}
      onPress={() => navigation.navigate('Licence')}
      className="flex-row items-center gap-1 px-3"
    >
      <AppText variant="tab" color="onHeader">
        {t('tickets.maskedLicence', { digits })}
      </AppText>
      <Icon name="chevron-forward" size={14} color="onHeader" />
    </Touchable>
  );
}

export function TicketList({ licence, alertMessageId }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const tickets = useSelector(selectTickets);
  const { refreshList, canRefresh, isRefreshing, error } = useTicketRefresh(alertMessageId);
  const siteAction = useTicketSiteAction();
  const time = formatInstant(licence.lastCheckedAt);
  useAnnouncement(!isRefreshing && !error && t('tickets.found', { count: tickets.length }));

  const header = (
    <>
      <HeroOverlap>
        <TicketSummary licence={licence} />
      </HeroOverlap>
      <OfflineNotice message={t('tickets.offline', { time })} />
      <ErrorNotice error={canRefresh && error} onRetry={refreshList} fallbackAction={siteAction} />
      <TicketNotices licence={licence} />
    </>
  );
  const footer = (
    <View>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('tickets.updated', { time })}
      </AppText>
      <Button
        variant="link"
        label={t('tickets.refresh')}
        isPending={isRefreshing}
        isDisabled={!canRefresh}
        onPress={refreshList}
      />
    </View>
  );

  return (
    <HeroScreen
      title={t('tabs.Tickets')}
      action={<LicenceButton licenceNo={licence.licenceNo} />}
      hasOverlap
    >
      <CardList
        testID="ticket-list"
        data={tickets}
        keyExtractor={(ticket) => ticket.ticketNo}
        header={header}
        // After a failed refresh, an earlier empty result must not read as all clear.
        emptyState={
          error ? null : (
            <EmptyState
              icon="checkmark-done"
              title={t('tickets.clearTitle')}
              message={t('tickets.clearMessage', { time })}
            />
          )
        }
        ListFooterComponent={footer}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.onHeader}
            style={{ zIndex: 1 }}
          />
        }
        renderItem={({ item }) => <TicketCard ticket={item} />}
      />
    </HeroScreen>
  );
}
