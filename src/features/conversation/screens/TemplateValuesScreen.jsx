import { isRefusedByCustomer } from '@dostika/domain/templates';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AttachmentProvider from '../../../components/attachments/AttachmentProvider';
import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { getTemplateTitle } from '../../../components/templates/templateLabels';
import { useAttachmentActions } from '../../../hooks/useAttachmentActions';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { startConversation } from '../../../store/conversations/conversationThunks';
import { sendTemplate } from '../../../store/messages/messageThunks';
import TemplateForm from '../components/TemplateForm';
import { useLanguageOrder } from '../hooks/useLanguageOrder';
import { useTemplateTarget } from '../hooks/useTemplateTarget';

const FLOW_ROUTE_NAMES = ['StartConversation', 'TemplatePicker', 'TemplateValues'];

// Replaces the screens that led here with the conversation, so that Back does not return to them.
function createFinishAction(state, conversationId) {
  const routes = state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.includes(name));
  if (routes.at(-1).params?.conversationId !== conversationId) {
    routes.push({ name: 'Conversation', params: { conversationId } });
  }
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export default function TemplateValuesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attachmentActions = useAttachmentActions();
  const target = useTemplateTarget(params);
  const listLanguages = useLanguageOrder();
  const query = useLiveDocument('templates', params.templateId);
  const template = query.document;
  const languages = template
    ? listLanguages(template).filter((language) => !isRefusedByCustomer(language, target))
    : [];

  function openConversation(conversationId) {
    navigation.dispatch((state) => createFinishAction(state, conversationId));
  }

  async function submitTemplate(content) {
    const { channelId, recipient } = params;
    const { conversationId } = recipient
      ? await dispatch(startConversation({ channelId, contactId: recipient.contactId, phone: recipient.phone }))
      : params;
    await dispatch(sendTemplate(conversationId, { ...content, template }));
    if (navigation.isFocused()) {
      openConversation(conversationId);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={template && getTemplateTitle(template)} onBack={navigation.goBack} />
      {languages.length > 0 ? (
        <AttachmentProvider actions={attachmentActions}>
          <TemplateForm
            languages={languages}
            recipientName={target.name}
            onSubmit={submitTemplate}
            onOpenConversation={openConversation}
          />
        </AttachmentProvider>
      ) : (
        <LoadState
          query={query}
          emptyState={{
            icon: 'flash-off-outline',
            title: t('templatePicker.unavailableTitle'),
            message: t('errors.template-not-approved'),
          }}
        />
      )}
    </Screen>
  );
}
