import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { hasMatch } from '@dostika/domain/searchHighlights';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import Avatar from './Avatar';
import CallButton from './CallButton';
import RecordRow from './RecordRow';

// After a right-to-left company name, the mark keeps the groups of a phone number in order.
const SEPARATOR = ' · \u200E';

/** Shows the company, and the phone, email or tag that matches `terms`, or else the first address. */
function ContactRow({ contact, terms = [], isCompanyVisible = true, trailing, onCall, onPress }) {
  const { t } = useTranslation();
  const { id, name, companyName, phones, emails, tags } = contact;
  const addresses = [...phones.map(formatPhoneNumber), ...emails];
  const detail = [...addresses, ...tags].find((text) => hasMatch(text, terms)) ?? addresses[0];

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <RecordRow
          leading={<Avatar id={id} name={name} size={44} />}
          title={name || t('common.unnamedCustomer')}
          subtitle={[isCompanyVisible && companyName, detail].filter(Boolean).join(SEPARATOR)}
          terms={terms}
          trailing={trailing}
          onPress={() => onPress(contact)}
        />
      </View>
      {onCall && phones.length > 0 && (
        <View style={styles.action}>
          <CallButton name={phones.map(formatPhoneNumber).join(', ')} onPress={() => onCall(contact)} />
        </View>
      )}
    </View>
  );
}

export default memo(ContactRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  action: { paddingEnd: SPACING.xs },
});
