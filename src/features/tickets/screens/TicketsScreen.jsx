import isDeepEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchButton from '../../../components/SearchButton';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useNow } from '../../../hooks/useNow';
import { createTicketsQuery, DEFAULT_TICKET_FILTERS, NO_TICKET_FILTERS } from '../../../store/tickets/ticketQueries';
import TicketCard from '../components/TicketCard';
import TicketFilters from '../components/TicketFilters';

export default function TicketsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filters, setFilters] = useState(DEFAULT_TICKET_FILTERS);
  const query = useLiveQuery(createTicketsQuery(filters));
  const isNarrowed = ![DEFAULT_TICKET_FILTERS, NO_TICKET_FILTERS].some((preset) => isDeepEqual(preset, filters));

  const openTicket = useCallback((ticketId) => navigation.navigate('Ticket', { ticketId }), [navigation]);
  const openForm = () => navigation.navigate('TicketForm');

  const emptyState = isNarrowed
    ? {
        icon: 'funnel-outline',
        title: t('tickets.noResultsTitle'),
        message: t('tickets.noResultsMessage'),
        action: { label: t('inbox.clearFilters'), onPress: () => setFilters(NO_TICKET_FILTERS) },
      }
    : {
        icon: 'ticket-outline',
        title: t('tickets.emptyTitle'),
        message: t('tickets.emptyMessage'),
        action: { label: t('tickets.create'), onPress: openForm },
      };
  return (
    <Screen>
      <ScreenHeader title={t('tickets.title')} actions={<SearchButton />} />
      <TicketFilters filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
      <QueryList
        key={JSON.stringify(filters)}
        query={query}
        emptyState={emptyState}
        renderItem={({ item }) => <TicketCard ticket={item} now={now} onOpen={openTicket} />}
      />
      <FloatingButton icon="add" label={t('tickets.new')} onPress={openForm} />
    </Screen>
  );
}
