import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconTile from '../../../components/IconTile';
import { joinLabels } from '../../../components/joinLabels';
import NavigationRow from '../../../components/NavigationRow';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function OpenTicketCard({ ticket, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <NavigationRow
        leading={<IconTile icon="ticket-outline" />}
        title={ticket.subject}
        subtitle={joinLabels([
          t('calls.openTicket', { number: ticket.number }),
          t(`tickets.priorities.${ticket.priority}`),
        ])}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: SPACING.xs, borderRadius: RADII.lg },
});
