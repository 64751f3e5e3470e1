import { createRowConverter } from '@dostika/domain/contactImport';
import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import FieldCard from '../../../components/FieldCard';
import { joinLabels } from '../../../components/joinLabels';
import ListHint from '../../../components/ListHint';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import RefusedRow from './RefusedRow';
import StepLayout from './StepLayout';

const PREVIEW_ROW_COUNT = 5;

function renderRow({ rowNumber, contact, refusal }) {
  if (refusal) {
    return <RefusedRow key={rowNumber} rowNumber={rowNumber} refusal={refusal} />;
  }
  const { name, phones, emails, companyName, tags } = contact;
  const lines = [joinLabels([...phones.map(formatPhoneNumber), ...emails]), joinLabels([companyName, ...tags])];
  return (
    <ListRow
      key={rowNumber}
      leading={<Avatar id={name} name={name} size={40} />}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

/** The first rows of a file, as they will be stored. */
export default function ImportPreview({ rows, options, onBack, onStart }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('contactImport.start')} onPress={onStart} />
      <Button variant="text" label={t('contactImport.editColumns')} onPress={onBack} />
    </>
  );

  return (
    <StepLayout footer={footer}>
      <SectionTitle title={t('contactImport.firstRows')} />
      <FieldCard>{rows.slice(0, PREVIEW_ROW_COUNT).map(createRowConverter(options)).map(renderRow)}</FieldCard>
      <ListHint text={t('contactImport.matchHint')} />
    </StepLayout>
  );
}
