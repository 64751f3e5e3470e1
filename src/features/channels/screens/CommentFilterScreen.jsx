import { CHANNEL_SETTING_SCHEMAS, COMMENT_FILTER_ACTIONS } from '@dostika/domain/channelSettings';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import ChoiceRow from '../../../components/ChoiceRow';
import RecordForm from '../../../components/RecordForm';
import RowGroup from '../../../components/RowGroup';
import SettingField from '../../../components/SettingField';
import { createLinesSchema } from '../createLinesSchema';
import { useSettingsForm } from '../hooks/useSettingsForm';

const FILTER_FIELDS = CHANNEL_SETTING_SCHEMAS.commentFilter.shape;
const formSchema = z.object({
  commentFilter: z.object({ ...FILTER_FIELDS, keywords: createLinesSchema(FILTER_FIELDS.keywords) }),
});

export default function CommentFilterScreen({ channel }) {
  const { t } = useTranslation();
  const commentFilter = { ...channel.commentFilter, keywords: channel.commentFilter.keywords.join('\n') };
  const { control, formProps } = useSettingsForm(channel, { commentFilter }, formSchema);
  const { value: chosenAction, onChange: setAction } = useController({ control, name: 'commentFilter.action' }).field;

  return (
    <RecordForm title={t('channelSettings.commentFilter')} {...formProps}>
      <SettingField
        multiline
        control={control}
        name="commentFilter.keywords"
        label={t('channelSettings.keywords')}
        hint={t('channelSettings.keywordsHint')}
      />
      <RowGroup label={t('channelSettings.filterAction')}>
        {COMMENT_FILTER_ACTIONS.map((action) => (
          <ChoiceRow
            key={action}
            title={t(`channelSettings.filterActions.${action}`)}
            subtitle={t(`channelSettings.filterActionHints.${action}`)}
            isSelected={action === chosenAction}
            onPress={() => setAction(action)}
          />
        ))}
      </RowGroup>
    </RecordForm>
  );
}
