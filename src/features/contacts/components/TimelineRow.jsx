import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { joinLabels } from '../../../components/joinLabels';
import RecordRow from '../../../components/RecordRow';
import { useUserNameLookup } from '../../../hooks/useUserNameLookup';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectCollection, selectDocument } from '../../../store/documents/documentSelectors';
import { useTheme } from '../../../theme/useTheme';
import { describeTimelineEntry } from '../timelineKinds';

// Without the isolate, a Latin name at the start would make the whole line left to right.
function isolateAsRtl(text) {
  return `\u2067${text}\u2069`;
}

/** Calls `onPress(entry, route)` with the route of the entry's own screen. */
export default function TimelineRow({ entry, isContactNameVisible, now, onPress }) {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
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

  const subtitle = joinLabels([isContactNameVisible && contactName, ...details]);
  return (
    <RecordRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      titleLineCount={titleLineCount}
      subtitle={isRtl ? isolateAsRtl(subtitle) : subtitle}
      trailing={
        <AppText size="caption" color="textSecondary">
          {formatListTime(entry.at, now)}
        </AppText>
      }
      onPress={() => onPress(entry, route)}
    />
  );
}
