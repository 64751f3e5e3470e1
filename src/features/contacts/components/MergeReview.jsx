import { mergeContactFields } from '@dostika/domain/contactMerging';
import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Avatar from '../../../components/Avatar';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import FieldCard from '../../../components/FieldCard';
import { joinLabels } from '../../../components/joinLabels';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { mergeContacts } from '../../../store/contacts/contactThunks';
import StepLayout from './StepLayout';

function MergedFields({ primary, secondary }) {
  const { t } = useTranslation();
  const { name, companyName, phones, emails, tags } = mergeContactFields(primary, secondary);
  const channelNames = new Set(
    [...primary.handles, ...secondary.handles].map(({ channel }) => t(`channelTypes.${channel}`)),
  );

  return (
    <FieldCard>
      <ListRow icon="person-outline" title={name || t('common.unnamedCustomer')} subtitle={companyName} />
      {phones.map((phone) => (
        <ListRow key={phone} icon="call-outline" title={formatPhoneNumber(phone)} />
      ))}
      {emails.map((email) => (
        <ListRow key={email} icon="mail-outline" title={email} />
      ))}
      {channelNames.size > 0 && <ListRow icon="chatbubbles-outline" title={joinLabels([...channelNames])} />}
      {tags.length > 0 && <ListRow icon="pricetags-outline" title={joinLabels(tags)} />}
    </FieldCard>
  );
}

export default function MergeReview({ contact, duplicate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isDuplicatePrimary, setIsDuplicatePrimary] = useState(false);
  const [primary, secondary] = isDuplicatePrimary ? [duplicate, contact] : [contact, duplicate];

  const merge = useAsyncAction(
    async () => {
      await dispatch(mergeContacts({ contactId: contact.id, duplicateId: duplicate.id, isDuplicatePrimary }));
      showToast(t('contactMerge.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    { isErrorInline: true },
  );

  const footer = (
    <>
      {merge.errorText ? (
        <Banner message={merge.errorText} />
      ) : (
        <Banner tone="warning" message={t('contactMerge.warning')} />
      )}
      <Button label={t('contactMerge.confirm')} isPending={merge.isPending} onPress={merge.runAction} />
    </>
  );
  return (
    <StepLayout footer={footer}>
      <SectionTitle title={t('contactMerge.choosePrimary')} />
      {[contact, duplicate].map(({ id, name, companyName, phones, emails }) => (
        <ChoiceRow
          key={id}
          leading={<Avatar id={id} name={name} size={44} />}
          title={name || t('common.unnamedCustomer')}
          subtitle={companyName || [...phones.map(formatPhoneNumber), ...emails][0]}
          isSelected={id === primary.id}
          onPress={() => setIsDuplicatePrimary(id === duplicate.id)}
        />
      ))}
      <SectionTitle title={t('contactMerge.result')} />
      <MergedFields primary={primary} secondary={secondary} />
    </StepLayout>
  );
}
