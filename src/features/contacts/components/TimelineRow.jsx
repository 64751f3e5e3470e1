import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import RecordRow from '../../../components/RecordRow';
import { useUserNameLookup } from '../../../hooks/useUserNameLookup';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectCollection, selectDocument } from '../../../store/documents/documentSelectors';
import { describeTimelineEntry } from '../timelineKinds';

/** Calls `onPress(entry, route)` with the route of the entry's own screen. */
export default function TimelineRow({ entry, isContactNameVisible, now, onPress }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const getUserName = useUserNameLookup();
  const outcomeCodesById = useSelector((state) => selectCollection(state, 'outcomeCodes'));
  const { record } = entry;
  const contactName = useSelector(
    (state) => record.contactName ?? selectDocument(state, 'contacts', record.contactId)?.name,
  );
  const { icon, tone, title, titleLineCount, details, route } = describeTimelineEntry(entry, {
    t,
    getUserName,
    outcomeCodesById,
  });

  return (
    <RecordRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      titleLineCount={titleLineCount}
      subtitle={[isContactNameVisible && contactName, ...details].filter(Boolean).join(' · ')}
      trailing={
        <AppText size="caption" color="textSecondary">
          {formatListTime(entry.at, now)}
        </AppText>
      }
      onPress={() => onPress(entry, route)}
    />
  );
}
