import { COMMENT_CHANNEL_TYPES } from '@dostika/domain/comments';
import { useTranslation } from 'react-i18next';

import NavigationRow from '../../../components/NavigationRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import SectionTitle from '../../../components/SectionTitle';
import ChannelRow from '../components/ChannelRow';
import ConnectionNotice from '../components/ConnectionNotice';
import ConnectionRows from '../components/ConnectionRows';
import WhatsappRows from '../components/WhatsappRows';

export default function ChannelScreen({ channel, navigation }) {
  const { t } = useTranslation();
  const { type, status, errorReason, workingHours, greeting, awayMessage, aiEnabled, commentFilter } = channel;
  const openScreen = (routeName) => navigation.navigate(routeName, { channelId: channel.id });
  const getStateText = (isOn) => (isOn ? t('channelSettings.on') : t('channelSettings.off'));
  // A channel that the provider disconnected still holds its account.
  const hasAccount = status !== 'disconnected' || Boolean(errorReason);

  return (
    <Screen>
      <ScreenHeader title={t(`channelTypes.${type}`)} onBack={navigation.goBack} />
      <ScrollArea>
        <ChannelRow channel={channel} onPress={() => openScreen('ChannelDetails')} />
        {status !== 'connected' && <ConnectionNotice channel={channel} />}

        <SectionTitle title={t('channelSettings.automation')} />
        <NavigationRow
          icon="time-outline"
          title={t('workingHours.title')}
          subtitle={workingHours.length > 0 ? t('workingHours.weekly') : t('workingHours.alwaysOpen')}
          onPress={() => openScreen('WorkingHours')}
        />
        <NavigationRow
          icon="chatbox-outline"
          title={t('channelSettings.messages')}
          subtitle={getStateText(greeting || awayMessage)}
          onPress={() => openScreen('AutomaticMessages')}
        />
        <NavigationRow
          icon="sparkles-outline"
          title={t('channelSettings.ai')}
          subtitle={getStateText(aiEnabled)}
          onPress={() => openScreen('AiReplies')}
        />
        {COMMENT_CHANNEL_TYPES.includes(type) && (
          <NavigationRow
            icon="funnel-outline"
            title={t('channelSettings.commentFilter')}
            subtitle={getStateText(commentFilter.keywords.length > 0)}
            onPress={() => openScreen('CommentFilter')}
          />
        )}

        <SectionTitle title={t('channelSettings.account')} />
        <NavigationRow
          icon="create-outline"
          title={type === 'email' ? t('channelSettings.nameAndSignature') : t('channelSettings.name')}
          onPress={() => openScreen('ChannelDetails')}
        />
        {type === 'whatsapp' && <WhatsappRows channel={channel} onOpen={openScreen} />}
        {type === 'livechat' && (
          <NavigationRow
            icon="code-slash-outline"
            title={t('chatWidget.title')}
            subtitle={t('chatWidget.summary')}
            onPress={() => openScreen('ChannelWidget')}
          />
        )}
        {hasAccount && <ConnectionRows channel={channel} />}
      </ScrollArea>
    </Screen>
  );
}
