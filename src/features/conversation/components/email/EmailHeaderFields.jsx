import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import FormTextField from '../../../../components/FormTextField';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import OptionSheet from '../../../../components/OptionSheet';
import SelectField from '../../../../components/SelectField';
import { SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { listAddressLines } from './listAddressLines';

const ADDRESS_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

function SenderField({ channels, channelId, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = channels.map(({ id, externalAccountId }) => ({ value: id, label: externalAccountId }));

  return (
    <>
      <SelectField
        label={t('email.from')}
        valueText={options.find(({ value }) => value === channelId)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('email.from')}
          options={options}
          value={channelId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The recipients and subject. Collapsed to one row, they leave room for the text above the keyboard. */
export default function EmailHeaderFields({ control, senderChoice, isExpanded, onExpand }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [to, cc, subject] = useWatch({ control, name: ['to', 'cc', 'subject'] });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.area, { borderColor: colors.border }]}
      contentContainerStyle={isExpanded && styles.fields}
    >
      {isExpanded ? (
        <>
          {senderChoice?.channels.length > 1 && <SenderField {...senderChoice} />}
          <FormTextField {...ADDRESS_INPUT_PROPS} control={control} name="to" label={t('email.to')} />
          <FormTextField {...ADDRESS_INPUT_PROPS} control={control} name="cc" label={t('email.cc')} />
          <FormTextField control={control} name="subject" label={t('email.subject')} />
        </>
      ) : (
        <ListRow
          accessibilityHint={t('email.editHeaders')}
          title={subject || t('email.noSubject')}
          subtitle={listAddressLines(t, { to, cc }).join('\n')}
          trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          onPress={onExpand}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, maxHeight: '65%', borderBottomWidth: StyleSheet.hairlineWidth },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
