import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../features/Device/deviceSlice';
import { selectAreTicketsOutdated } from '../../features/Tickets/ticketSelectors';
import { refreshTickets } from '../../features/Tickets/ticketThunks';
import { useTask } from '../../hooks/useTask';

/** Refreshes on request, when the tab opens on an outdated list, and after a tap on an alert. */
export function useTicketRefresh(alertMessageId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const isOutdated = useSelector(selectAreTicketsOutdated);
  const handledMessageIdRef = useRef();
  const task = useTask();

  const refreshList = () => isOnline && task.runTask(() => dispatch(refreshTickets()));
  const refreshIfNeeded = useEffectEvent((messageId) => {
    if (isOutdated || messageId !== handledMessageIdRef.current) refreshList();
    handledMessageIdRef.current = messageId;
  });
  useEffect(() => {
    if (isFocused && isOnline) refreshIfNeeded(alertMessageId);
  }, [isFocused, isOnline, alertMessageId]);

  return { refreshList, canRefresh: isOnline, isRefreshing: task.isPending, error: task.error };
}
