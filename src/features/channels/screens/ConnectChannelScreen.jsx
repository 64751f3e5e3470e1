import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import NavigationRow from '../../../components/NavigationRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import ChannelIcon from '../components/ChannelIcon';
import { useChannelConnection } from '../hooks/useChannelConnection';

export default function ConnectChannelScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runAction, isPending, errorText } = useChannelConnection();
  const [chosenType, setChosenType] = useState(null);

  function connectChannel(type) {
    setChosenType(type);
    runAction({ type });
  }

  return (
    <Screen>
      <ScreenHeader title={t('channelSetup.connect')} onBack={navigation.goBack} />
      <ScrollArea>
        <AppText color="textSecondary" style={styles.notice}>
          {t('channelSetup.introduction')}
        </AppText>
        {errorText && <Banner message={errorText} style={styles.notice} />}
        {CHANNEL_TYPES.map((type) => (
          <NavigationRow
            key={type}
            leading={<ChannelIcon type={type} />}
            title={t(`channelTypes.${type}`)}
            subtitle={t(`channelSetup.typeHints.${type}`)}
            trailing={isPending && type === chosenType && <ActivityIndicator color={colors.primary} />}
            disabled={isPending}
            onPress={() => connectChannel(type)}
          />
        ))}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
