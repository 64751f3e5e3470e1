import { TICKET_PRIORITIES, TICKET_STATUSES } from '@dostika/domain/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useAssigneeName } from '../hooks/useAssigneeName';
import AssigneeSheet from './AssigneeSheet';
import MultipleChoiceChip from './MultipleChoiceChip';

export default function TicketFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [assigneeId] = filters.assigneeIds;
  const assigneeName = useAssigneeName(assigneeId);
  const hasAssigneeFilter = assigneeId !== undefined;

  return (
    <>
      <ChipRow>
        <MultipleChoiceChip
          title={t('tickets.status')}
          values={TICKET_STATUSES}
          selectedValues={filters.statuses}
          getLabel={(status) => t(`tickets.statuses.${status}`)}
          onChange={(statuses) => onChange({ statuses })}
        />
        <MultipleChoiceChip
          title={t('tickets.priority')}
          values={TICKET_PRIORITIES}
          selectedValues={filters.priorities}
          getLabel={(priority) => t(`tickets.priorities.${priority}`)}
          onChange={(priorities) => onChange({ priorities })}
        />
        <Chip
          hasMenu
          label={hasAssigneeFilter ? assigneeName : t('tickets.assignee')}
          aria-label={t('common.labelledValue', {
            label: t('tickets.assignee'),
            value: hasAssigneeFilter ? assigneeName : t('tickets.anyone'),
          })}
          isActive={hasAssigneeFilter}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <AssigneeSheet
          hasAnyoneOption
          value={assigneeId}
          onChange={(value) => onChange({ assigneeIds: value === undefined ? [] : [value] })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
